import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { launchApp, onboard, see, storedRecords, tap, tapId } from "@/testing/jest/phone";
import { disk } from "@/testing/jest/sqlite";

test("a remount, as after a change of font size, saves through the first connection", async () => {
  await onboard();
  screen.unmount();
  launchApp();
  await tapId("log-migraine");
  await tapId("save-attack");
  expect(storedRecords("attack")).toHaveLength(1);
  expect(disk.openings).toBe(1);
});

test("Try again after a failed start uses the first connection", async () => {
  disk.onStatement = () => {
    throw new Error("database is locked");
  };
  launchApp();
  await see(/could not be opened/);
  disk.onStatement = null;
  await tap("Try again");
  await see("Welcome");
  expect(disk.openings).toBe(1);
});
