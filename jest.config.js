const babel = [
  "babel-jest",
  {
    presets: [require.resolve("expo/internal/babel-preset")],
    caller: { name: "metro", bundler: "metro", platform: "android" },
  },
];

module.exports = {
  preset: "jest-expo/android",
  roots: ["<rootDir>/tests/native"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 300_000,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/native/libraries.ts"],
  transform: {
    "\\.[jt]sx?$": babel,
    "\\.mjs$": babel,
  },
  // Too many of the app's libraries ship only as ES modules to list them.
  transformIgnorePatterns: [
    "/node_modules/(@babel|react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
  ],
};
