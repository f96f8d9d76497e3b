import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { FormScreen } from '../../../components/form/FormScreen';
import { useToast } from '../../../components/overlay/OverlayProvider';
import { QueryState } from '../../../components/QueryState';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatCount } from '../../../utils/text';
import { NamesField } from '../../players/components/NamesField';
import { useAddPlayersMutation, useGetPlayersQuery } from '../../players/playersApi';
import { createNewPlayersSchema, partitionNames } from '../newPlayersSchema';

const SCREEN_TITLE = 'New players';

function NewPlayersForm({ players }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [addPlayers] = useAddPlayersMutation();
  const form = useForm({
    defaultValues: { namesText: '' },
    resolver: yupResolver(createNewPlayersSchema(players)),
  });
  const namesText = useWatch({ control: form.control, name: 'namesText' });
  const { existingNames, newNames } = partitionNames(namesText, players);
  const formSave = useFormSave({
    form,
    save: () => addPlayers(newNames).unwrap(),
    onSaved(playerIds) {
      showToast({ message: `${formatCount(playerIds.length, 'player')} added` });
      navigation.goBack();
    },
  });
  useFormLeaveGuard(form, { formSave });

  return (
    <FormScreen
      title={SCREEN_TITLE}
      formSave={formSave}
      saveLabel={
        newNames.length > 0 ? `Add ${formatCount(newNames.length, 'player')}` : 'Add players'
      }
    >
      <NamesField control={form.control} rows={8} autoFocus />
      {existingNames.length > 0 && !formSave.isSaved() && (
        <Banner
          tone="warning"
          title={`Already in Players: ${existingNames.join(', ')}.`}
          message="They won’t be added again. For a different person, add an initial."
        />
      )}
    </FormScreen>
  );
}

/** Creates a player for each typed or pasted name. */
export function NewPlayersScreen() {
  const playersQuery = useGetPlayersQuery();
  return (
    <QueryState queries={[playersQuery]} screenTitle={SCREEN_TITLE}>
      {players => <NewPlayersForm players={players} />}
    </QueryState>
  );
}
