const { transform } = require("jest-expo/ios/jest-preset");

const SOURCES = "\\.[jt]sx?$";
const { caller } = transform[SOURCES][1];
const ALIAS = { "^@/(.*)$": "<rootDir>/$1" };
const BUILT = ["<rootDir>/.cache/", "<rootDir>/dist/"];
const transformAllBut = (names) => [`/node_modules/(?!(${names.join("|")}))`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["**/*.test.ts"],
      modulePathIgnorePatterns: BUILT,
      moduleNameMapper: ALIAS,
      transform: { "\\.m?[jt]s$": "babel-jest" },
      transformIgnorePatterns: transformAllBut(["@exodus/bytes", "expo/"]),
    },
    {
      displayName: "iPhone",
      preset: "jest-expo/ios",
      testMatch: ["**/*.test.tsx"],
      modulePathIgnorePatterns: BUILT,
      resolver: "react-native-worklets/jest/resolver.js",
      setupFiles: ["react-native-gesture-handler/jestSetup", "./testing/jest/nativeModules.js"],
      moduleNameMapper: {
        "\\.svg$": "<rootDir>/testing/jest/svg.js",
        ...ALIAS,
      },
      transform: {
        ...transform,
        // The screens are tested as they ship: through the React Compiler.
        [SOURCES]: ["babel-jest", { caller: { ...caller, supportsReactCompiler: true } }],
        "\\.mjs$": "babel-jest",
      },
      transformIgnorePatterns: transformAllBut([
        "react-native",
        "@react-native",
        "@react-navigation",
        "expo",
        "@expo",
        "@gorhom",
        "@shopify",
        "victory-native",
        "d3-",
        "internmap",
        "@exodus/bytes",
        "uuid",
        "standard-navigation",
      ]),
    },
  ],
};
