import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { FieldError } from '../../../components/form/Field';
import { NumberGrid } from '../../../components/numberGrid/NumberGrid';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { countEntries, MAX_BATCH_PLAYER_COUNT } from '../batchForm';

/** Shows the form's "no result" error until a result is typed. */
export function MissingResultError({ control }) {
  const { errors } = useFormState({ control, name: 'texts' });
  const texts = useWatch({ control, name: 'texts' });
  const isMissing = errors.texts?.type === 'required' && countEntries(texts) === 0;
  return <FieldError message={isMissing && errors.texts.message} />;
}

export function BatchGridSection({ grid }) {
  if (grid.rows.length > MAX_BATCH_PLAYER_COUNT) {
    return (
      <Banner
        tone="warning"
        title={`Up to ${MAX_BATCH_PLAYER_COUNT} players fit at a time.`}
        message="Choose fewer, save them, then do the rest with the same date."
      />
    );
  }
  if (grid.rows.length === 0 || grid.columns.length === 0) {
    return (
      <Banner
        icon="table"
        message="Choose players and assessments, and a table for their results appears here."
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionHeading title="Results">
        <AppText variant="detail" color="textSecondary">
          Blank cells are skipped
        </AppText>
      </SectionHeading>
      {grid.columns.some(column => column.valueType === 'duration') && (
        <AppText variant="detail" color="textSecondary">
          For a time of 6:30, type 6.30
        </AppText>
      )}
      <NumberGrid grid={grid} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
