const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'America/Chicago';

// A test sees a copy of `process.env`, so only the environment can change the process time zone.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Starts each test in `DEFAULT_TIME_ZONE` and provides the global `setTimeZone`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') setTimeZone(DEFAULT_TIME_ZONE);
  }
};
