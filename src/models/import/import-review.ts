import { createCompoundFormSchema, type CompoundFormValues } from '../compounds/compound-form';
import type { DoseLog } from '../doses/dose-log';
import type { HealthEntry } from '../health/health-entry';
import type { Compound } from '../protocol/compound';
import { formatCount } from '../text';
import type { CompoundDraft, ImportPlan, PlannedCompound } from './types';

/** What the user enters for a new compound that neither the file nor the library describes. */
export type CompoundInput = Pick<CompoundFormValues, 'halfLife' | 'halfLifeUnit' | 'route'>;
/** By `PlannedCompound.nameKey`. */
export type CompoundInputs = ReadonlyMap<string, CompoundInput>;

export type ImportRecords = {
  compounds: Compound[];
  doseLogs: DoseLog[];
  healthEntries: HealthEntry[];
};

export function getCompoundInput(
  { nameKey, compound, isRouteAssumed }: PlannedCompound,
  inputs: CompoundInputs,
): CompoundInput {
  const { route } = compound;
  const input = inputs.get(nameKey) ?? { halfLife: '', halfLifeUnit: 'hours', route };
  return isRouteAssumed ? input : { ...input, route };
}

export function completeCompound(
  draft: CompoundDraft,
  input: CompoundInput,
): { compound?: Compound; error?: string } {
  const { halfLifeHours } = draft;
  if (halfLifeHours !== null) return { compound: { ...draft, halfLifeHours, route: input.route } };
  const result = createCompoundFormSchema().safeParse({ ...draft, ...input, note: '' });
  return result.success
    ? { compound: { ...draft, ...result.data } }
    : { error: result.error.issues[0]?.message };
}

export function hasOpenQuestions({ questions }: ImportPlan): boolean {
  return questions.some(({ value }) => value === null);
}

/** Returns the records to store, or `null` while an answer or a half-life is missing. */
export function collectImportRecords(
  plan: ImportPlan,
  inputs: CompoundInputs,
): ImportRecords | null {
  const compounds = plan.compounds
    .filter(({ isNew, doseCount }) => isNew && doseCount > 0)
    .map(
      (planned) => completeCompound(planned.compound, getCompoundInput(planned, inputs)).compound,
    );
  if (hasOpenQuestions(plan) || !compounds.every((compound) => compound !== undefined)) return null;

  return {
    compounds,
    doseLogs: plan.doses.map(({ log }) => log),
    healthEntries: plan.weights.map(({ entry }) => entry),
  };
}

/** Says what keeps the import from starting, or returns `null` if nothing does. */
export function findImportBlocker(plan: ImportPlan, records: ImportRecords | null): string | null {
  if (plan.columnError) return 'Choose the columns first.';
  if (hasOpenQuestions(plan)) return 'Answer the questions first.';
  if (!records) return 'Enter each half-life, or untick its compound.';
  return plan.doses.length + plan.weights.length === 0 ? 'There is nothing new to import.' : null;
}

/** "3 doses", "2 weights" or "3 doses and 2 weights" */
export function formatImportCounts(doseCount: number, weightCount: number): string {
  const doses = formatCount(doseCount, 'dose');
  const weights = formatCount(weightCount, 'weight');
  if (weightCount === 0) return doses;
  return doseCount === 0 ? weights : `${doses} and ${weights}`;
}

/** "Import 3 doses" */
export function formatImportLabel({ doses, weights }: ImportPlan): string {
  if (doses.length > 0) return `Import ${formatCount(doses.length, 'dose')}`;
  return weights.length > 0 ? `Import ${formatCount(weights.length, 'weight')}` : 'Import';
}

/** Lists the values that the import fills in or moves. */
export function listImportNotices({ doses, weights }: ImportPlan): string[] {
  const untimedCount = doses.filter(({ hasTime }) => !hasTime).length;
  const unmappedSiteCount = doses.filter(({ isSiteInNote }) => isSiteInNote).length;
  const notices: string[] = [];
  if (untimedCount > 0) {
    notices.push(`${formatCount(untimedCount, 'dose')} without a time will be logged at noon.`);
  }
  if (unmappedSiteCount > 0) {
    notices.push(
      `For ${formatCount(unmappedSiteCount, 'dose')}, the site can’t go on the body map, so it’s kept in the note.`,
    );
  }
  if (weights.length > 0 && doses.length > 0) {
    notices.push(`${formatCount(weights.length, 'weight')} will come in too.`);
  }
  return notices;
}
