import { pressControl, renderApp } from './renderApp';

/** Starts the app on the Analysis segment of `league`, and opens the view named `viewName`. */
export async function openAnalysis(services, league, viewName) {
  const app = await renderApp(services, 'LeagueDetail', { leagueId: league.id });
  await pressControl('Analysis', 'tab');
  if (viewName) {
    await pressControl(viewName, 'tab');
  }
  return app;
}
