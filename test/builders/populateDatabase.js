import { correctResult } from '../../src/features/assessments/resultsRepository';
import { saveRadarSettings } from '../../src/features/comparison/radarConfigRepository';
import { saveDraft } from '../../src/features/drafts/draftsRepository';
import { savePreference } from '../../src/features/preferences/preferencesRepository';
import { createCustomType, recordResult } from './assessmentBuilders';
import { createGroup } from './comparisonBuilders';
import { recordGame } from './gameBuilders';
import { createLeague, findStat } from './leagueBuilders';
import { createPlayer } from './playerBuilders';

/** Saves one league, game, player and result, with a revision, correction, draft and settings. */
export async function populateDatabase(
  services,
  { name = 'Rovers', notes = '', value = 4.52 } = {},
) {
  const player = await createPlayer(services, { name, notes, positions: [name] });
  const league = await createLeague(services, { name, playerIds: [player.id] });
  const game = {
    leagueId: league.id,
    opponent: name,
    notes,
    attendeeIds: [player.id],
    statValues: [{ playerId: player.id, statId: findStat(league, 'soccer.goals').id, value }],
  };
  const gameId = await recordGame(services, game);
  await recordGame(services, { ...game, id: gameId, ourScore: 3 });

  const type = await createCustomType(services, { name });
  await recordResult(services, { playerId: player.id, typeId: type.id, value: value + 1 });
  const [result] = await services.database.selectRows('SELECT max(id) AS id FROM AssessmentResult');
  await correctResult(services, { resultId: result.id, date: '2027-01-01', value });

  await createGroup(services, { name, players: [player] });
  await saveRadarSettings(services, { defaultTypeIds: [1, 2, type.id] });
  await saveDraft(services, { key: 'game', leagueId: league.id, content: { notes } });
  await savePreference(services, { key: 'theme', value: 'dark' });
}
