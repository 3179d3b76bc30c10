export const ATTACHMENT_ROUTES = [];
