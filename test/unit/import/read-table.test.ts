import { checkFileSize, MAX_FILE_BYTES, MAX_ROW_COUNT } from '@/models/import/limits';
import { readTable } from '@/models/import/read-table';
import { MAX_SNAPSHOT_BYTES } from '@/models/snapshot/snapshot';

import { planCsv } from '../../support/import-csv';

const HEADER = 'Date,Compound,Dose (mg),Note\n';
const ROW = '2026-11-25,A,1,\n';

test.each([
  ['Latin-1', Buffer.from(`${HEADER}2026-11-25,Caféine,1,`, 'latin1'), 'CSV UTF-8'],
  ['UTF-16', Buffer.from(HEADER + ROW, 'utf16le'), 'CSV UTF-8'],
  ['a JSON backup', Buffer.from('{"format":"ebbline","version":1}'), 'Restore from a file'],
  ['an empty file', Buffer.from(''), 'No columns'],
  ['a header alone', Buffer.from(HEADER), 'no rows'],
  ['an unclosed quote', Buffer.from(`${HEADER}${ROW}2026-11-25,A,1,"oh\n${ROW}`), 'Line 3'],
  [
    'a second table in another unit',
    Buffer.from(HEADER + ROW + HEADER.replace('mg', 'mcg') + ROW),
    'Line 3 starts a second table',
  ],
  ['too many rows', Buffer.from(HEADER + ROW.repeat(MAX_ROW_COUNT + 1)), '100,000 rows'],
])('refuses %s', (_name, bytes, message) => {
  expect(() => readTable(bytes)).toThrow(message);
});

test('accepts exactly the row limit', () => {
  expect(readTable(Buffer.from(HEADER + ROW.repeat(MAX_ROW_COUNT))).rows).toHaveLength(
    MAX_ROW_COUNT,
  );
});

test('refuses a file over the size limit', () => {
  expect(() => checkFileSize(MAX_FILE_BYTES + 1)).toThrow('larger than 20 MB');
});

test('refuses an import that would exceed the snapshot limit', async () => {
  await expect(planCsv(HEADER + ROW, {}, { byteCount: MAX_SNAPSHOT_BYTES - 100 })).rejects.toThrow(
    '64 MB',
  );
});

test('counts title rows, empty rows and line breaks in cells in a line number', async () => {
  const { skippedRows } = await planCsv(
    `My log\n\n${HEADER}2026-11-24,A,1,"two\nlines"\n\n2026-11-25,A,?,`,
  );

  expect(skippedRows).toMatchObject([{ line: 7 }]);
});

test('skips a row that an unquoted decimal comma has split', async () => {
  const { skippedRows } = await planCsv(`${HEADER}${ROW}2026-11-26,A,1,5,`);

  expect(skippedRows).toEqual([{ line: 3, reason: expect.stringContaining('more cells') }]);
});

test('reads past a repeated header', async () => {
  expect((await planCsv(HEADER + ROW + HEADER + ROW)).doses).toHaveLength(2);
});
