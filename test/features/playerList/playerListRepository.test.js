import { selectPlayerSummaries } from '../../../src/features/playerList/playerListRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';

let services;
let player;

beforeEach(async () => {
  services = await createTestServices();
  player = await createPlayer(services);
});

test('gameCount adds up the games of every league', async () => {
  for (const sportKey of ['soccer', 'basketball']) {
    const league = await createLeague(services, { sportKey, playerIds: [player.id] });
    await recordGame(services, { leagueId: league.id, attendeeIds: [player.id] });
    await recordGame(services, { leagueId: league.id, attendeeIds: [] });
  }
  expect(await selectPlayerSummaries(services)).toMatchObject([{ gameCount: 2 }]);
});

test('lastAssessedDate is the latest date, not the date saved last', async () => {
  const { id: typeId } = await findAssessmentType(services, 'squatKg');
  for (const date of ['2027-01-05', '2026-06-01']) {
    await recordResult(services, { playerId: player.id, typeId, value: 80, date });
  }
  expect(await selectPlayerSummaries(services)).toMatchObject([{ lastAssessedDate: '2027-01-05' }]);
});
