export const REMINDER_MESSAGES = {};
