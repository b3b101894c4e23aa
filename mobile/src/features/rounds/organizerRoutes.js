export const roundOrganizerRoutes = [];
