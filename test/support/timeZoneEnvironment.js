const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Lets a test file change the time zone. A test sees only a copy of `process.env`, whereas this
 * module runs outside the sandbox. Select it with a `@jest-environment` docblock.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    // The worker process goes on to run other test files.
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
