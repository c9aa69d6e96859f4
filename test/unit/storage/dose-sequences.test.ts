import fc from 'fast-check';

import { sortBy } from '@/models/collections';
import type { DoseLog } from '@/models/doses/dose-log';
import { parseSnapshot } from '@/models/snapshot/parse-snapshot';
import { MS_PER_DAY } from '@/models/time/local-date';
import { recountVial } from '@/models/vials/vial';
import type { Database } from '@/storage/engine/database';
import { updateVial } from '@/storage/protocol/vial-repository';

import { makeContext, makeProtocol, makeSnapshot, makeVial } from '../../support/builders';
import { commitDeletion, commitEdit, commitLog, commitUndo } from '../../support/dose-actions';
import { openTestDatabase, readAfterRestart } from '../../support/test-database';

/** The reference model. Its amounts are integer hundredths, so it needs no decimal arithmetic. */
type Model = {
  remaining: number;
  recountedAt: string;
  /** `drawn` is `null` once a recount has followed the log. */
  entries: { log: DoseLog; drawn: number | null }[];
};

const START_TIME = Date.parse('2027-03-01T12:00:00Z');

const stepArbitrary = fc.record({
  kind: fc.constantFrom('log', 'log', 'log', 'edit', 'edit', 'delete', 'undo', 'recount'),
  hundredths: fc.integer({ min: 1, max: 150 }),
  daysAgo: fc.constantFrom(0, 0, 0, 1, 20, 45),
  siteId: fc.constantFrom(null, 'thigh-left', 'thigh-right'),
  entryIndex: fc.nat(),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });

function addEntry(model: Model, log: DoseLog): Model {
  const requested = log.takenAt < model.recountedAt ? 0 : Math.round(log.amount * 100);
  const drawn = Math.min(requested, model.remaining);
  return {
    ...model,
    remaining: model.remaining - drawn,
    entries: [...model.entries, { log, drawn }],
  };
}

function removeEntry(model: Model, entry: Model['entries'][number]): Model {
  const entries = model.entries.filter((other) => other !== entry);
  return { ...model, remaining: model.remaining + (entry.drawn ?? 0), entries };
}

function editEntry(model: Model, entry: Model['entries'][number], log: DoseLog): Model {
  const isCounted = ({ takenAt }: DoseLog) => takenAt < model.recountedAt;
  const isSameDraw = log.amount === entry.log.amount && isCounted(log) === isCounted(entry.log);
  if (entry.drawn !== null && !isSameDraw) return addEntry(removeEntry(model, entry), log);
  return {
    ...model,
    entries: model.entries.map((other) => (other === entry ? { ...entry, log } : other)),
  };
}

/** Applies a step other than undo to both sides. Returns `model` itself if it does not apply. */
async function applyStep(database: Database, model: Model, step: Step, now: Date): Promise<Model> {
  const amount = step.hundredths / 100;
  const takenAt = new Date(now.getTime() - step.daysAgo * MS_PER_DAY).toISOString();
  const details = { amount, takenAt, siteId: step.siteId, allowOverdraw: true };
  if (step.kind === 'log')
    return addEntry(model, await commitLog(database, details, makeContext(now)));
  if (step.kind === 'recount') {
    await database.write((transaction) =>
      updateVial(transaction, 'vial-a', (vial) => recountVial(vial, amount, now)),
    );
    const entries = model.entries.map(({ log }) => ({ log, drawn: null }));
    return { remaining: step.hundredths, recountedAt: now.toISOString(), entries };
  }

  const entry = model.entries[step.entryIndex % model.entries.length];
  if (!entry) return model;
  if (step.kind === 'edit') {
    return editEntry(
      model,
      entry,
      await commitEdit(database, entry.log, details, makeContext(now)),
    );
  }
  await commitDeletion(database, entry.log);
  return removeEntry(model, entry);
}

async function runSteps(steps: Step[]) {
  const snapshot = makeSnapshot({ ...makeProtocol(), vials: [makeVial({ totalAmount: 3 })] });
  const { database, store } = await openTestDatabase(snapshot);
  let model: Model = { remaining: 300, recountedAt: '', entries: [] };
  let undoModel: Model | null = null;
  for (const [index, step] of steps.entries()) {
    if (step.kind !== 'undo') {
      const nextModel = await applyStep(database, model, step, new Date(START_TIME + index * 1000));
      if (nextModel !== model) undoModel = model;
      model = nextModel;
    } else if (undoModel) {
      await commitUndo(database);
      model = undoModel;
      undoModel = null;
    }
  }
  await database.waitUntilIdle();
  return { database, model, data: await readAfterRestart(store) };
}

async function readLogSummaries(database: Database) {
  return sortBy(
    await database.read((reader) => reader.readRecords('logSummaries')),
    ({ id }) => id,
  );
}

describe('any run of log, edit, delete, undo and recount', () => {
  test('keeps the vial equal to the reference model', () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const { model, data } = await runSteps(steps);

        expect(data.doseLogs).toHaveLength(model.entries.length);
        expect(data.vials).toMatchObject([
          { remainingAmount: model.remaining / 100, status: model.remaining ? 'active' : 'empty' },
        ]);
      }),
    ));

  test('keeps the log summaries equal to a rebuild from a validated export', () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const { database, data } = await runSteps(steps);

        const rebuilt = await openTestDatabase(parseSnapshot(data));

        expect(await readLogSummaries(database)).toEqual(await readLogSummaries(rebuilt.database));
      }),
    ));
});
