const { readdirSync } = require("node:fs");
const path = require("node:path");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

// The directories of mobile/src, from the highest layer to the lowest. Imports only go down.
const APP_LAYERS = [
  ["navigation"],
  ["screens"],
  ["components", "location", "notifications", "outbox", "realtime"],
  ["api"],
  ["state"],
  ["design", "i18n"]
].map((layer) => layer.map((directory) => `mobile/src/${directory}`));

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: "A layer must not import from a higher layer."
  })),
  {
    target: ["mobile/app", ...APP_LAYERS.flat()],
    from: "mobile/src/device",
    message: "Only mobile/index.js imports device adapters. Call useAdapters()."
  },
  {
    target: ["mobile/app", "mobile/src", "mobile/index.js"],
    from: ["mobile/dev", "mobile/test"],
    message: "Product code must not import dev or test code."
  },
  ...readdirSync(path.join(__dirname, "mobile/src/screens")).map((screenName) => ({
    target: `mobile/src/screens/${screenName}`,
    from: "mobile/src/screens",
    except: [screenName],
    message: "Screens must not import each other. Move the shared part to components."
  }))
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/*.d.ts", "server/.venv", "mobile/{android,ios}"]),
  expoConfig,
  prettierConfig,
  { rules: { "import/named": "error" } },
  {
    files: ["mobile/**"],
    settings: {
      "import/resolver": { typescript: { project: path.join(__dirname, "mobile/jsconfig.json") } }
    }
  },
  {
    files: ["staff/**"],
    settings: {
      "import/resolver": { typescript: { project: path.join(__dirname, "staff/jsconfig.json") } }
    }
  },
  {
    files: ["mobile/index.js", "mobile/{app,src}/**/*.js"],
    ignores: ["**/__tests__/**"],
    rules: { "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }] }
  },
  {
    files: ["**/*.config.js", "e2e/**", "scripts/**", "mobile/{plugins,test}/**"],
    languageOptions: { globals: globals.node }
  },
  {
    files: ["mobile/**/__tests__/**", "mobile/test/**"],
    languageOptions: { globals: globals.jest }
  }
]);
