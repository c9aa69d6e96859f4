import { renderReport } from '@/models/report/render-report';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { runTask } from '@/services/run-task';
import { readReportData } from '@/storage/data/report-repository';

import {
  makeCompound,
  makeDoseLog,
  makeHealthEntry,
  makeSchedule,
  makeSettings,
  makeSnapshot,
} from '../../support/builders';
import { openTestDatabase } from '../../support/test-database';

const RANGE = { from: '2027-01-02', to: '2027-01-07' };

async function renderHtml(overrides: Partial<Snapshot>, listsEveryDose = true) {
  const { database } = await openTestDatabase(
    makeSnapshot({ compounds: [makeCompound()], ...overrides }),
  );
  const data = await database.read((reader) => readReportData(reader, RANGE, '2027-01-07'));
  return runTask(renderReport(data, { listsEveryDose }));
}

async function renderText(overrides: Partial<Snapshot>) {
  return (await renderHtml(overrides)).replace(/(<[^>]+>|\s)+/g, ' ');
}

test('has the disclaimer', async () => {
  expect(await renderText({})).toContain('not a medical device');
});

test('keeps markup in names, notes and side effects as text', async () => {
  const text = '<img src=x>';

  const html = await renderHtml({
    compounds: [makeCompound({ name: text })],
    doseLogs: [makeDoseLog({ note: text })],
    healthEntries: [makeHealthEntry({ kind: 'sideEffect', value: 1, text })],
  });

  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=x&#62;');
});

test('lists each dose change with its dates', async () => {
  const text = await renderText({
    schedules: [
      makeSchedule({ endDate: '2027-01-03' }),
      makeSchedule({
        id: 'second',
        seriesId: 'schedule-a',
        startDate: '2027-01-04',
        doseAmount: 0.5,
      }),
    ],
  });

  expect(text).toContain('Jan 1, 2027 – Jan 3, 2027 0.25 mg');
  expect(text).toContain('From Jan 4, 2027 0.5 mg');
});

test('ends the schedule of an archived compound', async () => {
  const text = await renderText({
    compounds: [makeCompound({ archivedAt: '2027-01-05' })],
    schedules: [makeSchedule()],
  });

  expect(text).toContain('Jan 1, 2027 – Jan 4, 2027 0.25 mg');
});

test('totals only the doses taken in the period', async () => {
  const text = await renderText({
    doseLogs: [
      makeDoseLog({
        takenAt: '2027-01-01T08:00Z',
        amount: 5,
        seriesId: 'series',
        dueDate: '2027-01-02',
      }),
      makeDoseLog({ takenAt: '2027-01-02T08:00Z', amount: 0.1 }),
      makeDoseLog({ takenAt: '2027-01-07T08:00Z', amount: 0.2 }),
    ],
  });

  expect(text).toContain('Compound A Jan 2, 2027 – Jan 7, 2027 2 0.1 to 0.2 mg 0.3 mg');
});

test('gives weights in the user’s units', async () => {
  const text = await renderText({
    settings: makeSettings({ units: 'imperial' }),
    healthEntries: [
      makeHealthEntry({ value: 79 }),
      makeHealthEntry({ date: '2027-01-02', value: 80 }),
    ],
  });

  expect(text).toContain(
    'From 176.4 lb on Jan 2, 2027 to 174.2 lb on Jan 7, 2027: a change of -2.2 lb',
  );
});

test('omits notes when it does not list every dose', async () => {
  expect(await renderHtml({ doseLogs: [makeDoseLog({ note: 'private' })] }, false)).not.toContain(
    'private',
  );
});
