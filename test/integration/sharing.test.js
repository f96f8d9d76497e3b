import { screen, waitFor } from '@testing-library/react-native';
import { recordGame } from '../builders/gameBuilders';
import { createLeague } from '../builders/leagueBuilders';
import { cancelShareSheets, shareSheets } from '../fakes/libraries/fakeShareModule';
import { pressControl } from '../support/renderApp';
import { createPhone } from './createPhone';

let phone;

beforeEach(async () => {
  phone = await createPhone('android');
  const league = await createLeague(phone.services, { name: 'Rovers', season: '' });
  await recordGame(phone.services, { leagueId: league.id, opponent: 'Étoile' });
});

async function shareLeagueCsv() {
  await phone.startApp('Export');
  await pressControl(/^League CSV/);
  await waitFor(() => expect(shareSheets).toHaveLength(1));
}

test("a league's two files reach one share sheet", async () => {
  await shareLeagueCsv();

  expect(shareSheets[0]).toEqual([
    { fileName: 'tallyside-rovers-games-2027-01-11.csv', text: expect.stringContaining('Étoile') },
    { fileName: 'tallyside-rovers-player-stats-2027-01-11.csv', text: expect.any(String) },
  ]);
});

test('a cancelled share shows no error', async () => {
  cancelShareSheets();

  await shareLeagueCsv();

  await screen.findByRole('button', { name: /^League CSV/, busy: false });
  expect(screen.queryByText(/^Couldn’t/)).toBeNull();
});

test('a backup that Android reports as cancelled asks whether it was saved', async () => {
  cancelShareSheets();
  await phone.startApp('Backup');

  await pressControl('Back up now');

  expect(await screen.findByRole('button', { name: 'Yes, I saved it' })).toBeOnTheScreen();
});

test('a shared backup can be opened again', async () => {
  await phone.startApp('Backup');
  await pressControl('Back up now');
  await waitFor(() => expect(shareSheets).toHaveLength(1));
  const [[{ fileName, text }]] = shareSheets;

  await phone.openFile(fileName, text);

  expect(await screen.findByText('In this backup')).toBeOnTheScreen();
});
