import { useNavigation } from '@react-navigation/native';
import { RouteName } from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/text';
import { PlayerChecklist } from '../../players/components/PlayerChecklist';
import { MAX_BATCH_PLAYER_COUNT } from '../batchForm';
import { SelectionField } from './SelectionField';
import { TypeChecklist } from './TypeChecklist';

function createPreset({ id, name, playerIds }, icon) {
  return { key: `${icon}:${id}`, title: name, icon, ids: playerIds };
}

function listPlayerPresets({ groups, players, rosters }) {
  const activeIds = players.filter(player => player.active).map(player => player.id);
  const isEveryoneOffered = activeIds.length > 1 && activeIds.length <= MAX_BATCH_PLAYER_COUNT;
  return [
    ...groups.map(group => createPreset(group, 'account-multiple-outline')),
    ...rosters.map(roster => createPreset(roster, 'trophy-outline')),
    ...(isEveryoneOffered ? [{ key: 'everyone', title: 'Everyone', ids: activeIds }] : []),
  ];
}

export function BatchPlayersField({ control, options, selectedPlayers }) {
  const navigation = useNavigation();
  return (
    <SelectionField
      control={control}
      name="playerIds"
      items={options.players}
      label="Players"
      icon="account-multiple-outline"
      placeholder="Choose players"
      text={
        selectedPlayers.length > 1
          ? formatCount(selectedPlayers.length, 'player')
          : selectedPlayers[0]?.displayName
      }
      presets={listPlayerPresets(options)}
      createAction={{
        title: 'New players',
        onPress: () => navigation.navigate(RouteName.NEW_PLAYERS),
      }}
      renderChecklist={props => <PlayerChecklist players={options.players} {...props} />}
    />
  );
}

export function BatchTypesField({ control, options, selectedTypes, onChosen }) {
  const navigation = useNavigation();
  const { latestTypeIds: ids } = options;
  return (
    <SelectionField
      control={control}
      name="typeIds"
      onChosen={onChosen}
      items={options.types}
      label="Assessments"
      icon="timer-outline"
      placeholder="Choose assessments"
      text={selectedTypes.map(type => type.name).join(', ')}
      presets={ids.length > 0 ? [{ key: 'last', title: 'Same as last time', ids }] : []}
      createAction={{
        title: 'New assessment',
        onPress: () => navigation.navigate(RouteName.ASSESSMENT_TYPE_EDITOR),
      }}
      renderChecklist={props => <TypeChecklist types={options.types} {...props} />}
    />
  );
}
