const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Adds `setProcessTimeZone`, because a test's `process.env` is a copy that Date does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone('UTC');
  }
};
