import { UserFacingError } from '../errors';

/** A network failure, a timeout, an unexpected status, or a body that the API does not define. */
export class ServerUnavailableError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super('The server couldn’t be reached. Check your connection and try again.', options);
  }
}

export class SessionExpiredError extends UserFacingError {
  constructor() {
    super('You were signed out. Everything on this phone is still here.');
  }
}

export class SignOutError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super('Your sign-in couldn’t be removed from this phone. Please try again.', options);
  }
}

export class InvalidCodeError extends UserFacingError {
  constructor() {
    super('That code is wrong or has expired. Check it, or send a new one.');
  }
}

export class RateLimitedError extends UserFacingError {
  constructor() {
    super('There have been too many sign-in attempts. Please try again later.');
  }
}

export class BackupConflictError extends UserFacingError {
  constructor() {
    super('Your backup was changed from another phone. Tap “Back up now” to compare and choose.');
  }
}

export class BackupTooLargeError extends UserFacingError {
  constructor() {
    super('This backup wasn’t saved, because it’s too large.');
  }
}
