const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Cancels the timeouts that are pending when a test file ends. sonner-native starts one after its
 * last toast is dismissed and has no way to cancel it, which kept Jest's workers from exiting.
 */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  #pendingTimeouts = new Set();

  async setup() {
    await super.setup();
    this.global.setTimeout = (callback, delayMs, ...args) => {
      const timeout = setTimeout(() => {
        this.#pendingTimeouts.delete(timeout);
        callback(...args);
      }, delayMs);
      this.#pendingTimeouts.add(timeout);
      return timeout;
    };
  }

  async teardown() {
    this.#pendingTimeouts.forEach((timeout) => clearTimeout(timeout));
    await super.teardown();
  }
};
