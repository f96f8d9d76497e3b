import { saveCustomType } from '../../../src/features/assessments/assessmentTypesRepository';
import { selectPersonalBests } from '../../../src/features/assessments/resultsRepository';
import {
  buildAssessmentCsvFiles,
  buildLeagueCsvFiles,
} from '../../../src/features/export/exportRepository';
import { selectGame } from '../../../src/features/games/gamesRepository';
import { saveLeague, selectLeague } from '../../../src/features/leagues/leaguesRepository';
import { savePlayer } from '../../../src/features/players/playersRepository';
import { createCustomType, recordResult } from '../../builders/assessmentBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { importLines, listImportedGames, planLines } from '../../builders/importBuilders';
import { buildStatFields, createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';
import { openFixture, readFixture } from '../../support/openFixture';

async function importTexts(services, texts, options) {
  const changes = [];
  for (const text of texts) {
    changes.push(...(await importLines(services, text, options)));
  }
  return changes;
}

describe('an export from before a change', () => {
  let services;
  let league;
  let player;
  let type;
  let game;
  let texts;

  const importExports = (answers = {}) =>
    importTexts(services, texts, { leagueId: league.id, answers });
  const buildValues = value => [{ playerId: player.id, statId: league.enabledStats[0].id, value }];

  beforeEach(async () => {
    services = await createTestServices();
    player = await createPlayer(services);
    league = await createLeague(services, {
      playerIds: [player.id],
      enabledStatKeys: [],
      newStats: [buildStatFields()],
    });
    type = await createCustomType(services);
    game = {
      leagueId: league.id,
      date: '2027-01-03',
      attendeeIds: [player.id],
      statValues: buildValues(2),
    };
    game.id = await recordGame(services, game);
    await recordResult(services, { playerId: player.id, typeId: type.id, value: 41 });
    const files = [
      ...(await buildLeagueCsvFiles(services, league.id)),
      ...(await buildAssessmentCsvFiles(services)),
    ];
    texts = files.map(file => file.content);
  });

  test('adds nothing after a player was renamed', async () => {
    await savePlayer(services, { ...player, name: 'Maya Lind', leagueIds: [league.id] });

    expect(await importExports()).toEqual([]);
  });

  test('adds nothing after an assessment was renamed', async () => {
    await saveCustomType(services, { ...type, name: 'Keepy-uppies' });

    expect(await importExports()).toEqual([]);
  });

  test('adds nothing after a rename of an assessment that left no former name', async () => {
    await saveCustomType(services, { ...type, name: 'Keepy-uppies' });
    await services.database.executeTransaction([{ sql: 'DELETE FROM ImportAlias' }]);

    expect(await importExports()).toEqual([]);
  });

  test('adds nothing after a stat was renamed', async () => {
    const [stat] = league.enabledStats;
    await saveLeague(services, {
      ...league,
      sportId: league.sport.id,
      enabledStatIds: [stat.id],
      editedStats: [{ ...stat, name: 'Megs' }],
    });

    expect(await importExports()).toEqual([]);
  });

  test.each([
    ['score', () => ({ ourScore: 4 })],
    ['date and opponent', () => ({ date: '2027-01-09', opponent: 'Oakfield' })],
    ['value', () => ({ statValues: buildValues(3) })],
    ['list of attendees', () => ({ attendeeIds: [], statValues: [] })],
  ])('leaves a corrected %s', async (_description, buildCorrection) => {
    await recordGame(services, { ...game, ...buildCorrection() });

    expect(await importExports()).toEqual([]);
  });

  test('is said to be older', async () => {
    await recordGame(services, { ...game, ourScore: 4 });

    const { questions } = await planLines(services, texts[0], { leagueId: league.id });

    expect(questions).toMatchObject([{ text: expect.stringContaining('This file is older') }]);
  });

  test('reverts a correction when the user says so', async () => {
    await recordGame(services, { ...game, statValues: buildValues(3) });

    await importExports({ olderFile: 'file' });

    expect((await selectGame(services, game.id)).statValues).toEqual(buildValues(2));
  });

  test('lists a replaced value with its player, old and new', async () => {
    const editedText = texts[1].replace('Maya Okafor,2', 'Maya Okafor,5');

    const { replacements } = await planLines(services, editedText, { leagueId: league.id });

    expect(replacements).toMatchObject([
      { label: 'Maya Okafor, Nutmegs', oldText: '2', newText: '5' },
    ]);
  });
});

describe('the exports of format 1', () => {
  const readExport = name => readFixture(`version1-exports/${name}.csv`).toString();
  const readLeagueExports = leagueId =>
    ['games', 'player-stats'].map(name => readExport(`league${leagueId}-${name}`));

  test.each([1, 2, 3, 4, 5])('add nothing to league %i of the upgraded phone', async leagueId => {
    const services = await openFixture('version1-full.sqlite');

    expect(await importTexts(services, readLeagueExports(leagueId), { leagueId })).toEqual([]);
  });

  test('add no result to the upgraded phone', async () => {
    const services = await openFixture('version1-full.sqlite');

    expect(await importLines(services, readExport('assessments'))).toEqual([]);
  });

  test.each([1, 2, 3, 4])('give another phone the games of league %i', async sourceLeagueId => {
    const source = await openFixture('version1-full.sqlite');
    const target = await createTestServices();
    const { sport } = await selectLeague(source, sourceLeagueId);
    const { id: leagueId } = await createLeague(target, { sportKey: sport.key });

    await importTexts(target, readLeagueExports(sourceLeagueId), { leagueId });

    expect(await listImportedGames(target, leagueId)).toEqual(
      await listImportedGames(source, sourceLeagueId),
    );
  });

  describe('with beep tests that are no level and shuttle', () => {
    const lines = [
      'Player ID,Player,Positions,Date,Assessment,Category,Unit,Better,Value,Batch ID',
      ...['9.75', '0', '9.5'].map(
        value => `P1-a,Maya,,2026-09-05,Beep test,Endurance,level,Higher,${value},2026-09-05-1`,
      ),
    ];

    test('keep those values as typed', async () => {
      const services = await createTestServices();

      await importLines(services, lines);

      expect(await selectPersonalBests(services, 1)).toMatchObject([
        { type: { name: 'Beep test' }, days: [{ attempts: [77] }] },
        { type: { name: 'Beep test, as typed', notation: null }, days: [{ attempts: [9.75, 0] }] },
      ]);
    });

    test('add nothing to a phone that has them', async () => {
      const services = await createTestServices();
      await importLines(services, lines);

      expect(await importLines(services, lines)).toEqual([]);
    });
  });

  test('give another phone the same results', async () => {
    const listValues = async services =>
      (await dumpTables(services)).AssessmentResult.map(({ value }) => value).sort();
    const target = await createTestServices();

    await importLines(target, readExport('assessments'));

    expect(await listValues(target)).toEqual(
      await listValues(await openFixture('version1-full.sqlite')),
    );
  });
});
