import { expect, type Page } from '@playwright/test';

/** react-native-web's `Dimensions` reports this constant. */
const FIXED_FONT_SCALE = /fontScale:1\b/g;

type TextProps = { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
type Fiber = { type: unknown; memoizedProps: TextProps | null; return: Fiber | null };

/** Runs in the page. Makes the size of every text depend on the CSS property `--font-scale`. */
function observeTexts() {
  const TEXT_SELECTOR = ':is([dir="auto"], span, input, textarea):not([data-scaled])';
  const styleSheet = new CSSStyleSheet();
  // The first rule gives text the flex defaults that it has on a phone.
  styleSheet.replaceSync(`:where([data-scaled]) { flex-shrink: 0; min-width: 0; max-width: 100%; }
  [data-scaled] {
    --scale: min(var(--font-scale, 1), var(--max-scale));
    font-size: calc(var(--font-size) * var(--scale)) !important;
  }
  [data-scaled="with-line-height"] {
    line-height: calc(var(--line-height) * var(--scale)) !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);

  /** The props do not reach the DOM, so they are read from the components that render `element`. */
  function readMaxScale(element: HTMLElement) {
    const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber$'),
    )?.[1];
    for (let fiber = hostFiber?.return; fiber && fiber.type !== 'div'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  new MutationObserver(() => {
    const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      element.style.setProperty('--font-size', fontSize);
      element.style.setProperty('--line-height', lineHeight);
      element.style.setProperty('--max-scale', String(readMaxScale(element)));
      element.dataset.scaled = lineHeight === 'normal' ? '' : 'with-line-height';
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates the phone's text size setting, which browsers lack. Call it before opening the app. */
export async function installFontScale(page: Page) {
  await page.addInitScript(observeTexts);
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    const body = source.replace(FIXED_FONT_SCALE, 'fontScale:window.fontScale??1');
    expect(body.length, `the bundle matches ${FIXED_FONT_SCALE}`).toBeGreaterThan(source.length);
    await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body });
  });
}

export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(async (fontScale) => {
    Object.assign(window, { fontScale });
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
    visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, fontScale);
}
