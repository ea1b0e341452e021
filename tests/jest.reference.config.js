module.exports = {
  ...require("./jest.node.config"),
  roots: ["<rootDir>/tests/reference"],
  testTimeout: 180_000,
};
