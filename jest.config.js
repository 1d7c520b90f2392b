// A zone that no seeded site uses, so that a time shown in the phone's zone fails its test.
process.env.TZ = "America/New_York";
// Expo's own fetch needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@reduxjs/toolkit",
  "expo",
  "immer",
  "react-native",
  "react-redux",
  "standard-navigation",
  "uuid",
  "yaml",
];

function defineProject(displayName, preset, extension) {
  return {
    displayName,
    preset,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: [`**/*.test.${extension}`],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpJest.js"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    defineProject("logic", "jest-expo/android", "js"),
    defineProject("ios", "jest-expo/ios", "jsx"),
    defineProject("android", "jest-expo/android", "jsx"),
  ],
};
