import { convertAmount, formatUnit } from '../amounts/dose-unit';
import { groupBy } from '../collections';
import { canConvertUnit } from '../compounds/compound-form';
import { createDueLink } from '../doses/dose-answers';
import type { DoseLog } from '../doses/dose-log';
import { MAX_AMOUNT, MAX_NOTE_LENGTH } from '../field-schemas';
import { pickCompoundColor } from '../protocol/compound';
import type { SnapshotLists } from '../snapshot/snapshot';
import { mapItems, type Task } from '../task';
import { joinDetails } from '../text';
import { createAmountResolver, resolveUnit } from './amount-questions';
import { createCompoundDraft, getNameKey, listMatchingCompounds } from './match-compounds';
import { catchRowError, RowError } from './row-error';
import { findStrengthPeriods, type PeriodsByRow } from './strength-periods';
import type {
  CompoundDraft,
  DoseRow,
  ImportAnswers,
  ImportOptions,
  ImportPlan,
  PlannedDose,
} from './types';

/** Keeps a log's id under the limit of `idSchema`. */
const MAX_ID_PART_LENGTH = 100;

/** The rows that name one compound. `candidates` has several items if stored names are equal. */
export type CompoundGroup = {
  nameKey: string;
  rows: DoseRow[];
  periodsByRow: PeriodsByRow;
  candidates: [CompoundDraft, ...CompoundDraft[]];
  isNew: boolean;
};

type DosePlan = Pick<ImportPlan, 'questions' | 'doses' | 'skippedRows'>;

export function groupRowsByName(rows: readonly DoseRow[]): Map<string, DoseRow[]> {
  const names = new Set(rows.map(({ name }) => name));
  const keysByName = new Map([...names].map((name) => [name, getNameKey(name)]));
  return groupBy(rows, ({ name }) => keysByName.get(name)!);
}

export function matchGroups(
  rowsByNameKey: Map<string, DoseRow[]>,
  answers: ImportAnswers,
  { compounds, vials }: Pick<SnapshotLists, 'compounds' | 'vials'>,
  createId: () => string,
): CompoundGroup[] {
  const usedColors = compounds.filter(({ deletedAt }) => !deletedAt).map(({ color }) => color);
  return [...rowsByNameKey].map(([nameKey, rows]) => {
    const [match, ...otherMatches] = listMatchingCompounds(rows[0]!.name, compounds);
    const matchVials = vials.filter(({ compoundId }) => compoundId === match?.id);
    const group = { nameKey, rows, periodsByRow: findStrengthPeriods(nameKey, rows, matchVials) };
    if (match) return { ...group, candidates: [match, ...otherMatches], isNew: false };

    const color = pickCompoundColor(usedColors);
    usedColors.push(color);
    const rowUnits = rows.map((row) => resolveUnit(group, row, answers));
    const draft = createCompoundDraft(rows, rowUnits, { id: createId(), color });
    return { ...group, candidates: [draft], isNew: true };
  });
}

/**
 * Returns a generator of log ids that depend only on the file. A second import therefore finds its
 * logs even after an edit or a change of time zone. Identical rows differ by occurrence index.
 */
function createLogIdGenerator(): (row: DoseRow, compoundId: string, amount: number) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ sourceTime }, compoundId, amount) => {
    const prefix = `${compoundId.slice(-MAX_ID_PART_LENGTH)}/${sourceTime}/${amount}`;
    const occurrenceIndex = occurrenceCounts.get(prefix) ?? 0;
    occurrenceCounts.set(prefix, occurrenceIndex + 1);
    return `${prefix}/${occurrenceIndex}`;
  };
}

/** Converts rows into logs. A row that depends on an unanswered question is in neither list. */
export function* planDoses(
  groups: readonly CompoundGroup[],
  { answers, excludedNameKeys }: ImportOptions,
): Task<DosePlan> {
  const plan: DosePlan = { questions: [], doses: [], skippedRows: [] };
  const resolvers = new Map(
    groups.map((group) => [
      group.nameKey,
      createAmountResolver(group, group.candidates[0].name, answers),
    ]),
  );
  const createLogId = createLogIdGenerator();

  function planDose(row: DoseRow, { nameKey, candidates }: CompoundGroup): PlannedDose | null {
    const [{ name, doseUnit }] = candidates;
    if (excludedNameKeys.includes(nameKey)) throw new RowError(`You left out ${name}.`);
    const quantity = resolvers.get(nameKey)!.resolveQuantity(row);
    if (quantity === null) return null;
    const { amount: statedAmount, unit } = quantity;

    const compound = candidates.find((candidate) => canConvertUnit(unit, candidate.doseUnit));
    if (!compound) {
      throw new RowError(
        `${name} is in ${formatUnit(doseUnit)}, and ${formatUnit(unit)} can’t be converted to that.`,
      );
    }
    const amount = convertAmount(statedAmount, unit, compound.doseUnit);
    if (amount > MAX_AMOUNT) throw new RowError('The amount is too large.');

    const siteId = compound.route === 'injection' ? row.siteId : null;
    const isSiteInNote = siteId === null && row.siteText !== '';
    const note = joinDetails(row.note, isSiteInNote && `Site: ${row.siteText}`);
    if (note.length > MAX_NOTE_LENGTH) {
      throw new RowError(`The note is longer than ${MAX_NOTE_LENGTH} characters.`);
    }
    const log: DoseLog = {
      id: createLogId(row, compound.id, amount),
      compoundId: compound.id,
      amount,
      takenAt: row.takenAt,
      localDate: row.localDate,
      siteId,
      note: note || null,
      vialId: null,
      drawnAmount: 0,
      recountIndex: 0,
      ...createDueLink(null),
    };
    return { line: row.line, hasTime: row.hasTime, nameKey, compound, log, isSiteInNote };
  }

  const items = groups.flatMap((group) => group.rows.map((row) => ({ row, group })));
  items.sort((first, second) => first.row.line - second.row.line);
  yield* mapItems(items, ({ row, group }) =>
    catchRowError(row.line, plan.skippedRows, () => {
      const dose = planDose(row, group);
      if (dose) plan.doses.push(dose);
    }),
  );
  plan.questions = [...resolvers.values()].flatMap(({ questions }) => [...questions.values()]);
  return plan;
}
