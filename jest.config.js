const { transform } = require("jest-expo/jest-preset");

// These packages publish source that Node cannot run as it is.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@gorhom",
  "@legendapp",
  "lucide-react-native",
  "nativewind",
  "standard-navigation",
];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/tests"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
  moduleNameMapper: {
    // The entries that Metro uses. Worklets cannot be compiled from the CommonJS builds.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts",
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    "\\.css$": "<rootDir>/tests/support/empty-module.js",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  testTimeout: 60_000,
};
