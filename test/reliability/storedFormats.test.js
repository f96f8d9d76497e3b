import { readdirSync } from 'node:fs';
import { selectPersonalBests } from '../../src/features/assessments/resultsRepository';
import { selectGroups } from '../../src/features/comparison/groupsRepository';
import { selectRadarConfig } from '../../src/features/comparison/radarConfigRepository';
import { selectDraft } from '../../src/features/drafts/draftsRepository';
import { selectGame } from '../../src/features/games/gamesRepository';
import { selectRevision } from '../../src/features/games/revisionsRepository';
import { selectLeague } from '../../src/features/leagues/leaguesRepository';
import { selectPlayer } from '../../src/features/players/playersRepository';
import { selectPreferences } from '../../src/features/preferences/preferencesRepository';
import { FIXTURE_DIRECTORY, openFixture } from '../support/openFixture';

const RELEASED_VERSION = 1;
const fixtureNames = readdirSync(FIXTURE_DIRECTORY).filter(name => /^version\d+\./.test(name));

// The values that writeFixtures.js stores.
const name = 'Zoë’s "XI" ⚽';
const notes = 'Two\nlines';
const value = 4.52;

test('the released schema version has a database and a backup fixture', () => {
  expect(fixtureNames).toEqual(
    expect.arrayContaining([
      `version${RELEASED_VERSION}.json`,
      `version${RELEASED_VERSION}.sqlite`,
    ]),
  );
});

describe.each(fixtureNames)('%s', fileName => {
  test.each([
    ['league', services => selectLeague(services, 1), { name, sport: { key: 'soccer' } }],
    [
      'player',
      services => selectPlayer(services, 1),
      { name, notes, positions: [name], leagueIds: [1] },
    ],
    [
      'game',
      services => selectGame(services, 1),
      {
        opponent: name,
        notes,
        ourScore: 3,
        revision: 2,
        attendeeIds: [1],
        statValues: [{ value }],
      },
    ],
    [
      'earlier revision',
      services => selectRevision(services, { gameId: 1, revision: 1 }),
      { snapshot: { ourScore: 1, attendees: [{ name }] } },
    ],
    [
      'corrected result of a custom type',
      services => selectPersonalBests(services, 1),
      [{ type: { name }, value, results: [{ corrections: [{ previousValue: 5.52 }] }] }],
    ],
    ['group', selectGroups, [{ name, playerIds: [1] }]],
    ['radar settings', services => selectRadarConfig(services, 1), { typeIds: [1, 2, 34] }],
    ['draft', services => selectDraft(services, 'game'), { content: { notes } }],
    ['theme', selectPreferences, { theme: 'dark' }],
  ])('keeps its %s', async (_subject, selectSubject, expectedSubject) => {
    const services = await openFixture(fileName);

    expect(await selectSubject(services)).toMatchObject(expectedSubject);
  });
});
