import { quoteCell, RowError } from './row-error';
import type { ImportAnswers, ImportQuestion } from './types';

const OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No, leave such rows out' },
];

type ZoneNameChecker = {
  /** @throws RowError if the user says that `zoneName` is not the device's time zone. */
  checkZoneName: (zoneName: string) => void;
  /** The questions that `checkZoneName` has raised, by id. */
  questions: Map<string, ImportQuestion>;
};

/** A name gives no UTC offset: "CST" names several zones, and people write "EST" all year. */
export function createZoneNameChecker(answers: ImportAnswers): ZoneNameChecker {
  const questions = new Map<string, ImportQuestion>();

  function checkZoneName(zoneName: string): void {
    const id = `zone:${zoneName.toUpperCase()}`;
    const value = answers[id] ?? null;
    const label = `Is ${quoteCell(zoneName)} this phone’s time zone?`;
    questions.set(id, { id, label, options: OPTIONS, value });
    if (value === 'no') {
      throw new RowError(
        `Replace the time zone ${quoteCell(zoneName)} with a UTC offset like UTC-05:00.`,
      );
    }
  }

  return { checkZoneName, questions };
}
