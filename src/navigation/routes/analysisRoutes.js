export const analysisRoutes = [];
