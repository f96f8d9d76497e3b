export const comparisonRoutes = [];
