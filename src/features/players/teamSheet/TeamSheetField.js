import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { NEW_PLAYER } from './reviewTeamSheet';
import { SheetLine } from './SheetLine';

function summarizeLines({ lines, keptLines }) {
  const validLines = keptLines.filter(line => !line.error);
  const newCount = validLines.filter(line => line.choice === NEW_PLAYER).length;
  const labelledCounts = [
    [newCount, 'new'],
    [validLines.length - newCount, 'matched'],
    [keptLines.length - validLines.length, 'to\u00a0check'],
    [lines.length - keptLines.length, 'left\u00a0out'],
  ];
  return joinDetails(
    ...labelledCounts.map(([count, label]) => count > 0 && `${count}\u00a0${label}`),
  );
}

/**
 * The inputs of the form fields `namesText` and `corrections`: a text box, and under it each line of
 * `review`, which is the result of reviewTeamSheet. `numberWarnings` maps a line's key to a text.
 */
export function TeamSheetField({ form, review, numberWarnings, ...inputProps }) {
  const { field } = useController({ control: form.control, name: 'corrections' });
  const [editedKey, setEditedKey] = useState(null);

  function correctLine(key, changes) {
    field.onChange({ ...field.value, [key]: { ...field.value[key], ...changes } });
    form.clearErrors();
  }

  return (
    <>
      <TextField
        control={form.control}
        name="namesText"
        label="Names"
        hint="One per line, or paste a whole team sheet with its numbers and positions."
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        {...inputProps}
      />
      {review.lines.length > 0 && (
        <View style={styles.preview}>
          <SectionHeading title={summarizeLines(review)} />
          <RowCard>
            {review.lines.map(line => (
              <SheetLine
                key={line.key}
                line={line}
                numberWarning={numberWarnings?.get(line.key)}
                isEditing={line.key === editedKey}
                onToggleEditing={() => setEditedKey(line.key === editedKey ? null : line.key)}
                onCorrect={changes => correctLine(line.key, changes)}
              />
            ))}
          </RowCard>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.sm } });
