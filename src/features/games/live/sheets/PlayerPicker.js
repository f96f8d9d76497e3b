import { AppText } from '../../../../components/AppText';
import { PlayerGrid } from '../keys/PlayerKeys';

/** Chooses one of `players`. `onSelect` receives the id. */
export function PlayerPicker({ players, selectedId, onSelect }) {
  if (players.length === 0) {
    return <AppText color="textSecondary">Tick who is playing first.</AppText>;
  }
  return (
    <PlayerGrid
      isCompact
      players={players}
      getKeyProps={({ id }) => ({ role: 'radio', isSelected: id === selectedId })}
      onPress={player => onSelect(player.id)}
    />
  );
}
