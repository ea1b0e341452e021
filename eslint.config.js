const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const BASE = ["position", "theme", "ui", "storage", "api", "time"];
const FEATURES = [
  "addLocation",
  "alerts",
  "help",
  "home",
  "locations",
  "map",
  "navigate",
  "photo",
  "pins",
  "radar",
  "settings",
  "tides",
  "weather",
  "welcome",
];

const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);
const except = (folders, name) => folders.filter((folder) => folder !== name);

/** Each zone reads: nothing in `target` may import from `from`. */
const IMPORT_ZONES = [
  { target: ["./src", "./core", "./server", "./index.ts"], from: ["./dev", "./tests", "./bench"] },
  { target: "./core", from: ["./src", "./server"] },
  { target: "./server", from: "./src" },
  { target: "./src", from: "./server" },
  { target: inSrc([...BASE, ...FEATURES, "app", "shell", "services.ts"]), from: "./src/device" },
  { target: inSrc([...BASE, ...FEATURES, "device"]), from: inSrc(["app", "shell"]) },
  { target: inSrc([...BASE, "services.ts"]), from: inSrc(FEATURES) },
  { target: inSrc([...except(FEATURES, "home"), "shell"]), from: "./src/home" },
];

const MISSING_ON_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { property: "throwIfAborted" },
].map((api) => ({ ...api, message: "The phone's JavaScript engine does not have it." }));

module.exports = defineConfig([
  expo,
  { ignores: ["**/dist", "**/.expo", "ios", "android", "test-results"] },
  { files: ["**/*.config.{js,cjs}"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["tests/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
    },
  },
  {
    files: ["src/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_ON_HERMES,
        { object: "process", property: "env", message: "Use src/device/buildSettings.ts." },
      ],
    },
  },
  {
    files: ["core/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_ON_HERMES,
        { object: "Date", property: "now", message: "Time is a parameter in core." },
      ],
      "no-restricted-imports": ["error", { patterns: ["node:*", "react*", "expo*"] }],
    },
  },
]);
