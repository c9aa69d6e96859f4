import { convertAmount } from '../amounts/dose-unit';
import { canConvertUnit } from '../compounds/compound-form';
import type { DoseLog } from '../doses/dose-log';
import { mapItems, scaleProgress, type Task } from '../task';
import type { CompoundGroup } from './plan-doses';
import type { PlannedDose } from './types';

const MINUTE_PREFIX_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

type MatchRule = {
  getKey: (log: DoseLog) => string;
  isApplicable?: (dose: PlannedDose) => boolean;
};

/** Strongest first: imported before, logged in the same minute, or untimed and logged that day. */
const MATCH_RULES: readonly MatchRule[] = [
  { getKey: (log) => log.id },
  {
    getKey: (log) =>
      `${log.takenAt.slice(0, MINUTE_PREFIX_LENGTH)}/${log.amount}/${log.compoundId}`,
  },
  {
    getKey: (log) => `${log.localDate}/${log.amount}/${log.compoundId}`,
    isApplicable: (dose) => !dose.hasTime,
  },
];

/** Restates stored logs in the compound that an import of them would choose among equal names. */
function listComparableLogs(logs: readonly DoseLog[], groups: readonly CompoundGroup[]): DoseLog[] {
  const conversions = new Map(
    groups.flatMap(({ candidates }) =>
      candidates.map((source) => {
        const target = candidates.find(({ doseUnit }) => canConvertUnit(source.doseUnit, doseUnit));
        return [source.id, { source, target: target ?? source }];
      }),
    ),
  );
  return logs.flatMap((log) => {
    const { source, target } = conversions.get(log.compoundId) ?? {};
    if (!source || !target) return [];
    if (source === target) return log;
    const amount = convertAmount(log.amount, source.doseUnit, target.doseUnit);
    return { ...log, compoundId: target.id, amount };
  });
}

/**
 * Finds the doses that are already stored. A stored log matches at most one dose, so identical
 * rows of one file are all imported once.
 */
export function* findDuplicateDoses(
  doses: readonly PlannedDose[],
  groups: readonly CompoundGroup[],
  storedLogs: readonly DoseLog[],
): Task<Set<PlannedDose>> {
  const duplicates = new Set<PlannedDose>();
  const unmatchedLogs = new Set(listComparableLogs(storedLogs, groups));

  function* applyRule({ getKey, isApplicable }: MatchRule): Task<void> {
    const logsByKey = new Map<string, DoseLog[]>();
    const indexLogs = mapItems([...unmatchedLogs], (log) => {
      const key = getKey(log);
      if (logsByKey.has(key)) logsByKey.get(key)!.push(log);
      else logsByKey.set(key, [log]);
    });
    const matchDoses = mapItems(doses, (dose) => {
      if (duplicates.has(dose) || isApplicable?.(dose) === false) return;
      const storedLog = logsByKey.get(getKey(dose.log))?.pop();
      if (!storedLog) return;
      unmatchedLogs.delete(storedLog);
      duplicates.add(dose);
    });
    yield* scaleProgress(indexLogs, 0, 0.5);
    yield* scaleProgress(matchDoses, 0.5, 1);
  }

  for (const [index, rule] of MATCH_RULES.entries()) {
    if (unmatchedLogs.size === 0) break;
    yield* scaleProgress(
      applyRule(rule),
      index / MATCH_RULES.length,
      (index + 1) / MATCH_RULES.length,
    );
  }
  return duplicates;
}
