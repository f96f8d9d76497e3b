import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { createLeague } from '../builders/leagueBuilders';
import { pressControl, typeText } from '../support/renderApp';
import { createPhone } from './createPhone';

let phone;
let league;

beforeEach(async () => {
  phone = await createPhone('android');
  league = await createLeague(phone.services);
});

function openGameEditor() {
  return phone.startApp('GameEditor', { leagueId: league.id });
}

describe('Back', () => {
  async function openPlayerSheet() {
    await openGameEditor();
    await pressControl(/^Add (a )?player/);
    await screen.findByLabelText('Names');
  }

  test('closes a sheet and leaves its screen open', async () => {
    await openPlayerSheet();

    await phone.pressBack();

    expect(screen.queryByLabelText('Names')).toBeNull();
    expect(screen.getByLabelText('Opponent')).toBeOnTheScreen();
  });

  test("asks before it discards a sheet's entry", async () => {
    await openPlayerSheet();
    await typeText('Names', 'Maya Okafor');

    await phone.pressBack();

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test("cancels a sheet's question and keeps the entry", async () => {
    await openPlayerSheet();
    await typeText('Names', 'Maya Okafor');
    await phone.pressBack();
    await screen.findByRole('button', { name: 'Discard' });

    await phone.pressBack();

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    expect(screen.getByLabelText('Names')).toHaveDisplayValue('Maya Okafor');
  });

  test("cancels a screen's question and keeps the entry", async () => {
    await phone.startApp('LeagueEditor', { leagueId: league.id });
    await typeText('Season', 'Winter');
    await phone.pressBack();
    await screen.findByRole('button', { name: 'Discard' });

    await phone.pressBack();

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    expect(screen.getByLabelText('Season')).toHaveDisplayValue('Winter');
  });
});

test('an entry survives when the app is killed in the background', async () => {
  await openGameEditor();
  await typeText('Opponent', 'Harb');
  await phone.leaveApp();
  phone.killApp();

  await openGameEditor();

  expect(await screen.findByLabelText('Opponent')).toHaveDisplayValue('Harb');
});

describe("the system's controls", () => {
  let setColorScheme;

  beforeEach(async () => {
    setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await phone.startApp();
    await pressControl('Settings', 'tab');
    await pressControl('Dark', 'radio');
  });

  test('get the stored theme at the next start', async () => {
    phone.killApp();
    setColorScheme.mockClear();

    await phone.startApp();

    expect(setColorScheme.mock.calls).toEqual([['dark']]);
  });

  test('follow the phone again when System is chosen', async () => {
    await pressControl('System', 'radio');

    expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  });
});
