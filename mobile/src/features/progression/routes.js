export const progressionRoutes = [];
