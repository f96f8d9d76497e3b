import { screen, within } from '@testing-library/react-native';
import { DEFAULT_FILTERS } from '../../../src/features/analysis/leaderboards/filters';
import { buildGames, createSeason } from '../../builders/analysisBuilders';
import { findAssessmentType, recordResult } from '../../builders/assessmentBuilders';
import { createTestServices } from '../../support/createTestServices';
import { openAnalysis } from '../../support/openAnalysis';
import { pressControl, renderApp } from '../../support/renderApp';
import { saveEditor, typeRequiredFields } from '../games/editorActions';

let services;
let season;
let leagueId;
let playerId;

beforeEach(async () => {
  services = await createTestServices();
  season = await createSeason(services, { games: buildGames('WW', { Maya: { goals: 2 } }) });
  leagueId = season.league.id;
  playerId = season.playerIdsByName.Maya;
});

async function findCard() {
  return within(await screen.findByTestId('shared-image'));
}

async function recordValue(typeKey, value, date) {
  const { id: typeId } = await findAssessmentType(services, typeKey);
  await recordResult(services, { playerId, typeId, value, date });
}

describe('a result', () => {
  test('is offered on the game’s detail', async () => {
    await renderApp(services, 'GameDetail', { gameId: season.gameIds[1] });
    await pressControl('Share result');
    expect((await findCard()).getByText('2026/27 · 2 won, 0 lost, 0 drawn')).toBeOnTheScreen();
  });

  test('is offered after saving a new game', async () => {
    await renderApp(services, 'GameEditor', { leagueId });
    await typeRequiredFields();
    await saveEditor();
    await pressControl('Share result');
    expect((await findCard()).getByText('Won · 11 Jan 2027')).toBeOnTheScreen();
  });
});

describe('a leaderboard', () => {
  test('opens from the board on screen, with its small-sample mark', async () => {
    await openAnalysis(services, season.league);
    await pressControl('Leaderboards', 'tab');
    await pressControl('Share leaderboard');
    expect((await findCard()).getByText('2 games · Small sample')).toBeOnTheScreen();
  });

  test('names its filter', async () => {
    const filters = { ...DEFAULT_FILTERS, recentGameCount: 5, isActiveOnly: true };
    await renderApp(services, 'ShareLeaderboard', { leagueId, boardKey: 'soccer.goals', filters });
    expect((await findCard()).getByText('Last 5 games · Active only')).toBeOnTheScreen();
  });

  test('without a value has nothing to share', async () => {
    await renderApp(services, 'ShareLeaderboard', { leagueId, boardKey: 'soccer.saves' });
    expect(await screen.findByText('Nothing to share yet')).toBeOnTheScreen();
  });
});

describe('a season review', () => {
  beforeEach(async () => {
    await renderApp(services, 'Export', { leagueId });
    await pressControl(/^Season review/);
  });

  test('shows its awards', async () => {
    expect((await findCard()).getByText('Longest winning run')).toBeOnTheScreen();
  });

  test('drops an unticked award', async () => {
    await pressControl('Choose awards');
    await pressControl(/Longest winning run/, 'checkbox');
    await pressControl('Done');
    expect((await findCard()).queryByText('Longest winning run')).toBeNull();
  });
});

describe('an athlete card', () => {
  beforeEach(async () => {
    await recordValue('sprint20m', 3.2, '2026-12-01');
    await recordValue('sprint20m', 3.04, '2027-01-05');
    await recordValue('bodyWeightKg', 70, '2027-01-05');
    await renderApp(services, 'PlayerProfile', { playerId });
    await pressControl('Share athlete card');
  });

  test.each(['3.04 s', '0.16 s faster', /dashed ring/])('shows %s', async expectedText => {
    expect((await findCard()).getByText(expectedText)).toBeOnTheScreen();
  });

  test('omits body weight', async () => {
    expect((await findCard()).queryByText(/Body weight/)).toBeNull();
  });
});

test('a player without results has no athlete card', async () => {
  await renderApp(services, 'ShareAthlete', { playerId });
  expect(await screen.findByText('Nothing to share yet')).toBeOnTheScreen();
});

test('a testing day shares the report on screen', async () => {
  await recordValue('sprint20m', 3.04, '2027-01-05');
  await renderApp(services, 'TestingDay', { date: '2027-01-05' });
  await pressControl('Share report');
  expect((await findCard()).getByText('3.04 s')).toBeOnTheScreen();
});
