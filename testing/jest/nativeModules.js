jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () => require("./sqlite"));
jest.mock("../../node_modules/expo-sqlite/build/SQLiteDevToolsClient");
jest.mock("expo-file-system", () => require("./fileSystem"));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "DE" }],
  useCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// The real sheet and the charts need a real layout; the browser tests cover them.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("victory-native", () => ({ CartesianChart: () => null }));
// Seeing Node's Buffer, @exodus/bytes takes Expo's UTF-8-only decoder for Node's own.
Object.defineProperty(globalThis, "TextDecoder", { value: require("node:util").TextDecoder });
