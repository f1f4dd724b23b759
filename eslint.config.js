import expo from "eslint-config-expo/flat.js";
import globals from "globals";

// What each part may import, besides itself. Tests may import anything.
const MAY_IMPORT = {
  protocol: [],
  server: ["protocol"],
  host: ["protocol", "server"],
  relay: ["protocol", "server"],
  phone: ["protocol", "templates"],
  desk: ["protocol", "phone"],
  bin: ["protocol", "server", "host", "relay"],
};
const PARTS = [...Object.keys(MAY_IMPORT), "templates", "e2e", "bench", "scripts"];
const TESTS = ["**/*.test.js", "**/test/**"];

export default [
  { ignores: ["dist", "phone/.expo", "phone/android", "phone/ios"] },
  ...expo,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      // `fc.nat()` and the like are how those libraries document themselves.
      "import/no-named-as-default-member": "off",
    },
  },
  {
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: Object.entries(MAY_IMPORT).map(([part, allowed]) => ({
            target: part,
            from: PARTS.filter((other) => other !== part && !allowed.includes(other)),
          })),
        },
      ],
    },
  },
  { files: TESTS.map((pattern) => `phone/${pattern}`), languageOptions: { globals: globals.jest } },
];
