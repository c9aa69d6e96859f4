import { UserFacingError } from '@/models/errors';

/** A stored value is missing, invalid or unreadable. `cause` names the key. */
export class StorageReadError extends UserFacingError {
  constructor(key: string, cause: unknown) {
    super('Ebbline couldn’t read some of your data. Nothing has been changed or deleted.', {
      cause: new Error(`Reading key "${key}" failed.`, { cause }),
    });
  }
}

export class StorageWriteError extends UserFacingError {
  constructor(cause: unknown) {
    super('This wasn’t saved. Your phone’s storage may be full: free some space and try again.', {
      cause,
    });
  }
}

/** The empty root is committed, but some of the old keys are still stored. */
export class IncompleteDeletionError extends UserFacingError {
  constructor(cause: unknown) {
    super('Ebbline was reset, but some old data couldn’t be erased. Delete all data again.', {
      cause,
    });
  }
}

export class NewerStoreError extends UserFacingError {
  constructor() {
    super('Your data was saved by a newer version of Ebbline. Update the app to open it.');
  }
}
