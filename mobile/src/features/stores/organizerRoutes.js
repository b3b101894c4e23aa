export const storeOrganizerRoutes = [];
