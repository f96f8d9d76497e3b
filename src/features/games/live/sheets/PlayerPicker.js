import { AppText } from '../../../../components/AppText';
import { PlayerGrid, PlayerKey } from '../keys/PlayerKeys';

/** Chooses one of `players`. `onSelect` receives the id. */
export function PlayerPicker({ players, selectedId, onSelect }) {
  if (players.length === 0) {
    return <AppText color="textSecondary">Tick who is playing first.</AppText>;
  }
  return (
    <PlayerGrid
      isCompact
      items={players}
      renderKey={player => (
        <PlayerKey
          role="radio"
          aria-checked={player.id === selectedId}
          player={player}
          isSelected={player.id === selectedId}
          onPress={() => onSelect(player.id)}
        />
      )}
    />
  );
}
