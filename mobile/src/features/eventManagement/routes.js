export const eventManagementRoutes = [];
