export type RecordChanges<StoredRecord> = {
  /** Records as currently stored. To edit a record that may change partition, list it here too. */
  remove?: readonly StoredRecord[];
  /** Each replaces the record with the same id in its own partition, or is appended. */
  put?: readonly StoredRecord[];
};

/** Returns the records of one partition after the changes. A replaced record keeps its position. */
export function applyChanges<StoredRecord>(
  records: readonly StoredRecord[],
  { remove = [], put = [] }: RecordChanges<StoredRecord>,
  getId: (record: StoredRecord) => string,
): StoredRecord[] {
  const recordsById = new Map<string, StoredRecord>();
  for (const record of records.concat(put)) recordsById.set(getId(record), record);
  const putIds = new Set(put.map(getId));
  for (const id of remove.map(getId)) {
    if (!putIds.has(id)) recordsById.delete(id);
  }
  return [...recordsById.values()];
}
