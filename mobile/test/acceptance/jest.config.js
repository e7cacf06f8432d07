const unitConfig = require("../../jest.config");
const { createProject } = require("../jest-projects");

module.exports = {
  ...unitConfig,
  projects: ["ios", "android"].map((platform) =>
    createProject(platform, {
      testMatch: ["<rootDir>/test/acceptance/*.test.js"],
      setupFile: "<rootDir>/test/acceptance/setup.js"
    })
  ),
  globalSetup: "./start-server.js",
  globalTeardown: "./stop-server.js",
  // The tests share one server.
  maxWorkers: 1
};
