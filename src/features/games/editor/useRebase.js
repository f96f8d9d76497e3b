import { useRef, useState } from 'react';
import { useLazyGetGameQuery } from '../gamesApi';
import { convertGameToValues } from './gameFormValues';
import { mergeGameValues } from './mergeGameValues';

/**
 * Keeps the changes in `form` on top of the latest revision of the edited game. `data` is the
 * result of selectEditorData.
 *
 * @returns `getStoredGame()`, the revision that the form edits; `applyRevision(game)`, which
 *   returns whether the form is now up to date with `game`; `checkForRevision()`, which reads the
 *   game and applies it; `conflicts`, for the user to settle with `resolveConflicts(choices)`; and
 *   `isMerged`, once another revision was taken in.
 */
export function useRebase(form, data) {
  const { league, game } = data;
  const [fetchGame] = useLazyGetGameQuery();
  const baseGamesRef = useRef(data.baseGames);
  const [pendingMerge, setPendingMerge] = useState(null);
  const [isMerged, setIsMerged] = useState(false);

  function rebaseForm(latestGame, choices) {
    const baseGames = baseGamesRef.current;
    if (baseGames.every(base => base.revision === latestGame.revision)) {
      return true;
    }
    const versions = {
      bases: baseGames.map(base => convertGameToValues(base, league)),
      edited: form.getValues(),
      saved: convertGameToValues(latestGame, league),
    };
    const players = [...latestGame.attendees, ...data.players];
    const { values, conflicts } = mergeGameValues(versions, { league, players }, choices);
    if (conflicts.length > 0) {
      setPendingMerge({ latestGame, conflicts });
      return false;
    }
    baseGamesRef.current = [latestGame];
    form.reset(values, { keepDefaultValues: true });
    setPendingMerge(null);
    setIsMerged(true);
    return true;
  }

  return {
    conflicts: pendingMerge?.conflicts,
    isMerged,
    applyRevision: rebaseForm,
    getStoredGame: () => baseGamesRef.current.at(-1) ?? null,
    resolveConflicts: choices => rebaseForm(pendingMerge.latestGame, choices),
    async checkForRevision() {
      // If this read fails, saveGame still refuses an outdated edit.
      const { data: latestGame } = game ? await fetchGame(game.id) : {};
      return !latestGame || rebaseForm(latestGame);
    },
  };
}
