import { UserFacingError } from '../errors';

const MAX_QUOTED_LENGTH = 40;

/** A row, or one of several values in it, that is not imported. `reason` is shown to the user. */
export type SkippedRow = { line: number; reason: string };

/** Skips one row without failing the import. */
export class RowError extends UserFacingError {}

/** Quotes a cell's text for a message, truncating long text. */
export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Runs `readRow`, and appends to `skippedRows` if it throws a `RowError`. */
export function catchRowError(line: number, skippedRows: SkippedRow[], readRow: () => void): void {
  try {
    readRow();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    skippedRows.push({ line, reason: error.message });
  }
}
