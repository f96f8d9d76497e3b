import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../utils/text';
import { PlayerChecklist } from '../../players/components/PlayerChecklist';
import { SelectionField } from './SelectionField';
import { TypeChecklist } from './TypeChecklist';

function listPlayerPresets(playerSets, icon) {
  return playerSets.map(({ id, name, playerIds }) => ({
    key: `${icon}:${id}`,
    title: name,
    icon,
    ids: playerIds,
  }));
}

export function BatchPlayersField({ control, options, selectedPlayers }) {
  const navigation = useNavigation();
  return (
    <SelectionField
      control={control}
      name="playerIds"
      label="Players"
      icon="account-multiple-outline"
      placeholder="Choose players"
      text={
        selectedPlayers.length > 1
          ? formatCount(selectedPlayers.length, 'player')
          : selectedPlayers[0]?.name
      }
      presets={[
        ...listPlayerPresets(options.groups, 'account-multiple-outline'),
        ...listPlayerPresets(options.rosters, 'trophy-outline'),
      ]}
      createAction={{ title: 'New players', onPress: () => navigation.navigate('NewPlayers') }}
      renderChecklist={props => <PlayerChecklist players={options.players} {...props} />}
    />
  );
}

export function BatchTypesField({ control, options, selectedTypes }) {
  const navigation = useNavigation();
  const { lastBatchTypeIds: ids } = options;
  return (
    <SelectionField
      control={control}
      name="typeIds"
      label="Assessments"
      icon="timer-outline"
      placeholder="Choose assessments"
      text={selectedTypes.map(type => type.name).join(', ')}
      presets={ids.length > 0 ? [{ key: 'last', title: 'Same as last time', ids }] : []}
      createAction={{
        title: 'New assessment',
        onPress: () => navigation.navigate('AssessmentTypeEditor'),
      }}
      renderChecklist={props => <TypeChecklist types={options.types} {...props} />}
    />
  );
}
