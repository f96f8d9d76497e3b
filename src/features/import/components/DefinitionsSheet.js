import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { ToggleField } from '../../../components/form/ToggleField';
import { spacing } from '../../../theme';
import {
  TYPE_DIRECTION_OPTIONS,
  RESULT_TYPE_OPTIONS,
} from '../../assessments/assessmentTypeSchema';
import { getValueSuffix } from '../../assessments/formatResult';
import { STAT_TYPE_OPTIONS } from '../../sports/statSchema';
import { addChoices } from '../planning/choices';
import { formatSamples, listDefinitions } from '../planning/planSummary';
import { ListSheet } from './ListSheet';

const STAT_DIRECTION_OPTIONS = TYPE_DIRECTION_OPTIONS.filter(({ fields }) => !fields.isNeutral);
const STAT_SUBTITLE =
  'A count adds up, like goals. A measure or time is averaged over the games that have one.';

function DefinitionFields({ control, definition, isStat }) {
  const { index, name, samples, canBeDuration } = definition;
  const suffix = isStat ? '' : getValueSuffix(definition);
  const path = `definitions.${index}`;
  return (
    <View role="group" aria-label={name} style={styles.definition}>
      <AppText variant="subheading">{name}</AppText>
      <AppText variant="detail" color="textSecondary">
        {`In your rows: ${formatSamples(samples)} ${suffix}`}
      </AppText>
      {(isStat || canBeDuration) && (
        <ChoiceField
          control={control}
          name={`${path}.valueType`}
          options={isStat ? STAT_TYPE_OPTIONS : RESULT_TYPE_OPTIONS}
        />
      )}
      <ChoiceField
        control={control}
        name={`${path}.direction`}
        options={isStat ? STAT_DIRECTION_OPTIONS : TYPE_DIRECTION_OPTIONS}
      />
      {isStat && (
        <ToggleField control={control} name={`${path}.isScoring`} title="Counts as scoring" />
      )}
    </View>
  );
}

/** Confirms the value type, direction and scoring flag of each new stat or assessment type. */
export function DefinitionsSheet({ plan, choices, onChangeChoices, onClose }) {
  const isStat = plan.context.league !== null;
  const definitions = listDefinitions(plan);
  const form = useForm({
    defaultValues: {
      definitions: definitions.map(({ valueType, direction, isScoring }) => ({
        valueType,
        direction,
        isScoring,
      })),
    },
  });

  function confirmDefinitions() {
    const values = form.getValues('definitions');
    const entries = definitions.map(({ definitionKey }, index) => [definitionKey, values[index]]);
    onChangeChoices(addChoices(choices, 'definitions', Object.fromEntries(entries)));
    onClose();
  }

  return (
    <ListSheet
      title={isStat ? 'New stats' : 'New assessments'}
      subtitle={isStat ? STAT_SUBTITLE : 'The direction decides personal bests and radar scores.'}
      items={definitions.map((item, index) => ({ ...item, key: item.definitionKey, index }))}
      renderItem={item => (
        <DefinitionFields control={form.control} definition={item} isStat={isStat} />
      )}
      onClose={onClose}
      footer={<Button title="Confirm" onPress={confirmDefinitions} />}
    />
  );
}

const styles = StyleSheet.create({ definition: { gap: 2, paddingVertical: spacing.md } });
