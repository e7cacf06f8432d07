const path = require("node:path");

const SCRIPT_PATTERN = "\\.[jt]sx?$";
const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "sonner-native"
];

/** @param {"ios" | "android"} platform */
function createProject(platform, { testMatch, setupFile }) {
  const [, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPT_PATTERN];
  return {
    // Projects with the same id share a transform cache.
    id: `trato-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.dirname(__dirname),
    resolver: "react-native-worklets/jest/resolver.js",
    testEnvironment: "<rootDir>/test/environment.js",
    testMatch,
    // Passing a fake immediate to the real clearImmediate, as StatusBar would after a switch back
    // to real timers, stalls Node's immediate queue.
    fakeTimers: { doNotFake: ["setImmediate", "clearImmediate", "nextTick", "queueMicrotask"] },
    setupFilesAfterEnv: ["<rootDir>/test/native-mocks.js", "<rootDir>/test/setup.js", setupFile],
    transform: { [SCRIPT_PATTERN]: ["<rootDir>/test/babel-transformer.js", babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/"
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
      "^lucide-react-native/icons/(.*)$": path.join(
        path.dirname(require.resolve("lucide-react-native")),
        "icons/$1.js"
      ),
      // The Node builds: the React Native builds of these packages cannot open a connection here.
      "^axios$": require.resolve("axios"),
      "^ws$": require.resolve("ws")
    }
  };
}

module.exports = { createProject };
