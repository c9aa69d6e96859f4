import { formatInlineDay } from '../doses/format-dose';
import { joinDetails } from '../text';
import type { LocalDate } from '../time/local-date';
import type { SiteShade } from './site-rotation';
import type { SiteStatus } from './site-status';

export const SHADE_LABELS: Record<SiteShade, string> = {
  dark: '0–2 days',
  medium: '3–6 days',
  light: '7+ days',
};

/** Above this, text gives the date and a marker reads "99+". */
const MAX_DAY_COUNT = 99;

/** "Last used yesterday", "Last used 12 days ago", "Last used Mar 2" or "Never used". */
export function formatLastUse({ lastUse }: SiteStatus, today: LocalDate): string {
  if (!lastUse) return 'Never used';
  const { date, dayCount } = lastUse;
  if (dayCount > 1 && dayCount <= MAX_DAY_COUNT) return `Last used ${dayCount} days ago`;
  return `Last used ${formatInlineDay(date, today)}`;
}

function formatRotationState({ isSuggested, isDisabled }: SiteStatus): string | null {
  if (isDisabled) return 'Switched off';
  return isSuggested ? 'Suggested' : null;
}

/** "Suggested · Never used" */
export function formatSiteDetails(site: SiteStatus, today: LocalDate): string {
  return joinDetails(formatRotationState(site), formatLastUse(site, today));
}

/** "Left thigh, Last used today, Shaded dark: 0–2 days" */
export function formatSiteAccessibleName(site: SiteStatus, today: LocalDate): string {
  const band = `Shaded ${site.shade}: ${SHADE_LABELS[site.shade]}`;
  return [site.label, formatRotationState(site), formatLastUse(site, today), band]
    .filter(Boolean)
    .join(', ');
}

/** The text on a site's marker, at most three characters. */
export function formatMarkerText({ lastUse, isDisabled }: SiteStatus): string {
  if (isDisabled) return 'Off';
  if (!lastUse) return '–';
  return lastUse.dayCount > MAX_DAY_COUNT ? `${MAX_DAY_COUNT}+` : `${lastUse.dayCount}d`;
}
