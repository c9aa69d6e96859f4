/** @timezone America/New_York */
import { planCsv } from '../../support/import-csv';

const CSV = 'Date,Time,Compound,Dose\n2026-07-01,8:00 AM EST,A,1 mg';

test.each([
  ['the time', CSV],
  ['the date', 'Date,Compound,Dose\n2026-07-01 08:00 (EST),A,1 mg'],
  ['a column', 'Date,Time,Time zone,Compound,Dose\n2026-07-01,08:00,EST,A,1 mg'],
  ['the header', 'Date,Time (EST),Compound,Dose\n2026-07-01,08:00,A,1 mg'],
])('asks about a zone abbreviation in %s', async (_name, csv) => {
  expect((await planCsv(csv)).questions).toMatchObject([{ id: 'zone:EST', value: null }]);
});

test('reads a confirmed abbreviation as the device’s time, with daylight saving', async () => {
  const { doses } = await planCsv(CSV, { answers: { 'zone:EST': 'yes' } });

  expect(doses[0]?.log.takenAt).toBe('2026-07-01T12:00:00.000Z');
});

test('skips a row in another zone, and asks for its UTC offset', async () => {
  expect(await planCsv(CSV, { answers: { 'zone:EST': 'no' } })).toMatchObject({
    doses: [],
    skippedRows: [{ reason: expect.stringContaining('“EST” with a UTC offset') }],
  });
});

test('does not read the Z of MEZ as UTC', async () => {
  const { questions } = await planCsv('Date,Time,Compound,Dose\n2026-11-25,08:00 MEZ,A,1 mg');

  expect(questions).toMatchObject([{ id: 'zone:MEZ' }]);
});
