import fc from 'fast-check';
import { selectLeagueReport } from '../../../dev/report/selectLeagueReport';
import { selectPersonalBests } from '../../../src/features/assessments/resultsRepository';
import { DELIMITER_PREFERENCE_KEY } from '../../../src/features/export/csvLayouts';
import {
  buildAssessmentCsvFiles,
  buildLeagueCsvFiles,
} from '../../../src/features/export/exportRepository';
import { buildDayOrderCommand } from '../../../src/features/games/gameOrder';
import { selectGames } from '../../../src/features/games/gamesRepository';
import { addToRoster, selectRoster } from '../../../src/features/leagues/rosterRepository';
import { selectPlayers } from '../../../src/features/players/playersRepository';
import { savePreference } from '../../../src/features/preferences/preferencesRepository';
import { addCalendarDays } from '../../../src/utils/dates';
import {
  createCustomType,
  findAssessmentType,
  recordResult,
} from '../../builders/assessmentBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { importLines, listImportedGames } from '../../builders/importBuilders';
import { buildStatFields, createLeague } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';

const NAMES = [
  'Sam Lee',
  'Sam Lee',
  '"Ace", Jr; II',
  '=SUM(A1)',
  "'+1",
  '⚽ Zoë',
  'Totals',
  '23',
  'Lee, Sam',
];
const NOTES = ['', 'Line one\nLine "two", ⚽', '=SUM(A1)', '- late start'];
const RUN_OPTIONS = { numRuns: 25 };

const values = fc.oneof(
  fc.nat(3),
  fc.nat(2000000).map(thousandths => thousandths / 1000),
);
const games = fc.array(
  fc.record({
    opponent: fc.constantFrom(...NAMES),
    date: fc.nat(2).map(dayCount => addCalendarDays('2027-01-01', dayCount)),
    notes: fc.constantFrom(...NOTES),
    outcome: fc.oneof(
      fc.record({ ourScore: fc.nat(2), theirScore: fc.nat(2) }),
      fc.record({ result: fc.constantFrom('W', 'L', 'D') }),
    ),
    // One entry per player: null for an absence, else one value or blank per stat.
    lines: fc.tuple(...NAMES.map(() => fc.option(fc.tuple(fc.option(values), fc.option(values))))),
  }),
  { minLength: 1, maxLength: 14, size: 'max' },
);

function createEmptyLeague(services, playerIds) {
  const enabledStatKeys = ['soccer.goals', 'soccer.assists'];
  return createLeague(services, { enabledStatKeys, playerIds });
}

async function createSourcePhone(gameSpecs) {
  const services = await createTestServices();
  const playerIds = (await createPlayers(services, NAMES)).map(player => player.id);
  const league = await createEmptyLeague(services, playerIds);
  const fullAttendance = { date: '2026-12-01', lines: NAMES.map(() => []) };
  for (const { outcome, lines, ...fields } of [fullAttendance, ...gameSpecs]) {
    const attendeeIds = playerIds.filter((_id, index) => lines[index] !== null);
    const statValues = playerIds
      .flatMap((playerId, index) =>
        (lines[index] ?? []).map((value, statIndex) => ({
          playerId,
          statId: league.enabledStats[statIndex].id,
          value,
        })),
      )
      .filter(({ value }) => value !== null);
    await recordGame(services, {
      leagueId: league.id,
      ...fields,
      ...outcome,
      attendeeIds,
      statValues,
    });
  }
  return { services, leagueId: league.id, files: await buildLeagueCsvFiles(services, league.id) };
}

/** Another phone, on which the source phone's row ids belong to other records. */
async function createOtherPhone() {
  const services = await createTestServices();
  services.clock.setCurrentTime(new Date(2027, 0, 12, 9));
  await createPlayers(services, ['Unrelated']);
  return services;
}

async function importFiles(services, files, leagueId) {
  for (const { content } of files) {
    await importLines(services, content, { leagueId, answers: { brokenRules: 'keep' } });
  }
}

async function importIntoOtherPhone(files) {
  const services = await createOtherPhone();
  const leagueId = (await createEmptyLeague(services)).id;
  await importFiles(services, files, leagueId);
  return { services, leagueId };
}

test('export then import on another phone reproduces the analysis', async () => {
  await fc.assert(
    fc.asyncProperty(games, async gameSpecs => {
      const source = await createSourcePhone(gameSpecs);

      const target = await importIntoOtherPhone(source.files);

      expect(await selectLeagueReport(target.services, target.leagueId)).toEqual(
        await selectLeagueReport(source.services, source.leagueId),
      );
    }),
    RUN_OPTIONS,
  );
});

test("export then import on another phone reproduces each game's fields", async () => {
  async function listFields({ services, leagueId }) {
    const { Game } = await dumpTables(services);
    const notesById = new Map(Game.map(game => [game.id, game.notes]));
    const storedGames = await selectGames(services, leagueId);
    return storedGames.map(({ id, ...game }) => ({ ...game, notes: notesById.get(id) }));
  }

  await fc.assert(
    fc.asyncProperty(games, async gameSpecs => {
      const source = await createSourcePhone(gameSpecs);

      const target = await importIntoOtherPhone(source.files);

      expect(await listFields(target)).toEqual(await listFields(source));
    }),
    RUN_OPTIONS,
  );
});

test('importing an export into its own league changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(games, async gameSpecs => {
      const { services, leagueId, files } = await createSourcePhone(gameSpecs);
      const tablesBefore = await dumpTables(services);

      await importFiles(services, files, leagueId);

      expect(await dumpTables(services)).toEqual(tablesBefore);
    }),
    RUN_OPTIONS,
  );
});

test("export then import on another phone reproduces each player's results", async () => {
  async function listHistories(services) {
    const players = (await selectPlayers(services)).filter(({ name }) => NAMES.includes(name));
    const histories = [];
    for (const { id, name } of players) {
      for (const { type, results } of await selectPersonalBests(services, id)) {
        const datedValues = results.map(({ date, value }) => [date, value]);
        histories.push([name, type.name, type.unit, type.higherIsBetter, datedValues]);
      }
    }
    return histories;
  }
  const results = fc.array(fc.tuple(fc.nat(NAMES.length - 1), fc.nat(1), values), { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(results, async resultSpecs => {
      const source = await createTestServices();
      const players = await createPlayers(source, NAMES);
      const type = await createCustomType(source, { name: '=Hop, "skip"', higherIsBetter: false });
      for (const [playerIndex, dayCount, value] of resultSpecs) {
        const date = addCalendarDays('2027-01-01', dayCount);
        await recordResult(source, {
          playerId: players[playerIndex].id,
          typeId: type.id,
          date,
          value,
        });
      }
      const target = await createOtherPhone();

      await importFiles(target, await buildAssessmentCsvFiles(source));

      expect(await listHistories(target)).toEqual(await listHistories(source));
    }),
    RUN_OPTIONS,
  );
});

describe('on another phone', () => {
  let services;
  let leagueId;
  let playerId;

  async function createSourceLeague(statNames = []) {
    const newStats = statNames.map((name, index) => buildStatFields({ name, code: `C${index}` }));
    const league = await createLeague(services, {
      enabledStatKeys: [],
      playerIds: [playerId],
      newStats,
    });
    leagueId = league.id;
    return league;
  }

  async function moveLeague() {
    return importIntoOtherPhone(await buildLeagueCsvFiles(services, leagueId));
  }

  async function expectSameGames() {
    const target = await moveLeague();
    expect(await listImportedGames(target.services, target.leagueId)).toEqual(
      await listImportedGames(services, leagueId),
    );
  }

  async function moveResults(type, resultValues) {
    for (const value of resultValues) {
      await recordResult(services, { playerId, typeId: type.id, value });
    }
    const target = await createTestServices();
    await importFiles(target, await buildAssessmentCsvFiles(services));
    const [best] = await selectPersonalBests(target, (await selectPlayers(target))[0].id);
    return { ...best.type, resultValues: best.results.map(({ value }) => value) };
  }

  beforeEach(async () => {
    services = await createTestServices();
    [{ id: playerId }] = await createPlayers(services, ['Maya']);
  });

  test.each(['Position', 'Result', 'Surname', 'Shirt Number', 'Guest', 'Played', 'Pass %', 'K'])(
    'a custom stat named %j keeps its values',
    async name => {
      const { enabledStats } = await createSourceLeague([name]);
      const statValues = [{ playerId, statId: enabledStats[0].id, value: 3 }];
      await recordGame(services, { leagueId, attendeeIds: [playerId], statValues });

      await expectSameGames();
    },
  );

  test('a file with semicolons keeps its decimals', async () => {
    const { enabledStats } = await createSourceLeague(['Distance']);
    const statValues = [{ playerId, statId: enabledStats[0].id, value: 1.333 }];
    await recordGame(services, { leagueId, attendeeIds: [playerId], statValues });
    await savePreference(services, { key: DELIMITER_PREFERENCE_KEY, value: ';' });

    await expectSameGames();
  });

  test('forfeits, shoot-outs and the order of a day are kept', async () => {
    await createSourceLeague();
    const gameIds = [
      await recordGame(services, { leagueId, result: 'L', isForfeit: true }),
      await recordGame(services, {
        leagueId,
        ourScore: 2,
        theirScore: 2,
        attendeeIds: [playerId],
        ourShootoutScore: 3,
        theirShootoutScore: 4,
      }),
    ];
    await services.database.executeTransaction([buildDayOrderCommand(gameIds.toReversed())]);

    await expectSameGames();
  });

  test('shirt numbers and guests are kept', async () => {
    await createSourceLeague();
    const lines = [{ name: 'Ringer', shirtNumber: '00' }];
    const attendeeIds = await addToRoster(services, { leagueId, lines, isGuest: true });
    await recordGame(services, { leagueId, attendeeIds });

    const target = await moveLeague();

    expect(await selectRoster(target.services, target.leagueId)).toMatchObject([
      { name: 'Ringer', shirtNumber: '00', isGuest: true },
    ]);
  });

  test('beep test attempts keep their level and shuttle', async () => {
    const type = await findAssessmentType(services, 'beepTest');

    expect(await moveResults(type, [82, 73, 82])).toMatchObject({
      key: 'beepTest',
      resultValues: [82, 73, 82],
    });
  });

  test.each([{ isNeutral: true }, { valueType: 'duration', unit: 's', notation: 'hours' }])(
    'a custom assessment keeps %j',
    async fields => {
      const type = await createCustomType(services, fields);

      expect(await moveResults(type, [8.3])).toMatchObject({ ...fields, resultValues: [8.3] });
    },
  );
});
