export const ATTACHMENT_MESSAGES = {};
