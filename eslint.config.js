const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/*.d.ts", "server/.venv", "mobile/{android,ios}"]),
  expoConfig,
  prettierConfig,
  {
    files: ["mobile/**"],
    settings: { "import/resolver": { typescript: { project: "mobile/jsconfig.json" } } }
  },
  {
    files: ["**/*.config.js", "e2e/**", "scripts/**", "mobile/test/**"],
    languageOptions: { globals: globals.node }
  },
  {
    files: ["mobile/**/__tests__/**", "mobile/test/**"],
    languageOptions: { globals: globals.jest }
  }
]);
