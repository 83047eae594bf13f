import fc from "fast-check";

// expo-router's testing library loads this path, whose own implementation fails under Jest.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

fc.configureGlobal({ seed: 20270109, numRuns: 200 });
