import type { TableRow } from './types';

const INSTANT_HEADER_PATTERN = /8601/;
const UTC_INSTANT_PATTERN = /^\s*\d{4}-\d\d-\d\dT[\d:.]+Z\s*$/;

function findInstantIndex(cells: readonly string[]): number {
  return cells.findIndex((cell) => UTC_INSTANT_PATTERN.test(cell));
}

/**
 * Rejoins a note that bare line breaks or delimiters have split. The note is the column before the
 * first ISO 8601 instant, which every complete row has.
 */
export function repairUnquotedRows(
  rows: readonly TableRow[],
  headers: readonly string[],
  delimiter: string,
): TableRow[] {
  const noteIndex = headers.findIndex((header) => INSTANT_HEADER_PATTERN.test(header)) - 1;
  const joinedRows: TableRow[] = [];
  for (const { line, cells } of rows) {
    const previousCells = joinedRows.at(-1)?.cells ?? [];
    const endsInsideNote = previousCells.length > noteIndex && findInstantIndex(previousCells) < 0;
    if (endsInsideNote && cells.length <= noteIndex) {
      previousCells.push(`${previousCells.pop()}\n${cells[0]}`, ...cells.slice(1));
    } else {
      joinedRows.push({ line, cells: [...cells] });
    }
  }
  return joinedRows.map(({ line, cells }) => {
    const instantIndex = findInstantIndex(cells);
    if (cells.length <= headers.length || instantIndex <= noteIndex + 1) return { line, cells };
    const note = cells.slice(noteIndex, instantIndex).join(delimiter);
    return { line, cells: [...cells.slice(0, noteIndex), note, ...cells.slice(instantIndex)] };
  });
}
