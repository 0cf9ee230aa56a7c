import { expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { impactAsync, selectionAsync } from "expo-haptics";

import { launchApp, onboard, see, storedRecords, tap, tapId } from "@/testing/jest/phone";
import { disk } from "@/testing/jest/sqlite";
import { openSqlite, selectFrom } from "@/testing/sqlJs";

const logSeverity7 = async () => {
  await tapId("log-migraine");
  await tapId("severity-7");
  await tapId("save-attack");
};

const failCommits = (source) => {
  if (source === "COMMIT") throw new Error("database or disk is full");
};

test("an attack is logged, edited and ended", async () => {
  await onboard();
  await logSeverity7();
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await tapId("add-details");
  await tap("nausea", "checkbox");
  fireEvent.changeText(screen.getByLabelText("Notes"), "left temple");
  await tapId("add-dose");
  fireEvent.changeText(screen.getByLabelText("Name"), "Sumatriptan");
  await tapId("save-dose");
  await tap("End attack");
  await see(/^Ended \d/);
  expect(storedRecords("attack")).toMatchObject([
    {
      severity: 7,
      notes: "left temple",
      symptomIds: [expect.any(String)],
      endAt: expect.any(String),
    },
  ]);
  expect(storedRecords("dose")).toHaveLength(1);
});

test("a usual dose is one tap on the card, and End leads to its relief", async () => {
  await onboard();
  await logSeverity7();
  await tapId("finish");
  await tapId("add-dose");
  fireEvent.changeText(screen.getByLabelText("Name"), "Sumatriptan");
  fireEvent.changeText(screen.getByLabelText("Amount (optional)"), "50 mg");
  await tapId("save-dose");
  await tapId("end-attack");
  await tapId("save-details");

  await logSeverity7();
  await tapId("finish");
  await tapId("usual-dose");
  await tapId("undo-dose");
  expect(storedRecords("dose")).toHaveLength(1);
  await tapId("usual-dose");
  await see("Taken just now");
  await tapId("severity-up");
  await tapId("end-attack");
  await tapId("relief-2");
  await tapId("save-details");

  const ended = { endAt: expect.any(String) };
  expect(storedRecords("attack")).toMatchObject([ended, { ...ended, severity: 8 }]);
  expect(storedRecords("dose")).toMatchObject([
    { dose: "50 mg", relief: null },
    { dose: "50 mg", relief: 2 },
  ]);
});

test("opening and closing the End wheels sets no end", async () => {
  await onboard();
  await logSeverity7();
  await tapId("add-details");
  await tap("End: Not set");
  expect(screen.getByTestId("date-wheels")).toBeTruthy();
  await tap("End: Not set");
  await tapId("save-details");
  expect(storedRecords("attack")).toMatchObject([{ endAt: null }]);

  await tap(/Ongoing for/);
  await tap("End: Not set");
  await tap("Use this time");
  await tapId("save-details");
  expect(storedRecords("attack")).toMatchObject([{ endAt: expect.any(String) }]);
});

test("an End that cannot be stored leaves the attack ongoing, and its failure stays behind", async () => {
  await onboard();
  await logSeverity7();
  await tapId("finish");
  disk.onStatement = failCommits;
  await tapId("end-attack");
  await see(/could not be saved/);

  await tap(/Ongoing for/);
  await tapId("end-attack");
  await see(/could not be saved/);
  expect(screen.getByTestId("attack-summary")).toHaveTextContent(/^Ongoing for/);
  expect(storedRecords("attack")).toMatchObject([{ endAt: null }]);

  disk.onStatement = null;
  await tapId("end-attack");
  await see(/^Ended \d/);
  await tap("Back");
  await logSeverity7();
  await tapId("finish");
  await see(/^Ongoing for/);
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test("an end before the start, set on the date wheels, blocks saving", async () => {
  await onboard();
  await logSeverity7();
  await tapId("add-details");
  await tap("End: Not set");
  fireEvent(
    screen.getByTestId("date-wheels"),
    "valueChange",
    {},
    new Date(Date.now() - 86_400_000),
  );
  await tapId("save-details");
  await see("The end can’t be before the start.");
  expect(storedRecords("attack")).toMatchObject([{ endAt: null }]);
});

test("a save that fails says so, keeps the entry, and can be tried again", async () => {
  await onboard();
  disk.onStatement = failCommits;
  await logSeverity7();
  await see(/could not be saved/);
  expect(storedRecords("attack")).toEqual([]);
  disk.onStatement = null;
  await tap("Save severity 7");
  expect(storedRecords("attack")).toMatchObject([{ severity: 7 }]);
});

test("Calm Mode has no haptics and no screen transitions", async () => {
  await onboard();
  await tap("Settings");
  await tapId("calm-mode");
  const transitions = screen.UNSAFE_root.findAll(({ type }) => type === "RNSScreen").map(
    ({ props }) => props.stackAnimation,
  );
  expect(new Set(transitions.filter(Boolean))).toEqual(new Set(["none"]));
  await tap("Back");
  await logSeverity7();
  await see("Saved, severity 7");
  expect(impactAsync).not.toHaveBeenCalled();
  expect(selectionAsync).not.toHaveBeenCalled();
});

test("a diary from a newer version is explained and left as it is", async () => {
  disk.sqlite = await openSqlite();
  disk.sqlite.run(
    "CREATE TABLE later (word); INSERT INTO later VALUES ('kept'); PRAGMA user_version = 99",
  );
  launchApp();
  await see(/saved by a newer version/);
  expect(selectFrom(disk.sqlite, "SELECT word FROM later")).toEqual([{ word: "kept" }]);
});
