import { planCsv } from '../../support/import-csv';

function planDates(dateCells: string[], answers = {}) {
  const rows = dateCells.map((cell) => `${cell},A,1 mg`);
  return planCsv(['Date,Compound,Dose', ...rows].join('\n'), { answers });
}

async function listDates(dateCells: string[], answers = {}) {
  return (await planDates(dateCells, answers)).doses.map(({ log }) => log.localDate);
}

describe('a date without a year', () => {
  test.each(['25-Nov', 'Nov 25', '11/25', '25.11.'])('%s raises a question', async (text) => {
    expect(await planDates([text])).toMatchObject({
      doses: [],
      questions: [{ id: 'year:2', value: null }],
    });
  });

  test('gets a second answer after the turn of the year', async () => {
    expect(
      await listDates(['21-Dec', '28-Dec', '4-Jan'], { 'year:2': '2026', 'year:4': '2027' }),
    ).toEqual(['2026-12-21', '2026-12-28', '2027-01-04']);
  });

  test('needs one answer for a year in descending order', async () => {
    expect(await listDates(['28-Dec', '21-Dec', '14-Nov'], { 'year:2': '2026' })).toEqual([
      '2026-12-28',
      '2026-12-21',
      '2026-11-14',
    ]);
  });

  test('is skipped if the chosen year lacks the day', async () => {
    expect(await planDates(['29-Feb'], { 'year:2': '2026' })).toMatchObject({
      doses: [],
      skippedRows: [{ line: 2 }],
    });
  });

  test('shows no year in the options for the date order', async () => {
    const { questions } = await planDates(['3/4']);

    expect(questions).toMatchObject([
      { options: [{ label: 'Day first: Apr 3' }, { label: 'Month first: Mar 4' }] },
    ]);
  });
});

describe('an empty date below a date', () => {
  const cells = ['2026-11-24', '', '2026-11-25'];

  test('raises a question', async () => {
    expect((await planDates(cells)).questions).toMatchObject([{ id: 'emptyDate', value: null }]);
  });

  test.each([
    ['previous', ['2026-11-24', '2026-11-24', '2026-11-25']],
    ['skip', ['2026-11-24', '2026-11-25']],
  ])('follows the answer %s', async (emptyDate, expected) => {
    expect(await listDates(cells, { emptyDate })).toEqual(expected);
  });

  test('takes no date from above an invalid one', async () => {
    expect(await listDates(['2026-11-24', '2026-11-31', ''], { emptyDate: 'previous' })).toEqual([
      '2026-11-24',
    ]);
  });
});
