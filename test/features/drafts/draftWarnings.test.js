import { screen } from '@testing-library/react-native';
import { saveDraft } from '../../../src/features/drafts/draftsRepository';
import { BLANK_GAME_VALUES } from '../../../src/features/games/editor/gameFormValues';
import { getGameDraftKey } from '../../../src/features/games/gameDrafts';
import { getCellKey } from '../../../src/utils/gridTexts';
import { buildStatFields, createLeague, findStat } from '../../builders/leagueBuilders';
import { createPlayers } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';

let services, leagueId, maya;

// The draft has a goal and a nutmeg for Maya, and a goal for Theo.
beforeEach(async () => {
  services = await createTestServices();
  const players = await createPlayers(services, ['Maya Okafor', 'Theo Lind']);
  const playerIds = players.map(player => player.id);
  const league = await createLeague(services, { playerIds, newStats: [buildStatFields()] });
  const goals = findStat(league, 'soccer.goals');
  const cells = {
    [getCellKey(playerIds[0], goals.id)]: '1',
    [getCellKey(playerIds[0], league.stats.at(-1).id)]: '1',
    [getCellKey(playerIds[1], goals.id)]: '1',
  };
  [maya] = players;
  leagueId = league.id;
  const content = { ...BLANK_GAME_VALUES, attendeeIds: playerIds, cells };
  await saveDraft(services, { key: getGameDraftKey({ leagueId }), leagueId, content });
});

test('deleting a player counts their values in a draft', async () => {
  await renderApp(services, 'PlayerProfile', { playerId: maya.id });

  await pressControl('Delete player');

  expect(await screen.findByText(/2 values typed in an unsaved draft/)).toBeOnTheScreen();
});

describe('in the league editor', () => {
  beforeEach(() => renderApp(services, 'LeagueEditor', { leagueId }));

  test('deleting the league counts the values of its draft', async () => {
    await pressControl('Delete league');

    expect(await screen.findByText(/1 unsaved game draft with 3 values/)).toBeOnTheScreen();
  });

  test('changing the sport counts the values of its draft', async () => {
    await pressControl(/^Sport/);
    await pressControl(/^Basketball/, 'radio');

    await pressControl('Save league');

    expect(await screen.findByText(/1 unsaved game draft with 3 values/)).toBeOnTheScreen();
  });

  test('deleting a custom stat counts its values in the draft', async () => {
    await pressControl('Edit Nutmegs');

    await pressControl(/^Delete stat/);

    expect(await screen.findByText(/1 value typed in an unsaved draft/)).toBeOnTheScreen();
  });
});
