import { expect, type Page } from '@playwright/test';

import { makeSnapshot } from '../../support/builders';
import { fillCode, requestCode } from '../support/account';
import { findTopLayer } from '../support/controls';
import { chooseFile, makeFile } from '../support/files';
import { LONG_NAME_SNAPSHOT } from './long-name-snapshot';

type Action = (page: Page) => Promise<unknown>;

/** A sheet, dialog or other state, reached by `actions` from the state before it. */
export type ScreenState = { actions: Action[]; expectedText: string | RegExp };

export type ScreenCase = {
  route: string;
  expectedText: string | RegExp;
  /** Defaults to `LONG_NAME_SNAPSHOT`. `null` is a fresh install. */
  snapshot?: unknown;
  states?: Record<string, ScreenState>;
};

function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
): Action {
  return async (page) => {
    // The top layer is resolved on each attempt, because an overlay may be opening or closing.
    const findControls = async () =>
      (await findTopLayer(page)).getByRole(role, { name, exact: true });
    await expect
      .poll(async () => (await findControls()).count(), `${role} ${name} exists`)
      .toBeGreaterThan(0);
    await (await findControls()).first().click();
  };
}

function fillField(name: string, text: string): Action {
  return (page) => page.getByRole('textbox', { name, exact: true }).first().fill(text);
}

function pickFile(buttonName: string, fileName: string, content: string): Action {
  return (page) => chooseFile(page, buttonName, makeFile(fileName, content));
}

async function closeSheet(page: Page) {
  await pressControl('Close')(page);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

function defineState(expectedText: string | RegExp, ...actions: Action[]): ScreenState {
  return { expectedText, actions };
}

const cancelDialog = pressControl('Cancel');
const AMBIGUOUS_CSV =
  'Day,Substance,Amount (mcg)\n1/4/2027,Night blend,300\n1/5/2027,Night blend,x';
const UNKNOWN_COLUMN_CSV = 'Kiedy,Substance,Amount (mg)\n2027-01-04,Night blend,1';

/** Every route, with the sheets and dialogs that it opens. */
export const SCREENS: ScreenCase[] = [
  {
    route: '/welcome',
    expectedText: 'I understand and accept',
    snapshot: null,
    states: { 'units step': defineState('Imperial', pressControl('I understand and accept')) },
  },
  {
    route: '/',
    expectedText: 'Nothing here yet',
    snapshot: makeSnapshot(),
    states: {
      'data source dialog': defineState('Bring your data in', pressControl('Restore or import')),
    },
  },
  {
    route: '/today',
    expectedText: 'Record another dose',
    states: {
      'mood options': defineState('Good', pressControl('Rate mood')),
      'compound sheet': defineState('Which compound?', pressControl('Record another dose')),
      'log all sheet': defineState('Log 2 doses', closeSheet, pressControl(/^Log all/)),
      'overdraw dialog': defineState('Log anyway', pressControl('Log 2 doses')),
      'dose sheet': defineState('Amount', cancelDialog, closeSheet, pressControl(/^Alpha/)),
      'discard dialog': defineState(
        'Keep editing',
        fillField('Note', 'Draft'),
        pressControl('Close'),
      ),
      toast: defineState('Undo', pressControl('Keep editing'), pressControl('Log')),
      'vial choice': defineState(/^Spare/, pressControl(/^Alpha/), pressControl(/^Vial:/)),
      'site choice': defineState(
        'No site',
        pressControl(/^Spare/, 'radio'),
        pressControl(/^Site:/),
      ),
    },
  },
  { route: '/day/2027-01-06', expectedText: 'Missed' },
  { route: '/calendar', expectedText: 'January 2027' },
  {
    route: '/day/2027-01-05',
    expectedText: 'Weight',
    states: {
      'trend sheet': defineState('Average', pressControl(/^Weight.*show trend$/)),
      'weight sheet': defineState('Save', closeSheet, pressControl(/^(Edit|Change) weight/)),
      'water sheet': defineState('Save', closeSheet, pressControl(/^Edit water/)),
      'sleep sheet': defineState('Save', closeSheet, pressControl(/^(Edit|Change) sleep/)),
      'mood sheet': defineState('Save', closeSheet, pressControl(/^(Edit|Change) mood/)),
      'workout sheet': defineState('Save', closeSheet, pressControl(/^Edit workout/)),
      'side effect sheet': defineState('Save', closeSheet, pressControl(/^Edit side effect/)),
      'nutrition sheet': defineState('Save', closeSheet, pressControl(/^Edit nutrition/)),
      'logged dose sheet': defineState('Save', closeSheet, pressControl(/^Alpha/)),
    },
  },
  {
    route: '/levels',
    expectedText: 'Typical',
    states: {
      'method sheet': defineState('How this is estimated', pressControl('How this is estimated')),
    },
  },
  { route: '/sites', expectedText: 'Upper left abdomen' },
  { route: '/site/thigh-left', expectedText: 'Use in rotation' },
  { route: '/compounds', expectedText: /^Alpha/ },
  {
    route: '/compound/new?libraryId=adalimumab',
    expectedText: 'Unlink from library',
    states: {
      'schedule and vial fields': defineState(
        'On for',
        pressControl(/^Add schedule/),
        pressControl(/^Add vial/),
        pressControl('Set days', 'radio'),
        pressControl('In weeks', 'radio'),
      ),
      'field errors': defineState(/^Enter /, pressControl('Save')),
      'unit dialog': defineState(
        'Convert the amounts',
        fillField('Dose', '5'),
        pressControl('mcg', 'radio'),
      ),
      'discard dialog': defineState('Keep editing', cancelDialog, pressControl('Back')),
    },
  },
  {
    route: '/compound/compound-a',
    expectedText: 'History',
    states: {
      'vial dialog': defineState('Recount', pressControl(/^Options for (the|Batch)/)),
      'step dialog': defineState('Change step', cancelDialog, pressControl(/^Options for 0.5 mg/)),
      'end dialog': defineState('End this schedule?', cancelDialog, pressControl('End schedule')),
      'delete dialog': defineState(/^Delete Alpha/, cancelDialog, pressControl(/^Delete compound/)),
    },
  },
  {
    route: '/compound/compound-c',
    expectedText: 'Resume',
    states: { 'planned steps dialog': defineState('Keep the dates', pressControl('Resume')) },
  },
  { route: '/compound/compound-a/edit', expectedText: 'Half-life' },
  { route: '/compound/compound-a/history', expectedText: /0.25 mg/ },
  { route: '/compound/compound-a/vial', expectedText: 'Total amount' },
  { route: '/compound/compound-a/recount?vialId=vial-a', expectedText: 'Amount left' },
  { route: '/compound/compound-a/schedule?scheduleId=schedule-a', expectedText: 'Applies from' },
  {
    route: '/routines',
    expectedText: /^Morning/,
    states: { 'move sheet': defineState(/^Training/, pressControl(/^Move Alpha/)) },
  },
  {
    route: '/routines/edit?id=routine-b',
    expectedText: 'Weekends',
    states: { 'delete dialog': defineState(/^Delete Training/, pressControl('Delete routine')) },
  },
  { route: '/stacks', expectedText: /^Stack with/ },
  {
    route: '/stacks/edit?id=stack-a',
    expectedText: 'Delete stack',
    states: { 'delete dialog': defineState(/^Delete Stack/, pressControl('Delete stack')) },
  },
  { route: '/library', expectedText: 'Adalimumab' },
  { route: '/library/adalimumab', expectedText: 'Add to my compounds' },
  { route: '/goals', expectedText: 'Best' },
  { route: '/goals/new', expectedText: 'Weekly target' },
  {
    route: '/goals/edit?id=goal-a',
    expectedText: 'Weekly target',
    states: { 'delete dialog': defineState('Delete this goal?', pressControl('Delete goal')) },
  },
  { route: '/settings?notifications=denied', expectedText: 'Theme' },
  { route: '/settings/today', expectedText: 'Streak' },
  {
    route: '/settings/reminders?notifications=android',
    expectedText: 'Hide compound names',
    states: {
      'exact alarm dialog': defineState(
        'Get reminders on time',
        pressControl(/^Reminder for Alpha/, 'switch'),
      ),
    },
  },
  {
    route: '/settings/data',
    expectedText: 'Export everything',
    states: {
      'delete dialog': defineState('Delete all data?', pressControl(/^Delete all data/)),
      'replace dialog': defineState(
        'Replace data',
        cancelDialog,
        pickFile('Restore from a file', 'backup.json', JSON.stringify(LONG_NAME_SNAPSHOT)),
      ),
      'undo dialog': defineState(
        'Undo the restore?',
        pressControl('Replace data'),
        pressControl('Undo restore'),
      ),
    },
  },
  {
    route: '/settings/data/import',
    expectedText: 'Choose a CSV file',
    states: {
      question: defineState(
        /^Month first/,
        pickFile('Choose a CSV file', 'log.csv', AMBIGUOUS_CSV),
      ),
      preview: defineState('Half-life', pressControl(/^Month first/, 'radio')),
      'column sheet': defineState(
        'Date',
        pickFile('Choose another file', 'log.csv', UNKNOWN_COLUMN_CSV),
        pressControl(/^Kiedy/),
      ),
    },
  },
  { route: '/settings/data/report', expectedText: 'Create PDF' },
  { route: '/settings/privacy', expectedText: /not end-to-end encrypted/ },
  { route: '/settings/about', expectedText: /^Version \d/ },
  { route: '/account', expectedText: 'Account' },
  { route: '/recovery', expectedText: 'Export what is readable' },
  { route: '/unknown', expectedText: 'Page not found' },
];

/** The states of `/account` that need a server whose account holds another phone's backup. */
export function defineAccountStates(readCode: () => string): Record<string, ScreenState> {
  return {
    'sign-in form': defineState('Send code'),
    'code form': defineState('Check your email', requestCode),
    'signed in': defineState(
      'Signed in as',
      (page) => fillCode(page, readCode()),
      pressControl('Sign in'),
    ),
    'conflict dialog': defineState('Which data do you want to keep?', pressControl('Back up now')),
    'sign-out dialog': defineState('Sign out?', cancelDialog, pressControl(/^Sign out/)),
    'delete dialog': defineState(
      'Delete your account?',
      cancelDialog,
      pressControl('Delete account'),
    ),
  };
}
