/** @timezone Asia/Kolkata */
import { setSuiteTimeZone } from '../jest/time-zone';

const getJanuaryOffset = () => new Date(2027, 0, 15).getTimezoneOffset();

describe.each([
  ['America/New_York', 300],
  ['Pacific/Auckland', -780],
])('setSuiteTimeZone(%s)', (timeZone, expectedOffset) => {
  setSuiteTimeZone(timeZone);

  it('sets the local time zone', () => {
    expect(getJanuaryOffset()).toBe(expectedOffset);
  });
});

it('uses the time zone of the docblock pragma outside those suites', () => {
  expect(getJanuaryOffset()).toBe(-330);
});
