import fc from 'fast-check';
import { buildTemplateFile } from '../../../src/features/import/buildTemplateFile';
import { detectFileKind } from '../../../src/features/import/fileKinds';
import { UserFacingError } from '../../../src/utils/UserFacingError';
import { importLines } from '../../builders/importBuilders';
import { createLeague } from '../../builders/leagueBuilders';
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

test('an import into a deleted league is refused', async () => {
  const services = await createTestServices();

  await expect(importLines(services, FILES.games, { leagueId: 99 })).rejects.toThrow(
    'This league no longer exists',
  );
});

test.each(KINDS)('the %s template is detected as that kind', kind => {
  const [header] = buildTemplateFile(kind).content.split('\r\n');

  expect(detectFileKind(header.trim().split(','))).toBe(kind);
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
