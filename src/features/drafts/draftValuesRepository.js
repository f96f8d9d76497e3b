import { selectDrafts } from './draftsRepository';

// A game draft has a league and keeps its grid in `cells`; the testing day's is in `texts`.
// A cell key starts with the player's id and the id of the stat or assessment type. An unchanged text of a reopened testing day is already stored, so it is not counted.
function listDraftCells({ leagueId, content }) {
  const isGame = leagueId !== null;
  return Object.entries((isGame ? content.cells : content.texts) ?? {})
    .filter(([key, text]) => text.trim() !== '' && text !== content.storedDay?.results[key]?.text)
    .map(([cellKey]) => {
      const [playerId, columnId] = cellKey.split('_').map(Number);
      return { leagueId, playerId, [isGame ? 'statId' : 'typeId']: columnId };
    });
}

/** Returns `{leagueId, playerId}` for each play of a game draft, and for each of its follow-ups. */
function listPlayParts({ leagueId, content }) {
  return (content.playLog?.events ?? [])
    .flatMap(event => event.parts ?? [])
    .filter(part => part.playerId !== null)
    .map(({ playerId }) => ({ leagueId, playerId }));
}

/**
 * Returns `{leagueId, playerId, statId}` for each value typed in a game draft, and
 * `{playerId, typeId}` for each in the testing-day draft.
 */
export async function selectDraftCells(services) {
  return (await selectDrafts(services)).flatMap(listDraftCells);
}

/**
 * Returns the `valueCount` and `playCount` of the drafts that match `filter`, one of `{leagueId}`,
 * `{playerId}`, `{statId}` and `{typeId}`, and for a league its `draftCount`.
 */
export async function selectDraftUsage(services, filter) {
  const [[name, id]] = Object.entries(filter);
  const drafts = await selectDrafts(services);
  return {
    draftCount: drafts.filter(draft => draft.leagueId === filter.leagueId).length,
    valueCount: drafts.flatMap(listDraftCells).filter(cell => cell[name] === id).length,
    playCount: drafts.flatMap(listPlayParts).filter(part => part[name] === id).length,
  };
}
