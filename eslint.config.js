const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// A folder may import only from the layers after its own.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks", "theme"],
  ["store"],
  ["services/sync"],
  ["services/csv", "services/report", "services/files"],
  ["services/database"],
  ["modules"],
  ["domain"],
  ["utils"],
];
const TOOLING = ["testing", "simulation", "bench", "browser-tests"];
const TESTS = ["**/*.test.*"];
const paths = (folders) => folders.map((folder) => `./${folder}`);

const zones = LAYERS.map((layer, index) => ({
  target: paths(layer),
  from: paths([...LAYERS.slice(0, index).flat(), "App.tsx", ...TOOLING]),
}));

const screensDoor = {
  target: paths(["navigation", "screens", "components"]),
  from: paths([
    "services/database",
    "services/csv",
    "services/report",
    "store/diary.ts",
    "hooks/diary/useDiaryQuery.ts",
    "hooks/diary/onDiary.ts",
  ]),
  message: "Screens reach stored data only through the named hooks and writes in hooks/diary/.",
};

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
].map((entry) => ({ ...entry, message: "Hermes, the phone's engine, lacks it." }));

const IMPORT_ORDER = {
  groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
  "newlines-between": "always",
  alphabetize: { order: "asc", caseInsensitive: true },
};

module.exports = defineConfig([
  { ignores: ["dist", ".cache", ".expo", "ios", "android", "test-results"] },
  expo,
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "import/no-duplicates": ["error", { "prefer-inline": true }],
      "import/order": ["error", IMPORT_ORDER],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["App.tsx", ...LAYERS.flat().map((folder) => `${folder}/**`)],
    ignores: TESTS,
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": ["error", { zones: [...zones, screensDoor] }],
    },
  },
  { files: ["utils/reportFault.ts"], rules: { "no-console": "off" } },
  {
    files: ["domain/**"],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "node:*"] }] },
  },
  {
    files: ["*.js", "scripts/**", "modules/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  { files: ["testing/jest/*.js"], languageOptions: { globals: { jest: "readonly" } } },
]);
