const { TestEnvironment } = require('jest-environment-node');

const hostTimeZone = process.env.TZ;

/**
 * Runs a test file in UTC, or in the zone named by a `@timezone Europe/Berlin` docblock pragma.
 * Tests receive a copy of `process.env`, so only the environment can set the real `TZ`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    process.env.TZ = context.docblockPragmas.timezone ?? 'UTC';
    this.global.setProcessTimeZone = (timeZone) => {
      const previousTimeZone = process.env.TZ;
      process.env.TZ = timeZone;
      return previousTimeZone;
    };
  }

  async teardown() {
    if (hostTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = hostTimeZone;
    await super.teardown();
  }
};
