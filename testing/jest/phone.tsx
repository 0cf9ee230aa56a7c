import { afterEach, beforeEach, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { closeDialog } from "@/store/dialog";
import { closeQuickLog } from "@/store/quickLog";
import { selectFrom } from "@/testing/sqlJs";

import { files } from "./fileSystem";
import { disk } from "./sqlite";

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));

beforeEach(async () => {
  Object.assign(disk, { sqlite: null, onStatement: null, openings: 0 });
  // Each test is a new run of the app.
  delete globalThis.madeOnce;
  files.clear();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  closeDialog();
  closeQuickLog();
});
afterEach(settle);

const press = async (finding) => {
  fireEvent.press(await finding);
  await settle();
};
const PATIENCE = { timeout: 20_000 };

export const tapId = (testID) => press(screen.findByTestId(testID, {}, PATIENCE));
export const tap = (name, role = "button") => press(screen.findByRole(role, { name }, PATIENCE));
export const see = (text) => screen.findByText(text, {}, PATIENCE);

export const launchApp = () => render(<App />);

export const onboard = async () => {
  launchApp();
  await tapId("onboarding-continue");
  await tapId("onboarding-finish");
};

export const storedRecords = (kind) =>
  selectFrom(disk.sqlite, "SELECT data FROM records WHERE kind = ? AND data IS NOT NULL", [
    kind,
  ]).map(({ data }) => JSON.parse(data));
