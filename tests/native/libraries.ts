// Each library's own mock where it has one. jest-expo supplies those of the Expo modules.

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
// Under Jest, MMKV keeps its values in memory and never calls this.
jest.mock("react-native-nitro-modules", () => ({}));

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polygon: "Polygon",
  Polyline: "Polyline",
  PROVIDER_GOOGLE: "google",
}));

// jest-expo lacks the channel manager that this library loads on Android.
jest.mock("expo-notifications", () => ({
  ...Object.fromEntries(
    [
      "setNotificationHandler",
      "setNotificationChannelAsync",
      "getPermissionsAsync",
      "scheduleNotificationAsync",
      "cancelScheduledNotificationAsync",
      "dismissNotificationAsync",
    ].map((name) => [name, jest.fn()]),
  ),
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
}));
