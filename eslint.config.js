const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// A directory of src/ imports only from its own layer and the layers after it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["runtime"],
  ["offline", "realtime", "store"],
  ["services"],
  ["lib"],
  ["domain"],
];
const VIEW_DIRECTORIES = ["navigation", "screens", "components"];

const DEV_RESTRICTION = { group: ["**/dev/**"], message: "Production code cannot import dev/." };

function restrictImports(directory, higherDirectories) {
  const patterns = [
    DEV_RESTRICTION,
    { group: ["../*"], message: "Import another directory through the @/ alias." },
    { group: ["@/device", "@/device/*"], message: "Adapters come from the entry point." },
    ...higherDirectories.map((name) => ({
      group: [`@/${name}/*`],
      message: `${directory}/ cannot import the higher layer ${name}/.`,
    })),
  ];
  if (VIEW_DIRECTORIES.includes(directory)) {
    patterns.push({
      group: ["@/services/*", "@/store/*", "axios", "react-redux"],
      message: "Views read and write through hooks.",
    });
  }
  return {
    files: [`src/${directory}/**`],
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const HERMES_GAPS = [
  { property: "toSorted" },
  { property: "formatToParts" },
  ...["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
];

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "dev/.data", "src/types", "playwright-report"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
    rules: { eqeqeq: "error", "no-shadow": "error", "prefer-const": "error" },
  },
  {
    files: ["index.js", "src/**/*.{js,jsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [DEV_RESTRICTION] }],
      "no-restricted-properties": [
        "error",
        ...HERMES_GAPS.map((gap) => ({ ...gap, message: "Hermes does not fully implement it." })),
      ],
    },
  },
  LAYERS.flatMap((layer, index) =>
    layer.map((directory) => restrictImports(directory, LAYERS.slice(0, index).flat())),
  ),
  {
    files: ["**/*.test.{js,jsx}", "dev/testing/**", "dev/fakes/**"],
    languageOptions: {
      globals: Object.fromEntries(
        [
          "afterAll",
          "afterEach",
          "beforeAll",
          "beforeEach",
          "describe",
          "expect",
          "it",
          "jest",
        ].map((name) => [name, "readonly"]),
      ),
    },
  },
  {
    files: ["**/*.config.js", "**/*.test.{js,jsx}", "dev/{scripts,testing}/**", "e2e/**"],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
  },
]);
