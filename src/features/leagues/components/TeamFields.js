import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { spacing } from '../../../theme';
import { TeamColorPicker } from './TeamColorPicker';
import { TeamCrest } from './TeamCrest';

/** The inputs of `teamName` and `teamColor`, with the crest that they give. */
export function TeamFields({ control }) {
  const { field } = useController({ control, name: 'teamColor' });
  const [name, teamName] = useWatch({ control, name: ['name', 'teamName'] });
  return (
    <>
      <TextField
        control={control}
        name="teamName"
        label="Team name"
        placeholder="Optional"
        hint="Scoreboards show it instead of “Us”."
        autoCapitalize="words"
      />
      <Field label="Team colour">
        <View style={styles.row}>
          <TeamCrest league={{ name, teamName, teamColor: field.value }} size={72} />
          <View style={styles.picker}>
            <TeamColorPicker value={field.value} onChange={field.onChange} />
          </View>
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  picker: { flex: 1 },
});
