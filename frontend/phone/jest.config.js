const ESM_PACKAGES = ["nativewind", "@noble", "@material"];
const SCRIPTS = "\\.[jt]sx?$";

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...options } = preset;
  return {
    ...options,
    // The id names the folder of compiled modules, which the two projects share.
    id: "phone",
    transform: {
      ...preset.transform,
      [SCRIPTS]: [require.resolve("@expense/common/build/jest-transformer"), preset.transform[SCRIPTS][1]],
    },
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    testEnvironment: "<rootDir>/test/support/environment.mjs",
    setupFilesAfterEnv: ["<rootDir>/test/support/set-up.ts"],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^lucide-react-native/icons/(.*)$": "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      "\\.css$": "<rootDir>/test/support/no-styles.js",
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
    ),
  };
}

// Every test runs twice, with each platform's files and `Platform.OS`.
module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000, maxWorkers: 1 };
