export const leagueRoutes = [];
