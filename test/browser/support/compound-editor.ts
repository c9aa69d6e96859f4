import { expect, type Locator, type Page } from '@playwright/test';

export interface ScheduleEntry {
  dose: string;
  time?: string;
  /** Full English names, such as "Monday". Without them the schedule is daily. */
  weekdays?: string[];
  cycle?: { on: string; off: string; unit: 'days' | 'weeks' };
}

export interface CompoundEntry {
  name: string;
  halfLifeHours?: string;
  /** The route's label, such as "Oral". Without it the compound is an injection. */
  route?: string;
  vialAmount?: string;
  schedules?: ScheduleEntry[];
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function chooseOption(scope: Page | Locator, groupName: string, optionName: string) {
  const group = scope.getByRole('radiogroup', { name: groupName, exact: true });
  return group.getByRole('radio', { name: optionName, exact: true }).click();
}

/** Presses Save and waits until the form has closed. */
export async function saveForm(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

async function fillSchedule(group: Locator, { dose, time, weekdays = [], cycle }: ScheduleEntry) {
  await getTextbox(group, 'Dose').fill(dose);
  if (time) await group.getByLabel('Time', { exact: true }).fill(time);
  if (weekdays.length > 0) await chooseOption(group, 'Frequency', 'Set days');
  for (const name of weekdays) await group.getByRole('checkbox', { name }).click();
  if (cycle) {
    await chooseOption(group, 'On and off cycle', `In ${cycle.unit}`);
    await getTextbox(group, 'On for').fill(cycle.on);
    await getTextbox(group, 'Off for').fill(cycle.off);
  }
}

/** Fills the open editor with a compound in mg, without saving. */
export async function fillCompoundEditor(
  page: Page,
  { name, halfLifeHours = '24', route, vialAmount, schedules = [] }: CompoundEntry,
) {
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Half-life').fill(halfLifeHours);
  if (route) await chooseOption(page, 'Route', route);
  for (const [index, schedule] of schedules.entries()) {
    await getButton(page, /^Add schedule/).click();
    await fillSchedule(page.getByRole('group', { name: `Schedule ${index + 1}` }), schedule);
  }
  if (vialAmount) {
    await getButton(page, /^Add vial/).click();
    await getTextbox(page, 'Total amount').fill(vialAmount);
  }
}

/** Adds a compound from a screen that has an "Add compound" button, and returns to that screen. */
export async function addCompound(page: Page, entry: CompoundEntry) {
  await getButton(page, 'Add compound').click();
  await fillCompoundEditor(page, entry);
  await saveForm(page);
}
