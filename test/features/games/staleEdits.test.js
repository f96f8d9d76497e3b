import { screen } from '@testing-library/react-native';
import { selectGame } from '../../../src/features/games/gamesRepository';
import { restoreRevision } from '../../../src/features/games/revisionsRepository';
import { importLines } from '../../builders/importBuilders';
import { pressControl, renderApp, typeCell, typeText } from '../../support/renderApp';
import { createSoccerFixture, createStatValue } from './createSoccerFixture';
import { saveEditor, waitForAutosave } from './editorActions';

let services, league, maya, theo, goals, saveLeagueGame, gameId;

beforeEach(async () => {
  ({ services, league, maya, theo, goals, saveLeagueGame } = await createSoccerFixture());
  gameId = await saveLeagueGame({ ourScore: 3, attendeeIds: [] });
});

function openEditor() {
  return renderApp(services, 'GameEditor', { leagueId: league.id, gameId });
}

async function leaveDraft(label, text) {
  await openEditor();
  await typeText(label, text);
  await waitForAutosave();
  screen.unmount();
}

function importStats() {
  const lines = ['Date,Opponent,Player,Goals', '2027-01-11,Harbour Athletic,Maya Okafor,2'];
  return importLines(services, lines, { leagueId: league.id });
}

function reviseGame(changes) {
  return saveLeagueGame({ id: gameId, ourScore: 3, attendeeIds: [], ...changes });
}

async function expectNotesAndImportedStats() {
  expect(await selectGame(services, gameId)).toMatchObject({
    notes: 'Wet',
    attendeeIds: [maya.id],
    statValues: [createStatValue(maya, goals, 2)],
  });
}

test('stats imported after a draft survive its save', async () => {
  await leaveDraft('Notes', 'Wet');
  await importStats();
  await openEditor();

  await saveEditor();

  await expectNotesAndImportedStats();
});

test('stats imported after a draft show in the editor', async () => {
  await leaveDraft('Notes', 'Wet');
  await importStats();

  await openEditor();

  expect(await screen.findByLabelText('Maya Okafor, Goals: 2')).toBeOnTheScreen();
});

test('stats imported while the editor is open survive its save', async () => {
  await openEditor();
  await typeText('Notes', 'Wet');
  await importStats();

  await saveEditor();

  await expectNotesAndImportedStats();
});

test('a restore made after a draft holds', async () => {
  await reviseGame({ ourScore: 5, venue: 'Mill Lane' });
  await leaveDraft('Notes', 'Wet');
  await restoreRevision(services, { gameId, revision: 1 });
  await openEditor();

  await typeText('Notes', 'Wet and windy');
  await saveEditor();

  expect(await selectGame(services, gameId)).toMatchObject({
    ourScore: 3,
    venue: '',
    notes: 'Wet and windy',
  });
});

test('a value typed for a player who was removed meanwhile is asked about', async () => {
  await reviseGame({ attendeeIds: [maya.id, theo.id] });
  await openEditor();
  await typeCell('Maya Okafor', 'Goals', '2');
  await reviseGame({ attendeeIds: [theo.id] });

  await pressControl('Save game');

  expect(await screen.findByText(/Maya Okafor: Goals 2/)).toBeOnTheScreen();
});

test('a save on an outdated revision is refused', async () => {
  await reviseGame({ venue: 'Mill Lane' });

  await expect(reviseGame({ baseRevision: 1 })).rejects.toThrow('This game has just changed');
});

describe('a field that both changed', () => {
  beforeEach(async () => {
    await reviseGame({ ourScore: 5, venue: 'Mill Lane' });
    await reviseGame({ ourScore: 3 });
    await leaveDraft('Our score', '4');
    await restoreRevision(services, { gameId, revision: 2 });
    await openEditor();
  });

  test('has to be chosen before the editor opens', async () => {
    expect(await screen.findByRole('button', { name: '1 left to choose' })).toBeDisabled();
  });

  test.each([
    ['Result, your edit: 4–0', 4],
    ['Result, newer version: 5–0', 5],
  ])('is saved as chosen with %s', async (choice, ourScore) => {
    await pressControl(choice, 'radio');
    await pressControl('Continue editing');
    await saveEditor();

    expect(await selectGame(services, gameId)).toMatchObject({ ourScore, venue: 'Mill Lane' });
  });

  test('is asked about again after leaving without a choice', async () => {
    await screen.findByText('Choose what to keep');
    await pressControl('Close');
    screen.unmount();

    await openEditor();

    expect(await screen.findByText('Choose what to keep')).toBeOnTheScreen();
  });
});
