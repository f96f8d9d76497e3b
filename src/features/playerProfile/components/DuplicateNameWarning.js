import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { isSameName } from '../../../utils/text';
import { useGetPlayersQuery } from '../../players/playersApi';
import { createSimilarPlayerFinder } from '../../players/similarPlayers';

/**
 * Shown while the form's name equals or resembles that of a player other than `playerId`. For a
 * stored player it offers a merge, and passes the other player's id to `onMerge`.
 */
export function DuplicateNameWarning({ control, playerId, onMerge }) {
  const name = useWatch({ control, name: 'name' });
  const { data: players } = useGetPlayersQuery();
  const listSimilarPlayers = useMemo(() => createSimilarPlayerFinder(players ?? []), [players]);
  const similarPlayers = listSimilarPlayers({ id: playerId, name });
  if (similarPlayers.length === 0) {
    return null;
  }

  const [closestPlayer] = similarPlayers;
  const texts = isSameName(closestPlayer.name, name)
    ? {
        title: 'Another player has this name.',
        message: 'You can still save, or add an initial to tell them apart.',
      }
    : {
        title: `You already have ${closestPlayer.name}.`,
        message: 'If this is someone else, you can still save.',
      };
  return (
    <Banner tone="warning" {...texts}>
      {playerId &&
        similarPlayers.map(player => (
          <Button
            key={player.id}
            variant="text"
            icon="call-merge"
            title={`Merge with ${player.displayName}`}
            onPress={() => onMerge(player.id)}
          />
        ))}
    </Banner>
  );
}
