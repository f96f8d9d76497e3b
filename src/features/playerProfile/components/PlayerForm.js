import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/ToggleField';
import { useToast } from '../../../components/overlay/OverlayProvider';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useStoredValues } from '../../../hooks/useStoredValues';
import { RouteName } from '../../../navigation/routeNames';
import { createNameSchema } from '../../../utils/fieldSchemas';
import { useSavePlayerMutation } from '../../players/playersApi';
import { playerSchema } from '../../players/playerSchema';
import { addTypedPositions } from '../../players/positions';
import { DuplicateNameWarning } from './DuplicateNameWarning';
import { LeaguesField } from './LeaguesField';
import { PositionsField } from './PositionsField';

// `positionText` holds positions that are typed but not yet added to `positions`.
const playerFormSchema = playerSchema.shape({ positionText: createNameSchema() });

const BLANK_PLAYER = { name: '', positions: [], active: true, notes: '', leagueIds: [] };

export function PlayerForm({ leagues, player = BLANK_PLAYER, playerLeagues = [] }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [savePlayer] = useSavePlayerMutation();
  const { id, name, positions, active, notes, leagueIds } = player;
  const storedValues = { name, positions, active, notes, leagueIds, positionText: '' };
  const form = useForm({
    defaultValues: storedValues,
    resolver: yupResolver(playerFormSchema),
  });
  const { control } = form;
  const formSave = useFormSave({
    form,
    save: ({ positionText, ...values }) =>
      savePlayer({
        ...values,
        id,
        positions: addTypedPositions(values.positions, positionText),
      }).unwrap(),
    onSaved() {
      showToast({ message: id ? 'Player saved' : 'Player added' });
      navigation.goBack();
    },
  });
  useStoredValues(form, storedValues, formSave);
  const { disableGuard } = useFormLeaveGuard(form, { formSave });
  const { dirtyFields } = useFormState({ control });

  function openMerge(otherId) {
    // The name was edited only to find the duplicate, so the leave guard is disabled.
    if (Object.keys(dirtyFields).every(fieldName => fieldName === 'name')) {
      disableGuard();
    }
    navigation.replace(RouteName.MERGE_PLAYERS, { keptId: otherId, removedId: id });
  }

  const selectedLeagueIds = useWatch({ control, name: 'leagueIds' });
  const suggestedPositions = leagues
    .filter(league => selectedLeagueIds.includes(league.id))
    .flatMap(league => league.sport.positions);

  return (
    <FormScreen
      title={id ? 'Edit player' : 'New player'}
      formSave={formSave}
      saveLabel="Save player"
      actions={
        !id && (
          <Button
            variant="text"
            title="Add a list"
            onPress={() => navigation.replace(RouteName.NEW_PLAYERS)}
          />
        )
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!id}
      >
        {!formSave.isSaving && !formSave.isSaved() && (
          <DuplicateNameWarning control={control} playerId={id} onMerge={openMerge} />
        )}
      </TextField>
      {leagues.length > 0 && (
        <LeaguesField control={control} leagues={leagues} playerLeagues={playerLeagues} />
      )}
      <PositionsField form={form} suggestions={suggestedPositions} />
      <TextField control={control} name="notes" label="Notes" multiline />
      <RowCard>
        <ToggleField
          control={control}
          name="active"
          title="Active"
          detail="An inactive player keeps their records but isn’t offered for new games."
        />
      </RowCard>
    </FormScreen>
  );
}
