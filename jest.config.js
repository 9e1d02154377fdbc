const expoPreset = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = "lucide-react-native|sonner-native|color|react-error-boundary|saxen";

const mobileProject = {
  displayName: "mobile",
  preset: "jest-expo",
  roots: ["<rootDir>/mobile", "<rootDir>/dev"],
  testMatch: ["**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/mobile/test/mock-modules.js"],
  setupFilesAfterEnv: ["<rootDir>/mobile/test/setup.js"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/mobile/src/$1",
    "^@test/(.*)$": "<rootDir>/mobile/test/$1",
  },
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

const nodeProject = {
  displayName: "core",
  testEnvironment: "node",
  roots: ["<rootDir>/core", "<rootDir>/dashboard"],
  testMatch: ["**/*.test.ts"],
  setupFiles: ["<rootDir>/core/test/setup.ts"],
  transform: { "\\.[jt]s$": "@swc/jest" },
  transformIgnorePatterns: ["/node_modules/(?!saxen/)"],
};

module.exports = {
  projects: [nodeProject, mobileProject],
  testTimeout: 120_000,
  // Each screen suite leaves a copy of React Native in memory, so a worker is restarted as it grows.
  workerIdleMemoryLimit: "2GB",
};
