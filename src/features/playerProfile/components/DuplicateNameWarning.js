import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { normalizeName } from '../../../utils/text';
import { useGetPlayersQuery } from '../../players/playersApi';

/** Shown while the form's name equals that of a player other than `playerId`. */
export function DuplicateNameWarning({ control, playerId }) {
  const name = useWatch({ control, name: 'name' });
  const { data: players } = useGetPlayersQuery();
  const otherNameKeys = useMemo(() => {
    const otherPlayers = players?.filter(player => player.id !== playerId) ?? [];
    return new Set(otherPlayers.map(player => normalizeName(player.name)));
  }, [players, playerId]);

  return otherNameKeys.has(normalizeName(name)) ? (
    <Banner
      tone="warning"
      title="Another player has this name."
      message="You can still save, or add an initial to tell them apart."
    />
  ) : null;
}
