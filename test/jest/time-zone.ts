/** Defined by `node-environment.js`. Returns the previous time zone. */
declare function setProcessTimeZone(timeZone: string): string;

/** Runs the tests of the enclosing `describe` block with `timeZone` as the local time zone. */
export function setSuiteTimeZone(timeZone: string) {
  let previousTimeZone: string;
  beforeAll(() => {
    previousTimeZone = setProcessTimeZone(timeZone);
  });
  afterAll(() => {
    setProcessTimeZone(previousTimeZone);
  });
}
