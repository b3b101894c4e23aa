export const eventEditorRoutes = [];
