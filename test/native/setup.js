require("@testing-library/react-native/dont-cleanup-after-each");
require("react-native-gesture-handler/jestSetup");

// jest-expo imitates Expo Go, with no app manifest and no intent launcher.
Object.assign(globalThis.expo.modules, {
  ExpoGo: false,
  ExponentConstants: {
    executionEnvironment: "bare",
    manifest: require("@/app.json").expo,
  },
  ExpoIntentLauncher: { startActivity: async () => ({ resultCode: 0 }) },
});

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// FlashList's own jestSetup mocks this module too, but also refers to a missing export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

// Only Metro implements `require.context`.
jest.mock("@/components/root/routes", () => {
  const { requireContext } = require("expo-router/internal/testing");
  return { routeContext: requireContext(`${__dirname}/../../app`) };
});
