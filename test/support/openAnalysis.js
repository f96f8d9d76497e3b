import { press, renderApp } from './renderApp';

/** Starts the app on the Analysis segment of `league`, and opens the view named `viewName`. */
export async function openAnalysis(services, league, viewName) {
  const app = await renderApp(services, 'LeagueDetail', { leagueId: league.id });
  await press('Analysis', 'tab');
  if (viewName) {
    await press(viewName, 'tab');
  }
  return app;
}
