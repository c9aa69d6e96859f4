import { UserFacingError } from '../errors';
import { MAX_NAME_LENGTH } from '../field-schemas';
import { RECORD_LABELS, type SnapshotListName } from './snapshot';

export class InvalidSnapshotError extends UserFacingError {}

export class NewerSnapshotError extends UserFacingError {
  constructor() {
    super('This backup was made by a newer version of Ebbline. Update the app, then try again.');
  }
}

/** Builds the error for the record at `index` of a list, identified by its name or id if it has one. */
export function createRecordError(
  listName: SnapshotListName,
  index: number,
  record: unknown,
  reason: string,
): InvalidSnapshotError {
  const { name, id, date } = Object(record) as Record<string, unknown>;
  const identifier = [name, id, date].find((value) => typeof value === 'string' && value !== '');
  const suffix = identifier ? ` (“${String(identifier).slice(0, MAX_NAME_LENGTH)}”)` : '';
  return new InvalidSnapshotError(
    `This backup can’t be used: ${RECORD_LABELS[listName]} ${index + 1}${suffix} ${reason}.`,
  );
}
