const { createProjects } = require("../jest-projects");

module.exports = {
  projects: createProjects({
    testMatch: ["<rootDir>/test/acceptance/*.test.js"],
    setupFile: "<rootDir>/test/acceptance/setup.js"
  }),
  globalSetup: "./start-server.js",
  globalTeardown: "./stop-server.js",
  testTimeout: 120_000
};
