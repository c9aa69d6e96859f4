/** @timezone America/New_York */
import {
  createDoseFormSchema,
  getInitialDoseValues,
  listEligibleVials,
  type DoseFormValues,
} from '@/models/doses/dose-form';
import { formatLogTime } from '@/models/doses/format-dose';
import { getEditedLocalDate } from '@/models/doses/log-date';
import { readDoseSheetData } from '@/storage/doses/dose-sheet-repository';

import {
  makeCompound,
  makeContext,
  makeDoseLog,
  makeSnapshot,
  makeVial,
} from '../../support/builders';
import { commitEdit } from '../../support/dose-actions';
import { openTestDatabase } from '../../support/test-database';

const context = makeContext('2027-01-20T09:00');

/** Taken in Tokyo on January 7 at 07:00, from a vial opened that day. */
const tokyoLog = makeDoseLog({
  takenAt: '2027-01-07T07:00:30+09:00',
  localDate: '2027-01-07',
  vialId: 'vial-a',
  drawnAmount: 0.25,
});

async function openSheet() {
  const vials = [makeVial({ openedAt: '2027-01-07', remainingAmount: 9.75 })];
  const { database } = await openTestDatabase(
    makeSnapshot({ compounds: [makeCompound()], vials, doseLogs: [tokyoLog] }),
  );
  const data = await database.read((reader) =>
    readDoseSheetData(reader, { kind: 'edit', log: tokyoLog }, context),
  );
  return { database, data };
}

async function saveForm(changes: Partial<DoseFormValues>) {
  const { database, data } = await openSheet();
  const values = { ...getInitialDoseValues(data), ...changes };
  return commitEdit(
    database,
    tokyoLog,
    createDoseFormSchema(data, context.now).parse(values),
    context,
  );
}

test('the form shows a date and a time that together give the instant', async () => {
  const { data } = await openSheet();

  expect(getInitialDoseValues(data)).toMatchObject({ date: '2027-01-06', time: '17:00' });
});

test('the form offers another vial that was opened on the log’s own date', async () => {
  const { data } = await openSheet();
  const vials = [makeVial({ id: 'vial-b', openedAt: '2027-01-07' })];

  expect(listEligibleVials({ ...data, vials }, getInitialDoseValues(data).date)).toEqual(vials);
});

test('the label shows both the log’s date and the device’s', () => {
  expect(formatLogTime(tokyoLog, context.today)).toMatch(
    /^Jan 7 \(Jan 6, 5:00\sPM in this time zone\)$/,
  );
});

test('editing the note changes nothing else', async () => {
  expect(await saveForm({ note: 'Edited' })).toEqual({ ...tokyoLog, note: 'Edited' });
});

test('adding five minutes moves the instant by five minutes, on the same day and vial', async () => {
  expect(await saveForm({ time: '17:05' })).toEqual({
    ...tokyoLog,
    takenAt: '2027-01-06T22:05:00.000Z',
  });
});

test('choosing a date moves the log to that date', async () => {
  expect(await saveForm({ date: '2027-01-09' })).toMatchObject({
    localDate: '2027-01-09',
    takenAt: '2027-01-09T22:00:00.000Z',
  });
});

test('a time at which the log’s date had begun nowhere gives it the device’s date', () => {
  expect(getEditedLocalDate(tokyoLog, '2027-01-06T06:00:00.000Z')).toBe('2027-01-06');
});
