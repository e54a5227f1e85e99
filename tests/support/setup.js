import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

// The test renderer has no native views, and the bottom sheet warns when its scroll view has no handle.
jest.spyOn(require("react-native"), "findNodeHandle", "get").mockReturnValue(() => 1);

// Hermes lacks this API, so the tests must pass without it.
delete Intl.PluralRules;

configure({ asyncUtilTimeout: 10_000 });
