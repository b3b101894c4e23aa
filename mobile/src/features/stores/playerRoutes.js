export const storePlayerRoutes = [];
