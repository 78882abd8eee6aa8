const { testEnvironment } = require('@react-native/jest-preset');

/** A test gets a copy of `process.env`, so only its environment can change the time zone. */
module.exports = class NewYorkEnvironment extends require(testEnvironment) {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    process.env.TZ = 'America/New_York';
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
