import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/ToggleField';
import { QueryState } from '../../../components/QueryState';
import { SectionHeading } from '../../../components/SectionHeading';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { excludeSameName } from '../../../utils/text';
import { DeleteSportButton } from '../components/DeleteSportButton';
import { EditableStatList } from '../components/EditableStatList';
import {
  useGetCustomSportQuery,
  useGetSportsQuery,
  useSaveCustomSportMutation,
} from '../sportsApi';
import { createSportSchema } from '../sportSchema';

function createSportValues({ name, scoreUnit, stats }) {
  return { name, hasScore: scoreUnit !== null, scoreUnit: scoreUnit ?? 'points', stats };
}

function describeScoring(hasScore, storedSport) {
  if (storedSport?.hasScoredGames) {
    return 'Stays on, because games already have scores.';
  }
  return hasScore
    ? 'Turn off if the lower score wins or teams are placed.'
    : 'You’ll choose win, loss or draw for each game.';
}

function SportForm({ title, sports, storedSport, initialName = '' }) {
  const navigation = useNavigation();
  const [saveSport] = useSaveCustomSportMutation();
  const form = useForm({
    defaultValues: createSportValues(
      storedSport ?? { name: initialName, scoreUnit: 'points', stats: [] },
    ),
    resolver: yupResolver(createSportSchema(excludeSameName(sports, storedSport))),
  });
  const { control } = form;
  const hasScore = useWatch({ control, name: 'hasScore' });
  const formSave = useFormSave({
    form,
    save: ({ name, scoreUnit, stats }) =>
      saveSport({
        id: storedSport?.id,
        name,
        scoreUnit: hasScore ? scoreUnit : null,
        stats,
      }).unwrap(),
    onSaved: () => navigation.goBack(),
  });
  const { disableGuard } = useFormLeaveGuard(form, { formSave });

  function closeDeletedSport() {
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen title={title} formSave={formSave} saveLabel="Save sport">
      <TextField control={control} name="name" label="Sport name" placeholder="Walking football" />
      <ToggleField
        control={control}
        name="hasScore"
        label="The higher score wins"
        title="The higher score wins"
        detail={describeScoring(hasScore, storedSport)}
        isDisabled={storedSport?.hasScoredGames}
      />
      {hasScore && (
        <TextField
          control={control}
          name="scoreUnit"
          label="Score is counted in"
          hint="Goals, points, runs or sets, for example."
          autoCapitalize="none"
        />
      )}
      <View style={styles.section}>
        <SectionHeading title="Stats" />
        <AppText variant="detail" color="textSecondary">
          Add what you record for each player. New leagues start with the ticked stats, and a ticked
          stat that you add now appears in every league of this sport.
        </AppText>
        <EditableStatList
          control={control}
          name="stats"
          flagName="recommended"
          addLabel="Add a stat"
          recordedStatIds={storedSport?.recordedStatIds}
        />
      </View>
      {storedSport && <DeleteSportButton sport={storedSport} onDeleted={closeDeletedSport} />}
    </FormScreen>
  );
}

export function SportEditorScreen({ route }) {
  const { sportId, initialName } = route.params ?? {};
  const sportsQuery = useGetSportsQuery();
  const sportQuery = useGetCustomSportQuery(sportId, { skip: !sportId });
  const title = sportId ? 'Edit sport' : 'New sport';
  return (
    <QueryState queries={sportId ? [sportsQuery, sportQuery] : [sportsQuery]} screenTitle={title}>
      {(sports, storedSport) => (
        <SportForm
          title={title}
          sports={sports}
          storedSport={storedSport}
          initialName={initialName}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
