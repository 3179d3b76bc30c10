export const REVISION_ROUTES = [];
