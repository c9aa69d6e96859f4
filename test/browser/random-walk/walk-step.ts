import type { Page } from '@playwright/test';

import type { Random } from '../../../dev/samples/random';
import { CONTROL_SELECTOR, findTopLayer } from '../support/controls';

type Selection = { selector: string; fraction: number };
type Target = { name: string; inputKind: string | null; x: number; y: number };

const TARGET_TIMEOUT_MS = 20_000;
const VALID_NUMBERS = ['1', '2', '5', '10', '24', '0.25', '0,5'];
const EDGE_NUMBERS = ['', '0', '-1', '1,000', '1e9', '0.0000001', '9'.repeat(20), '1.2.3', 'abc'];

/** Keyed by the input's `inputMode`, or else its `type`. */
const INPUT_VALUES: Record<string, string[]> = {
  date: [
    '2027-01-07',
    '2027-01-06',
    '2027-01-20',
    '2026-12-31',
    '2028-02-29',
    '1900-01-01',
    '9999-12-31',
  ],
  time: ['00:00', '02:30', '08:00', '23:59'],
  decimal: [...VALID_NUMBERS, ...VALID_NUMBERS, ...EDGE_NUMBERS],
  numeric: [...VALID_NUMBERS, ...VALID_NUMBERS, ...EDGE_NUMBERS],
};
const TEXT_VALUES = [
  'Zinc',
  'vit d',
  'Evening',
  '',
  '  ',
  '<b>"&\'',
  '=1+1',
  '50%/?#',
  '錠剤 💧',
  'W'.repeat(61),
];

const EXIT_SELECTOR =
  '[aria-label="Back"], [aria-label="Close"], [aria-label="Discard"], [aria-label="Settings"], [role="tab"]';

/**
 * A step draws one of these and prefers the controls that match it. A uniform choice would rarely
 * complete a long form.
 */
const PREFERRED_SELECTORS = [
  ...Array<string>(4).fill('*'),
  ...Array<string>(4).fill('[aria-invalid="true"], input[value=""]:not([placeholder="Optional"])'),
  ...Array<string>(2).fill('[aria-label="Save"], [aria-label="Log"], [aria-label="Settings"]'),
];

/**
 * Runs in the page. Starting at `fraction` of the preferred controls, returns the first whose centre
 * is not covered once it is scrolled into view.
 */
function selectTarget(controls: HTMLElement[], { selector, fraction }: Selection): Target | null {
  const candidates = controls.filter(
    (control) =>
      control.checkVisibility() && !control.matches('[aria-disabled="true"], [readonly]'),
  );
  const preferredControls = candidates.filter((control) => control.matches(selector));
  const pool = preferredControls.length > 0 ? preferredControls : candidates;
  for (const control of [...pool.slice(Math.floor(fraction * pool.length)), ...candidates]) {
    control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (!control.contains(document.elementFromPoint(x, y))) continue;

    const isInput = control instanceof HTMLInputElement || control instanceof HTMLTextAreaElement;
    if (isInput) control.focus();
    const inputKind = isInput ? control.inputMode || control.type : null;
    return { name: control.ariaLabel ?? control.textContent ?? '', inputKind, x, y };
  }
  return null;
}

/** Retries, because no control is reachable during a transition. */
async function waitForTarget(page: Page, selection: Selection) {
  const deadline = Date.now() + TARGET_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const controls = (await findTopLayer(page)).locator(CONTROL_SELECTOR);
    const target = await controls.evaluateAll(selectTarget, selection);
    if (target) return target;
  }
  throw new Error(`${page.url()} had no reachable control for ${TARGET_TIMEOUT_MS} ms.`);
}

/** Taps or fills one random control. `shouldExit` prefers a control that leaves the route. */
export async function runRandomStep(page: Page, random: Random, shouldExit: boolean) {
  const target = await waitForTarget(page, {
    selector: shouldExit ? EXIT_SELECTOR : random.drawItem(PREFERRED_SELECTORS),
    fraction: random.drawInteger(0, 9999) / 10_000,
  });
  const { pathname } = new URL(page.url());
  if (target.inputKind === null) {
    await page.touchscreen.tap(target.x, target.y);
    return { isTap: true, description: `${pathname}: tap "${target.name}"` };
  }
  const text = random.drawItem(INPUT_VALUES[target.inputKind] ?? TEXT_VALUES);
  // `fill` would wait for an input whose sheet is closing. React ignores the `value` property's own setter.
  await page.evaluate((value) => {
    const input = document.activeElement;
    if (!input?.matches('input, textarea')) return;
    Reflect.set(Object.getPrototypeOf(input), 'value', value, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }, text);
  return { isTap: false, description: `${pathname}: fill "${target.name}" with "${text}"` };
}
