const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const INITIAL_TIME_ZONE = process.env.TZ;

/** Node applies a new zone only on a write to the real `process.env`, which tests cannot reach. */
function setProcessTimeZone(timeZone = INITIAL_TIME_ZONE) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setProcessTimeZone();
  }
};
