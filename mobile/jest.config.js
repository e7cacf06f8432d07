const { createProject } = require("./test/jest-projects");

const setupFile = "<rootDir>/test/setup-fake-server.js";

// The tests of the device adapters, the navigators and every module that reads `Platform`.
const PLATFORM_TESTS = [
  "<rootDir>/src/{device,location,navigation,notifications}/__tests__/*.test.js",
  "<rootDir>/src/components/*/__tests__/{interrupted-pick,permission-banners}.test.js",
  "<rootDir>/src/screens/provider-job/__tests__/provider-job-screen.test.js"
];

module.exports = {
  projects: [
    createProject("ios", { testMatch: ["<rootDir>/src/**/__tests__/*.test.js"], setupFile }),
    createProject("android", { testMatch: PLATFORM_TESTS, setupFile })
  ],
  // With --expose-gc, this frees each file's modules. Otherwise the process grows past 2 GB.
  logHeapUsage: true,
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000
};
