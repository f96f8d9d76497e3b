import { indexById } from '../../../utils/collections';
import { selectDraft } from '../../drafts/draftsRepository';
import { resumeCellTexts } from '../../drafts/resumeCellTexts';
import { getGameDraftKey } from '../gameDrafts';
import { convertSnapshotToGame } from '../gameSnapshot';
import { selectPlayerNames } from '../gamesRepository';
import { mapLogPlayerIds } from '../live/log/logPlayers';
import { selectRevisionRange } from '../revisionsRepository';
import { BLANK_GAME_VALUES, getCellPlayerId, listPlayerIds } from './gameFormValues';

/**
 * Returns the revisions that `draft` can have started from, oldest first. Format 1 did not record
 * it, so any that was saved before the draft is possible.
 */
async function selectBaseGames({ database }, { gameId, content, savedAt }) {
  const revisions = await selectRevisionRange(database, gameId);
  const isBase = ({ revision, savedAt: revisionSavedAt }) =>
    content.baseRevisions?.includes(revision) ?? (revision === 1 || revisionSavedAt <= savedAt);
  return revisions
    .filter(isBase)
    .map(({ revision, snapshot }) => ({ ...convertSnapshotToGame(snapshot), revision }))
    .reverse();
}

async function omitDeletedPlayers(services, values) {
  const playersById = indexById(await selectPlayerNames(services, listPlayerIds(values)));
  const cellEntries = Object.entries(values.cells).filter(([key]) =>
    playersById.has(getCellPlayerId(key)),
  );
  return {
    ...values,
    attendeeIds: values.attendeeIds.filter(id => playersById.has(id)),
    cells: Object.fromEntries(cellEntries),
    playLog: mapLogPlayerIds(values.playLog, id => (playersById.has(id) ? id : null)),
  };
}

/**
 * Returns the draft of game `gameId`, or of the league's new game, with its `content` as current
 * form values and with its `baseGames`; or null.
 */
export async function selectGameDraft(services, league, gameId) {
  const draft = await selectDraft(services, getGameDraftKey({ leagueId: league.id, gameId }));
  if (!draft) {
    return null;
  }
  const baseGames = gameId ? await selectBaseGames(services, draft) : [];
  const values = await omitDeletedPlayers(services, { ...BLANK_GAME_VALUES, ...draft.content });
  const content = {
    ...values,
    cells: resumeCellTexts(values.cells, league.stats, draft),
    baseRevisions: baseGames.map(base => base.revision),
  };
  return { ...draft, content, baseGames };
}
