/** Core and the server run as ES modules, as they do in production. */
module.exports = {
  rootDir: "..",
  roots: ["<rootDir>/tests/core", "<rootDir>/tests/server"],
  extensionsToTreatAsEsm: [".ts"],
  transform: {
    "\\.ts$": [
      "babel-jest",
      { configFile: false, presets: [["@babel/preset-typescript", { allowDeclareFields: true }]] },
    ],
  },
  maxWorkers: Math.min(require("node:os").availableParallelism(), 4),
  testTimeout: 60_000,
};
