/*
 * On a phone, a hidden screen keeps its layout but is neither drawn nor focusable. In a browser, the
 * router would draw hidden tabs under the visible one, and discard the layout of covered screens.
 */
[aria-hidden='true']:has(main) {
  display: flex !important;
  content-visibility: hidden;
}
