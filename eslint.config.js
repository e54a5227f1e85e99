const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const importSort = require("eslint-plugin-simple-import-sort");
const globals = require("globals");

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server", "src/api/generated"]),
  expoConfig,
  {
    plugins: { "simple-import-sort": importSort },
    rules: { "simple-import-sort/imports": "error", "no-nested-ternary": "error" },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // React Navigation reads the app's routes from an interface that only extends them.
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
    },
  },
  {
    files: ["index.ts", "src/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-imports": ["error", { patterns: ["**/dev/**"] }],
    },
  },
  { files: ["**/*.js", "**/*.mjs"], languageOptions: { globals: globals.node } },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
]);
