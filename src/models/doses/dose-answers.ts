import { createDueKey, type DueDose } from '../protocol/due-doses';
import type { DoseLog } from './dose-log';
import type { DoseSkip } from './dose-skip';

/** The logs and skips of some period. */
export type DoseHistory = { logs: readonly DoseLog[]; skips: readonly DoseSkip[] };

/** Logs and skips by the `DueDose.key` that they answer. */
export type DoseAnswers = { logs: Map<string, DoseLog>; skips: Map<string, DoseSkip> };

/** Returns the `DueDose.key` that a log or skip answers, or `null` for an extra dose. */
export function getAnsweredKey({ seriesId, dueDate }: DoseLog | DoseSkip): string | null {
  return seriesId !== null && dueDate !== null ? createDueKey(seriesId, dueDate) : null;
}

function indexByAnsweredKey<Answer extends DoseLog | DoseSkip>(
  answers: readonly Answer[],
): Map<string, Answer> {
  const answersByKey = new Map<string, Answer>();
  for (const answer of answers) {
    const key = getAnsweredKey(answer);
    if (key !== null && !answersByKey.has(key)) answersByKey.set(key, answer);
  }
  return answersByKey;
}

export function indexAnswers({ logs, skips }: DoseHistory): DoseAnswers {
  return { logs: indexByAnsweredKey(logs), skips: indexByAnsweredKey(skips) };
}

export function isAnswered(answers: DoseAnswers, dose: DueDose): boolean {
  return answers.logs.has(dose.key) || answers.skips.has(dose.key);
}

/** Returns the log fields that link it to `dose`, or that mark it as extra for `null`. */
export function createDueLink(
  dose: DueDose | null,
): Pick<DoseLog, 'scheduleId' | 'seriesId' | 'dueDate'> {
  return {
    scheduleId: dose?.schedule.id ?? null,
    seriesId: dose?.schedule.seriesId ?? null,
    dueDate: dose?.dueDate ?? null,
  };
}
