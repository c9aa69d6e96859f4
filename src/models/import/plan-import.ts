import type { ChangeContext } from '../change-context';
import { groupBy } from '../collections';
import type { SnapshotLists } from '../snapshot/snapshot';
import { scaleProgress, type Task } from '../task';
import { checkAmountInName } from './amount-in-name';
import { detectColumns } from './columns';
import { findDuplicateDoses } from './duplicates';
import { hasOpenQuestions } from './import-review';
import { checkTotalSize, countJsonBytes, MAX_COMPOUND_COUNT } from './limits';
import { inferRoute } from './match-compounds';
import { groupRowsByName, matchGroups, planDoses } from './plan-doses';
import { readRows } from './read-rows';
import { resolveDates } from './resolve-dates';
import { listSplitNumberQuestions } from './split-numbers';
import type { ImportOptions, ImportPlan, ImportTable } from './types';
import { planWeights } from './weights';

/** The stored data that a plan is computed against. */
export type ImportBaseline = Pick<
  SnapshotLists,
  'compounds' | 'vials' | 'doseLogs' | 'healthEntries'
> & {
  /** The size of all stored records as JSON. */
  byteCount: number;
  dataRevision: number;
};

const EMPTY_PLAN: ImportPlan = {
  columnError: null,
  questions: [],
  compounds: [],
  doses: [],
  weights: [],
  skippedRows: [],
};

export function createInitialOptions(table: ImportTable): ImportOptions {
  return { columns: detectColumns(table), answers: {}, compoundName: '', excludedNameKeys: [] };
}

/** True for a file that logs one compound without naming it. */
export function isCompoundNameRequired({ columns }: ImportOptions): boolean {
  return columns.compound === undefined && columns.amount !== undefined;
}

/**
 * Computes what an import would add, what it would skip and what it must ask. It changes nothing.
 *
 * @throws UserFacingError if the result would exceed the size limit of a snapshot.
 */
export function* planImport(
  table: ImportTable,
  options: ImportOptions,
  baseline: ImportBaseline,
  context: ChangeContext,
): Task<ImportPlan> {
  const { columns, answers } = options;
  if (columns.date === undefined) {
    const columnError = 'Choose the column with the dates.';
    return { ...EMPTY_PLAN, columnError };
  }
  if ((columns.amount ?? columns.compound ?? columns.weight) === undefined) {
    return {
      ...EMPTY_PLAN,
      columnError: 'Choose the columns with the compounds and the amounts.',
    };
  }

  const amountCheck = checkAmountInName(table, options);
  if (amountCheck.columnError) return { ...EMPTY_PLAN, ...amountCheck };

  const dates = yield* scaleProgress(resolveDates(table, options, context.today), 0, 0.1);
  const fileQuestions = [
    ...listSplitNumberQuestions(table, options),
    ...amountCheck.questions,
    ...dates.questions,
  ];
  const pendingPlan = { ...EMPTY_PLAN, questions: fileQuestions };
  if (hasOpenQuestions(pendingPlan)) return pendingPlan;

  const fileRows = yield* scaleProgress(
    readRows(table, options, dates.datesByLine, context),
    0.1,
    0.6,
  );
  const rowsByNameKey = groupRowsByName(fileRows.doseRows);
  if (rowsByNameKey.size > MAX_COMPOUND_COUNT) {
    const columnError = `This would import more than ${MAX_COMPOUND_COUNT} compounds. Check which column holds their names, or split the file.`;
    return { ...EMPTY_PLAN, columnError };
  }

  const groups = matchGroups(rowsByNameKey, answers, baseline, context.createId);
  const dosePlan = yield* scaleProgress(planDoses(groups, options), 0.6, 0.8);
  const duplicates = yield* scaleProgress(
    findDuplicateDoses(dosePlan.doses, groups, baseline.doseLogs),
    0.8,
    0.9,
  );
  const doses = dosePlan.doses.filter((dose) => !duplicates.has(dose));
  const weightPlan = planWeights(
    fileRows.weightRows,
    answers,
    baseline.healthEntries,
    context.createId,
  );

  const newRecords = [
    ...groups.filter(({ isNew }) => isNew).map(({ candidates }) => candidates[0]),
    ...doses.map(({ log }) => log),
    ...weightPlan.weights.map(({ entry }) => entry),
  ];
  checkTotalSize(baseline.byteCount + (yield* scaleProgress(countJsonBytes(newRecords), 0.9, 1)));

  const dosesByNameKey = groupBy(doses, ({ nameKey }) => nameKey);
  return {
    columnError: null,
    questions: [
      ...fileQuestions,
      ...fileRows.questions,
      ...dosePlan.questions,
      ...weightPlan.questions,
    ],
    compounds: groups.map(({ nameKey, rows, candidates, isNew }) => ({
      nameKey,
      compound: candidates[0],
      isNew,
      isRouteAssumed: isNew && inferRoute(rows, candidates[0].doseUnit) === undefined,
      doseCount: dosesByNameKey.get(nameKey)?.length ?? 0,
    })),
    doses,
    weights: weightPlan.weights,
    skippedRows: [
      ...fileRows.skippedRows,
      ...dosePlan.skippedRows,
      ...[...duplicates].map(({ line }) => ({ line, reason: 'This dose is already logged.' })),
      ...weightPlan.skippedRows,
    ].sort((first, second) => first.line - second.line),
  };
}
