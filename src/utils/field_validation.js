import {describeError} from './error_messages';

/** Runs a parser and returns `{value}`, or `{errorMessage}` for a form field. */
export function validateField(parseInput, input) {
  try {
    return {value: parseInput(input)};
  } catch (error) {
    return {errorMessage: describeError(error).message};
  }
}
