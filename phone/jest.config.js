export default {
  preset: "jest-expo",
  // Without it Reanimated is silently empty.
  resolver: "react-native-worklets/jest/resolver",
  testEnvironment: "<rootDir>/test/support/environment.cjs",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  testMatch: ["<rootDir>/**/*.test.js"],
  testTimeout: 60_000,
};
