// The phone in these tests is in Rhode Island, wherever they run.
process.env.TZ = "America/New_York";

function underPreset(platform) {
  const [untransformed, ...others] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    rootDir: `${__dirname}/..`,
    roots: ["<rootDir>/tests/src"],
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    // The tide library is published only as an ES module.
    moduleNameMapper: {
      "^@neaps/tide-predictor$": "<rootDir>/node_modules/@neaps/tide-predictor/dist/index.js",
    },
    transformIgnorePatterns: [untransformed.replace("(?!(", "(?!(@neaps|"), ...others],
  };
}

module.exports = {
  projects: [underPreset("ios"), underPreset("android")],
  maxWorkers: Math.min(require("node:os").availableParallelism(), 6),
  testTimeout: 120_000,
};
