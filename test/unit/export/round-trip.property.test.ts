/** @timezone Europe/Berlin */
import fc from 'fast-check';

import { DOSE_UNITS } from '@/models/amounts/dose-unit';
import { sortBy } from '@/models/collections';
import type { DoseLog } from '@/models/doses/dose-log';
import { buildDoseCsv } from '@/models/export/dose-csv';
import { SITE_IDS } from '@/models/sites/site';
import { parseSnapshotText } from '@/models/snapshot/parse-snapshot';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { MS_PER_HOUR } from '@/models/time/local-date';
import { runTask } from '@/services/run-task';

import { makeCompound, makeDoseLog, makeHealthEntry, makeSnapshot } from '../../support/builders';
import { importCsv } from '../../support/import-csv';
import { openTestDatabase, readAllData } from '../../support/test-database';

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'aé名1 =+-@\'",;|<\t\n', '💉'), maxLength: 12 })
  .map((text) => text.trim())
  .filter((text) => text !== '');

/** Logs taken in any time zone, to the second. */
const logArbitrary = fc
  .record({
    timestamp: fc
      .integer({ min: 1_500_000_000, max: 1_790_000_000 })
      .map((seconds) => seconds * 1000),
    offsetHours: fc.integer({ min: -11, max: 14 }),
    amount: fc.integer({ min: 1, max: 2_000_000 }).map((thousandths) => thousandths / 1000),
    siteId: fc.option(fc.constantFrom(...SITE_IDS)),
    note: fc.option(textArbitrary),
  })
  .map(({ timestamp, offsetHours, ...fields }) =>
    makeDoseLog({
      ...fields,
      takenAt: new Date(timestamp).toISOString(),
      localDate: new Date(timestamp + offsetHours * MS_PER_HOUR).toISOString().slice(0, 10),
    }),
  );

const snapshotArbitrary = fc
  .record({
    name: textArbitrary,
    doseUnit: fc.constantFrom(...DOSE_UNITS),
    halfLifeHours: fc.constantFrom(0.1, 1.125, 168),
    logs: fc.array(logArbitrary, { minLength: 1, maxLength: 6 }),
    sideEffect: textArbitrary,
  })
  .map(({ logs, sideEffect, ...compound }) =>
    makeSnapshot({
      compounds: [makeCompound(compound)],
      doseLogs: sortBy(logs, (log) => log.localDate),
      healthEntries: [makeHealthEntry({ kind: 'sideEffect', value: 1, text: sideEffect })],
    }),
  );

function getCsvContent({ compounds, doseLogs }: Snapshot) {
  const getLogContent = ({ id: _id, compoundId: _compoundId, ...content }: DoseLog) => content;
  return {
    compounds: compounds.map(({ name, doseUnit, route, halfLifeHours }) => ({
      name,
      doseUnit,
      route,
      halfLifeHours,
    })),
    logs: sortBy(doseLogs, (log) => log.takenAt).map(getLogContent),
  };
}

test('the JSON export restores to equal data', async () => {
  await fc.assert(
    fc.asyncProperty(snapshotArbitrary, async (snapshot) => {
      const source = await openTestDatabase(snapshot);
      const json = JSON.stringify(await readAllData(source.database));

      const target = await openTestDatabase(parseSnapshotText(json));

      expect(await readAllData(target.database)).toEqual(snapshot);
    }),
  );
});

test.each(['.', ','] as const)(
  'the dose CSV with the decimal separator "%s" imports to equal doses',
  async (separator) => {
    await fc.assert(
      fc.asyncProperty(snapshotArbitrary, async (snapshot) => {
        const { database } = await openTestDatabase();

        await importCsv(database, await runTask(buildDoseCsv(snapshot, separator)));

        expect(getCsvContent(await readAllData(database))).toEqual(getCsvContent(snapshot));
      }),
    );
  },
);
