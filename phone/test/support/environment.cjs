const PhoneEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

/** Hands Node's own fetch into the sandbox, where Expo replaces it with one that needs native code. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
