const { createProjects } = require("./test/jest-projects");

module.exports = {
  projects: createProjects({
    testMatch: ["<rootDir>/src/**/__tests__/*.test.js"],
    setupFile: "<rootDir>/test/setup-fake-server.js"
  }),
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000
};
