export const roundPlayerRoutes = [];
