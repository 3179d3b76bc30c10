/**
 * `message` is technical. error_messages/ maps `code` and `details` to the text
 * that the user sees.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Writes the technical cause to the device log, which stays on the device. */
export function logError(error) {
  console.warn(error);
}
