export const VOICE_MESSAGES = {};
