import fc from 'fast-check';
import { restoreBackup } from '../../../src/features/backup/restoreRepository';
import { saveDraft } from '../../../src/features/drafts/draftsRepository';
import { saveImport } from '../../../src/features/import/importRepository';
import { selectUndoableImport, undoImport } from '../../../src/features/import/importUndo';
import { UserFacingError } from '../../../src/utils/UserFacingError';
import { createPopulatedBackupText } from '../../builders/backupBuilders';
import { importLines, planLines } from '../../builders/importBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { INJECTED_FAILURE } from '../../fakes/createFakeDatabase';
import { createTestServices } from '../../support/createTestServices';
import { dumpTables } from '../../support/dumpTables';

const FILES = {
  games: [
    'Game ID,Date,Opponent,Our Score,Their Score,Notes,Attendees',
    '1,2027-01-03,Red Lion,2,1,"Wet, windy",Maya; Theo',
    '2,2027-01-10,Old Foundry,0,0,,Maya',
  ],
  playerStats: [
    'Game ID,Player ID,Player,Goals,Nutmegs',
    '1,7,Sam Lee,2,1',
    '1,9,Sam Lee,0,',
    '2,,Maya,,4',
  ],
  assessments: [
    'Player,Positions,Date,Assessment,Unit,Better,Value',
    'Maya,Forward,2027-01-05,Juggling,touches,Higher,41',
    'Priya,,2027-01-05,Squat,kg,Higher,72.5',
  ],
};
const KINDS = Object.keys(FILES);

/** Returns services and a league into which the files that precede `kind` have been imported. */
async function prepareImport(kind) {
  const services = await createTestServices();
  const options = { leagueId: (await createLeague(services)).id };
  for (const earlierKind of KINDS.slice(0, KINDS.indexOf(kind))) {
    await importLines(services, FILES[earlierKind], options);
  }
  return { services, options };
}

test.each(KINDS)('importing a %s file twice changes nothing the second time', async kind => {
  const { services, options } = await prepareImport(kind);
  await importLines(services, FILES[kind], options);
  const tablesBefore = await dumpTables(services);

  await importLines(services, FILES[kind], options);

  expect(await dumpTables(services)).toEqual(tablesBefore);
});

test.each(KINDS)('a failure at any statement of a %s import writes nothing', async kind => {
  const { services, options } = await prepareImport(kind);
  const tablesBefore = await dumpTables(services);
  const executeTransaction = jest.spyOn(services.database, 'executeTransaction');

  let commandCount = 0;
  for (let commandIndex = 0; commandIndex <= commandCount; commandIndex += 1) {
    services.database.failWrites(commandIndex);
    await expect(importLines(services, FILES[kind], options)).rejects.toThrow(INJECTED_FAILURE);
    commandCount = executeTransaction.mock.lastCall[0].length;
  }

  expect(await dumpTables(services)).toEqual(tablesBefore);
});

test('a plan is refused once the data has changed', async () => {
  const { services, options } = await prepareImport('games');
  const plan = await planLines(services, FILES.games, options);
  await createPlayer(services);

  await expect(saveImport(services, { plan })).rejects.toThrow('Your data changed');
});

describe('undo', () => {
  /** A row that is written back keeps its key, but not its position in the table. */
  async function dumpRows(services) {
    const tables = Object.entries(await dumpTables(services));
    return tables
      .flatMap(([name, rows]) => rows.map(row => `${name} ${JSON.stringify(row)}`))
      .sort();
  }

  const REVISING_FILES = {
    'a game and its values': [
      [
        'Date,Opponent,Us,Them,Player,Shirt,Pos,Goals,Saves',
        '2027-01-03,Red Lion,9,1,Maya,7,GK,3,2',
        ',,,,Noah,,,1,',
      ],
    ],
    'a result': [
      ['Player,Date,Squat (kg)', 'Priya,2027-01-05,75'],
      { answers: { conflictingResults: 'correction' } },
    ],
    'the leagues': [
      [
        'Year,Date,Opponent,Result,Player,Nutmegs',
        '2025,2025-01-03,A,W,Maya,1',
        '2026,2026-01-03,A,W,Ian,2',
      ],
      { answers: { season: 'leaguePerSeason' } },
    ],
  };

  test.each(KINDS)('of a %s file restores every table', async kind => {
    const { services, options } = await prepareImport(kind);
    const rowsBefore = await dumpRows(services);
    await importLines(services, FILES[kind], options);

    await undoImport(services);

    expect(await dumpRows(services)).toEqual(rowsBefore);
  });

  test.each(Object.keys(REVISING_FILES))(
    'of a file that changes %s restores every table',
    async name => {
      const [lines, choices] = REVISING_FILES[name];
      const { services, options } = await prepareImport('assessments');
      await importLines(services, FILES.assessments);
      const rowsBefore = await dumpRows(services);
      await importLines(services, lines, { ...options, ...choices });

      await undoImport(services);

      expect(await dumpRows(services)).toEqual(rowsBefore);
    },
  );

  test('is refused after the next change', async () => {
    const { services } = await prepareImport('playerStats');
    await createPlayer(services);

    await expect(undoImport(services)).rejects.toThrow('can’t be undone');
  });

  test('is refused while a later draft exists', async () => {
    const { services, options } = await prepareImport('playerStats');
    await saveDraft(services, {
      key: 'game',
      leagueId: options.leagueId,
      content: { notes: 'Wet' },
    });

    await expect(undoImport(services)).rejects.toThrow('unsaved game');
  });

  test('is possible with a draft from before the import', async () => {
    const { services, options } = await prepareImport('games');
    await saveDraft(services, {
      key: 'game',
      leagueId: options.leagueId,
      content: { notes: 'Wet' },
    });
    const rowsBefore = await dumpRows(services);
    await importLines(services, FILES.games, options);

    await undoImport(services);

    expect(await dumpRows(services)).toEqual(rowsBefore);
  });

  test('is not offered after a restore', async () => {
    const { services } = await prepareImport('playerStats');

    await restoreBackup(services, await createPopulatedBackupText());

    expect(await selectUndoableImport(services)).toBeNull();
  });
});

test.each(KINDS)('a damaged %s file is imported or refused with a message', async kind => {
  const { services, options } = await prepareImport(kind);
  const insertions = fc.oneof(
    fc.constantFrom(
      '',
      ',',
      ';',
      '"',
      '\n',
      '\t',
      '\0',
      '\ud83d',
      '-',
      '9999999',
      ':',
      '__proto__',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(160), fc.nat(6), insertions), { maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(edits, async textEdits => {
      const text = textEdits.reduce(
        (current, [index, length, insertion]) =>
          current.slice(0, index) + insertion + current.slice(index + length),
        FILES[kind].join('\n'),
      );

      const outcome = await importLines(services, text, options).catch(error => error);

      expect(outcome).toEqual(expect.any(Array.isArray(outcome) ? Array : UserFacingError));
    }),
    { numRuns: 300 },
  );
});
