import { buildFileName } from '../../../src/features/export/buildFileName';
import { createCsvWriter } from '../../../src/features/export/createCsvWriter';
import {
  DELIMITER_PREFERENCE_KEY,
  MAX_CELL_COUNT,
  MAX_GAME_COUNT,
  MAX_STAT_COUNT,
} from '../../../src/features/export/csvLayouts';
import { formatPlayerId } from '../../../src/features/export/exportedIds';
import {
  buildAssessmentCsvFiles,
  buildLeagueCsvFiles,
} from '../../../src/features/export/exportRepository';
import { saveLeague } from '../../../src/features/leagues/leaguesRepository';
import { savePreference } from '../../../src/features/preferences/preferencesRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { buildStatFields, createLeague, findStat } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { parseCsvRecords } from '../../support/parseCsvRecords';

let services;
let league;
let maya;
let theo;

beforeEach(async () => {
  services = await createTestServices();
  theo = await createPlayer(services, { name: 'Theo Lind' });
  maya = await createPlayer(services, { name: 'Maya Okafor', positions: ['Forward', 'Winger'] });
  league = await createLeague(services, {
    playerIds: [maya.id, theo.id],
    enabledStatKeys: ['soccer.goals', 'soccer.assists'],
  });
});

function recordLeagueGame(overrides) {
  return recordGame(services, { leagueId: league.id, attendeeIds: [maya.id], ...overrides });
}

function recordGoals(value) {
  const statId = findStat(league, 'soccer.goals').id;
  return recordLeagueGame({ statValues: [{ playerId: maya.id, statId, value }] });
}

async function exportLeague() {
  const files = await buildLeagueCsvFiles(services, league.id);
  const [games, playerStats] = files.map(file => parseCsvRecords(file.content));
  return { games, playerStats };
}

describe('the games file', () => {
  test('holds every field of a game', async () => {
    await recordLeagueGame({
      venue: 'Mill Park',
      ourScore: 3,
      theirScore: 1,
      notes: 'Windy, "wet"\nand cold',
      attendeeIds: [theo.id, maya.id],
    });
    expect((await exportLeague()).games).toEqual([
      {
        'Game ID': expect.stringMatching(/^G1-[0-9a-z]+$/),
        League: 'Northside Rovers',
        Season: '2026/27',
        Date: '2027-01-11',
        Opponent: 'Harbour Athletic',
        Venue: 'Mill Park',
        'Our Score': '3',
        'Their Score': '1',
        Result: 'W',
        Notes: 'Windy, "wet"\nand cold',
        Attendees: 'Maya Okafor; Theo Lind',
        Revision: '1',
        'Updated At': services.clock.getCurrentTime().toISOString(),
        Forfeit: '',
        'Our Shoot-out Score': '',
        'Their Shoot-out Score': '',
        'Order In Day': '1',
        Guests: '',
      },
    ]);
  });

  test('lists the oldest game first', async () => {
    await recordLeagueGame({ date: '2027-01-10' });
    await recordLeagueGame({ date: '2026-12-31' });
    expect((await exportLeague()).games).toMatchObject([
      { Date: '2026-12-31' },
      { Date: '2027-01-10' },
    ]);
  });

  test('leaves the scores of a game without them empty', async () => {
    await recordLeagueGame({ result: 'L' });
    expect((await exportLeague()).games).toMatchObject([
      { 'Our Score': '', 'Their Score': '', Result: 'L' },
    ]);
  });

  test('adds the Player ID to an attendee whose name is shared', async () => {
    await createPlayer(services, { name: 'maya okafor' });
    await recordLeagueGame();
    expect((await exportLeague()).games).toMatchObject([
      { Attendees: `Maya Okafor [${formatPlayerId(maya)}]` },
    ]);
  });

  test('excludes the games of other leagues', async () => {
    const otherLeague = await createLeague(services, { playerIds: [maya.id] });
    await recordLeagueGame({ leagueId: otherLeague.id });
    expect(await exportLeague()).toEqual({ games: [], playerStats: [] });
  });
});

describe('the player stats file', () => {
  test('has a row for an attendee without values', async () => {
    await recordLeagueGame({ attendeeIds: [theo.id, maya.id] });
    expect((await exportLeague()).playerStats).toMatchObject([
      { Player: 'Maya Okafor' },
      { Player: 'Theo Lind' },
    ]);
  });

  test('tells zero from blank', async () => {
    await recordGoals(0);
    expect((await exportLeague()).playerStats).toMatchObject([{ Goals: '0', Assists: '' }]);
  });

  test('has the columns of a disabled stat only when it has a value', async () => {
    await recordGoals(2);
    await saveLeague(services, { ...league, sportId: league.sport.id, enabledStatIds: [] });
    const [row] = (await exportLeague()).playerStats;
    expect(Object.keys(row)).toEqual([
      'Game ID',
      'Date',
      'Opponent',
      'Player ID',
      'Player',
      'Goals',
      'Shirt Number',
      'Guest',
    ]);
  });

  test('refers to a game by the Game ID of the games file', async () => {
    await recordGoals(2);
    const { games, playerStats } = await exportLeague();
    expect(playerStats[0]['Game ID']).toBe(games[0]['Game ID']);
  });
});

describe('the assessments file', () => {
  async function exportMileTimes(values) {
    const type = await findAssessmentType(services, 'run1Mile');
    for (const value of values) {
      await recordResult(services, { playerId: maya.id, typeId: type.id, value });
    }
    const [file] = await buildAssessmentCsvFiles(services);
    return { records: parseCsvRecords(file.content), type };
  }

  test('holds every field of a result, with a duration in seconds', async () => {
    const { records, type } = await exportMileTimes([390.5]);
    expect(records).toEqual([
      {
        'Player ID': formatPlayerId(maya),
        Player: 'Maya Okafor',
        Positions: 'Forward; Winger',
        Date: '2027-01-11',
        Assessment: type.name,
        Category: 'Endurance',
        Unit: 's',
        Better: 'Lower',
        Value: '390.5',
        'Batch ID': expect.stringMatching(/./),
        Notation: 'minutes',
      },
    ]);
  });

  test('keeps the results of one day in the order saved', async () => {
    const { records } = await exportMileTimes([400, 380, 390]);
    expect(records.map(record => record.Value)).toEqual(['400', '380', '390']);
  });
});

test.each([
  ['Northside Rovers', 'tallyside-northside-rovers-games-2027-01-11.csv'],
  ['Zoë’s 100% #1 ../Łódź?', 'tallyside-zoes-100-1-lodz-games-2027-01-11.csv'],
])('the league %j gives the file name %j', (name, expectedFileName) => {
  expect(buildFileName(services.clock, [name, 'games'], 'csv')).toBe(expectedFileName);
});

test.each([
  ['東京', '大阪'],
  ['Спартак 2', 'Динамо 2'],
  [`${'Northside '.repeat(5)}A`, `${'Northside '.repeat(5)}B`],
])('the leagues %j and %j get distinct ASCII file names', (...names) => {
  const fileNames = names.map(name => buildFileName(services.clock, [name, 'games'], 'csv'));

  expect(new Set(fileNames).size).toBe(2);
  expect(fileNames.join('')).toMatch(/^[a-z0-9.-]+$/);
});

test('the semicolon preference gives semicolons and decimal commas', async () => {
  await recordGoals(1.33);
  await savePreference(services, { key: DELIMITER_PREFERENCE_KEY, value: ';' });

  const [, playerStats] = await buildLeagueCsvFiles(services, league.id);

  expect(playerStats.content).toContain(';Maya Okafor;1,33;');
});

test('rows beyond the cell limit of import go into a second file', async () => {
  const headers = new Array(100).fill('Goals');
  const writer = await createCsvWriter(services, { nameParts: ['games'], headers });
  const halfOfLimit = new Array(MAX_CELL_COUNT / 2 / headers.length).fill([1]);

  writer.appendRows(halfOfLimit);
  writer.appendRows(halfOfLimit);

  expect(writer.listFiles().map(file => file.fileName)).toEqual([
    'tallyside-games-part-1-2027-01-11.csv',
    'tallyside-games-part-2-2027-01-11.csv',
  ]);
});

test('games beyond the limit of import go into a second file', async () => {
  const writer = await createCsvWriter(services, { nameParts: ['games'], headers: ['Date'] });

  writer.appendRows([[1]], MAX_GAME_COUNT);
  writer.appendRows([[1]], 1);

  expect(writer.listFiles()).toHaveLength(2);
});

test('stats beyond the limit of import go into a second file', async () => {
  const newStats = Array.from({ length: MAX_STAT_COUNT + 1 }, (_stat, index) =>
    buildStatFields({ name: `Stat ${index}`, code: `S${index}` }),
  );
  const { id } = await createLeague(services, { name: 'Wide', enabledStatKeys: [], newStats });

  const [, , secondStatsFile] = await buildLeagueCsvFiles(services, id);

  expect(secondStatsFile.content).toContain(`Player,Stat ${MAX_STAT_COUNT},Shirt`);
});
