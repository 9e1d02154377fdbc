const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];

const DEV_IMPORTS = {
  regex: "(^|/)dev/|^@layerworth/(dev|preview)|^@test/|^@layerworth/core/test/",
  message: "Shipped code cannot import from dev/ or from test support.",
};
const UI_IMPORTS = {
  regex: "^(react|react-dom|react-native.*|expo.*|node:.*|@/.*)$",
  message: "core has no React, no Expo and no I/O of its own.",
};

function forbidLayers(...layers) {
  return {
    regex: `^@/(${layers.join("|")})/`,
    message: "Imports point one way: screens, components and hooks, store and services, core.",
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const HERMES_MESSAGE = "Hermes, the phone's JavaScript engine, lacks this feature.";
const hermesRules = {
  "no-restricted-properties": [
    "error",
    ...["toSorted", "groupBy", "formatToParts", "formatRange", "throwIfAborted"].map(
      (property) => ({
        property,
        message: HERMES_MESSAGE,
      }),
    ),
    ...[
      "PluralRules",
      "RelativeTimeFormat",
      "ListFormat",
      "DisplayNames",
      "Segmenter",
      "Locale",
      "supportedValuesOf",
    ].map((property) => ({ object: "Intl", property, message: HERMES_MESSAGE })),
    ...["toLocaleString", "toLocaleDateString", "toLocaleTimeString"].map((property) => ({
      property,
      message: "Hermes creates a native Intl object on each call. Use the Formatter.",
    })),
    { property: "localeCompare", message: "Hermes creates a native collator on each call." },
    { object: "Symbol", property: "species", message: HERMES_MESSAGE },
  ],
  "no-restricted-globals": [
    "error",
    ...[
      "WebAssembly",
      "SharedArrayBuffer",
      "Atomics",
      "crypto",
      "Worker",
      "Buffer",
      "document",
      "DOMParser",
      "localStorage",
    ].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector: "Property[key.name=/^(signDisplay|notation|roundingMode)$/]",
      message: HERMES_MESSAGE,
    },
    { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE },
    {
      selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']",
      message: "The phone's TextDecoder supports UTF-8 only.",
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "output/", "server/", "core/src/api/schema.ts"]),
  expoConfig,
  {
    // TypeScript and the test runners resolve imports; these rules would repeat that work slowly.
    rules: {
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  // Playwright's fixture callback is named `use`, which the hook rules mistake for a hook.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  { files: ["core/src/**", "mobile/src/**"], ignores: TEST_FILES, rules: hermesRules },
  restrictImports(["dashboard/src/**", "mobile/**/*.{ts,tsx}"]),
  restrictImports(["core/src/**"], UI_IMPORTS),
  restrictImports(["mobile/src/{components,hooks}/**"], forbidLayers("screens")),
  restrictImports(
    ["mobile/src/{store,services}/**"],
    forbidLayers("screens", "components", "hooks", "navigation"),
  ),
]);
