import { saveDraft, selectDraft } from '../../../src/features/drafts/draftsRepository';
import { selectGame } from '../../../src/features/games/gamesRepository';
import { selectRevisions } from '../../../src/features/games/revisionsRepository';
import { renameGameField } from '../../../src/features/merging/renameRepository';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let leagueId;

beforeEach(async () => {
  services = await createTestServices();
  leagueId = (await createLeague(services)).id;
});

function renameStMarys(field = 'opponent') {
  return renameGameField(services, { leagueId, field, oldName: "St Mary's", newName: 'Saints' });
}

test.each(['opponent', 'venue'])('each spelling of the %s is renamed', async field => {
  const gameId = await recordGame(services, { leagueId, [field]: 'st mary’s' });

  await renameStMarys(field);

  expect(await selectGame(services, gameId)).toMatchObject({ [field]: 'Saints' });
});

test('the renaming is in the edit history', async () => {
  const gameId = await recordGame(services, { leagueId, opponent: "St Mary's" });

  await renameStMarys();

  const [newestRevision] = await selectRevisions(services, gameId);
  expect(newestRevision).toMatchObject({ revision: 2, changes: ["Opponent St Mary's → Saints"] });
});

test('a game that already has the new name gets no revision', async () => {
  const gameId = await recordGame(services, { leagueId, opponent: 'Saints' });

  await renameStMarys();

  expect(await selectGame(services, gameId)).toMatchObject({ revision: 1 });
});

test('another league keeps the old name', async () => {
  const otherLeague = await createLeague(services);
  const gameId = await recordGame(services, { leagueId: otherLeague.id, opponent: "St Mary's" });

  await renameStMarys();

  expect(await selectGame(services, gameId)).toMatchObject({ opponent: "St Mary's" });
});

test('a draft follows the renaming', async () => {
  await saveDraft(services, { key: 'game', leagueId, content: { opponent: "St Mary's" } });

  await renameStMarys();

  expect((await selectDraft(services, 'game')).content).toEqual({ opponent: 'Saints' });
});
