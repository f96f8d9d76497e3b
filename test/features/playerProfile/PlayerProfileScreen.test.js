import { screen } from '@testing-library/react-native';
import { selectPlayer } from '../../../src/features/players/playersRepository';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { recordGame } from '../../builders/gameBuilders';
import { createLeague } from '../../builders/leagueBuilders';
import { createPlayer } from '../../builders/playerBuilders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';

let services;
let playerId;

const openProfile = () => renderApp(services, 'PlayerProfile', { playerId });

beforeEach(async () => {
  services = await createTestServices();
  ({ id: playerId } = await createPlayer(services));
});

describe('a player with two sprint results', () => {
  beforeEach(async () => {
    const { id: typeId } = await findAssessmentType(services, 'sprint20m');
    await recordResult(services, { playerId, typeId, value: 3.2, date: '2026-12-01' });
    await recordResult(services, { playerId, typeId, value: 3.04, date: '2027-01-05' });
    await openProfile();
  });

  test('the personal best opens the chart of its metric', async () => {
    await pressControl(/^20 m sprint, best 3.04 s, 5 Jan 2027/);
    expect(
      await screen.findByRole('img', { name: '20 m sprint over time, from 3.20 s to 3.04 s' }),
    ).toBeOnTheScreen();
  });

  test('the full history has the earlier date', async () => {
    await pressControl('Full history');
    expect(await screen.findByText('Tue 1 Dec 2026')).toBeOnTheScreen();
  });

  test('"Record assessments" preselects the player', async () => {
    await pressControl('Record assessments');
    expect(await screen.findByRole('button', { name: 'Players: Maya Okafor' })).toBeOnTheScreen();
  });

  test('"Compare" opens the comparison', async () => {
    await pressControl('Compare');
    expect(await screen.findByRole('heading', { name: 'Compare' })).toBeOnTheScreen();
  });

  test('the deletion dialog names the number of results', async () => {
    await pressControl('Delete player');
    expect(await screen.findByText(/also deletes 2 assessment results/)).toBeOnTheScreen();
  });

  test('confirming deletes the player', async () => {
    await pressControl('Delete player');
    await pressControl('Delete');
    await screen.findByText('Player deleted');
    expect(await selectPlayer(services, playerId)).toBeNull();
  });
});

describe('a player with a game', () => {
  beforeEach(async () => {
    const league = await createLeague(services, { playerIds: [playerId] });
    await recordGame(services, { leagueId: league.id, attendeeIds: [playerId] });
    await openProfile();
  });

  test('the league is listed with the number of games', async () => {
    expect(
      await screen.findByLabelText('Northside Rovers, Soccer · 2026/27, Game 1'),
    ).toBeOnTheScreen();
  });

  test("the league opens the player's page in it", async () => {
    await pressControl(/^Northside Rovers, Soccer/);
    expect(await screen.findByRole('heading', { name: /with and without/i })).toBeOnTheScreen();
  });

  test('an invitation replaces the radar', async () => {
    await screen.findByText('No radar yet');
    expect(screen.queryByLabelText('Radar chart')).toBeNull();
  });

  test('"Mark inactive" replaces deletion', async () => {
    await screen.findByRole('button', { name: 'Mark inactive' });
    expect(screen.queryByRole('button', { name: 'Delete player' })).toBeNull();
  });

  test('"Mark inactive" clears the active flag', async () => {
    await pressControl('Mark inactive');
    expect(await screen.findByText('Inactive · Northside Rovers')).toBeOnTheScreen();
  });
});

test('a player who is only in an edit history is told why they can’t be deleted', async () => {
  const { id: leagueId } = await createLeague(services, { playerIds: [playerId] });
  const gameId = await recordGame(services, { leagueId, attendeeIds: [playerId] });
  await recordGame(services, { id: gameId, leagueId, attendeeIds: [] });

  await openProfile();

  expect(await screen.findByText(/is in the edit history of 1 game/)).toBeOnTheScreen();
});

test('a player with only a body weight gets the invitation', async () => {
  const { id: typeId } = await findAssessmentType(services, 'bodyWeightKg');
  await recordResult(services, { playerId, typeId, value: 70 });

  await openProfile();

  expect(await screen.findByText('No radar yet')).toBeOnTheScreen();
});
