/** An expected failure whose `message` is written for the user and is shown unchanged. */
export class UserFacingError extends Error {}

/** Returns the message of a `UserFacingError`, or `fallback` for any other thrown value. */
export function getUserMessage(
  error: unknown,
  fallback = 'Something went wrong, and nothing was changed. Please try again.',
): string {
  return error instanceof UserFacingError ? error.message : fallback;
}
