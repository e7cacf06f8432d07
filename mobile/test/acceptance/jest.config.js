const { createProjects } = require("../jest-projects");

module.exports = {
  projects: createProjects({
    testMatch: ["<rootDir>/test/acceptance/*.test.js"],
    setupFile: "<rootDir>/test/acceptance/setup.js"
  }),
  globalSetup: "./start-server.js",
  globalTeardown: "./stop-server.js",
  // Jest kills a worker that has not exited in 500 ms, and freeing these tests' heap takes longer.
  maxWorkers: 1,
  testTimeout: 120_000
};
