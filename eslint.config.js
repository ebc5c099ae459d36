const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A layer may import only the layers after it.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "services",
  "database",
  "utils",
  "constants",
  "model",
];
// The entry point and the tooling, which no layer or adapter may import.
const TOP_LEVEL_PATHS = ["index.ts", "dev", "test", "scripts"];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [
      ...LAYERS.slice(0, index),
      "adapters",
      "modules",
      ...TOP_LEVEL_PATHS,
    ],
  })),
  { target: ["app", "components"], from: ["services", "database"] },
  { target: "hooks", from: "database" },
  {
    target: "adapters",
    from: [...LAYERS.slice(0, LAYERS.indexOf("utils")), ...TOP_LEVEL_PATHS],
  },
  { target: "modules", from: [...LAYERS, "adapters", ...TOP_LEVEL_PATHS] },
  { target: ["index.ts", "scripts"], from: ["dev", "test"] },
];

const hermesRestrictions = [
  {
    selector:
      "MemberExpression[property.name=/^(toSorted|groupBy|fromAsync)$/]",
    message: "Hermes does not implement this method.",
  },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]",
    message: "Hermes does not implement this member of Intl.",
  },
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/], MemberExpression[object.name='Iterator']",
    message: "Hermes has no iterator helpers. Spread the iterator first.",
  },
  {
    selector:
      "MemberExpression[property.name='tz'], ImportDeclaration[source.value='dayjs/plugin/timezone']",
    message:
      "The dayjs timezone plugin is wrong on Hermes. Use utils/time/time-zone.util.ts.",
  },
  {
    selector:
      "CallExpression[callee.name='dayjs'], CallExpression[callee.property.name=/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|to(Locale)?(Date|Time)String|local)$/], NewExpression[callee.name='Date'][arguments.length>1]",
    message:
      "Hermes caches the local zone. Pass the zone to utils/time/time-zone.util.ts.",
  },
];

module.exports = defineConfig([
  expoConfig,
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "test-results/"] },
  {
    rules: { "import/no-restricted-paths": ["error", { zones: importZones }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: [`{${LAYERS},adapters,modules,dev}/**/*.{ts,tsx}`, "index.ts"],
    rules: { "no-restricted-syntax": ["error", ...hermesRestrictions] },
  },
  {
    files: ["{services,database,utils,model}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo)($|[-/])|^@tanstack/react-|^zustand$",
              message:
                "This layer also runs in the background task and in Node.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
]);
