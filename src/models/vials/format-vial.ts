import { formatQuantity, type DoseUnit } from '../amounts/dose-unit';
import type { Route } from '../protocol/compound';
import { capitalizeText, formatCount, joinDetails } from '../text';
import { formatDay } from '../time/format-date';
import type { LocalDate } from '../time/local-date';
import { formatConcentration } from './dose-volume';
import { getVialNoun, type Vial } from './vial';
import type { VialForecast } from './vial-forecast';

/** The vial's label, or else "Vial opened Mar 2". */
export function formatVialName(vial: Vial, route: Route, today: LocalDate): string {
  return (
    vial.label ?? `${capitalizeText(getVialNoun(route))} opened ${formatDay(vial.openedAt, today)}`
  );
}

/** "9.75 mg left · 5 mg/mL" */
export function formatVialContents(
  { remainingAmount, concentrationPerMl }: Vial,
  doseUnit: DoseUnit,
): string {
  return joinDetails(
    `${formatQuantity(remainingAmount, doseUnit)} left`,
    concentrationPerMl !== null && formatConcentration(concentrationPerMl, doseUnit),
  );
}

/** "39 doses left · Last full dose Feb 15" */
export function formatForecast(
  { doseCount, lastDoseDate, coversAllDoses }: VialForecast,
  today: LocalDate,
): string {
  if (lastDoseDate === null) return 'Less than the next dose';
  if (coversAllDoses) return 'Enough for every scheduled dose';
  return `${formatCount(doseCount, 'dose')} left · Last full dose ${formatDay(lastDoseDate, today)}`;
}
