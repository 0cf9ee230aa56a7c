import { chooseImport } from "@/testing/preview/steps";
import { openSqlite, selectFrom } from "@/testing/sqlJs";

import { NOW, attacksCsv, expect, test } from "./fixtures";
import { damagePage, storedFiles } from "./storedFiles";

const SIGNATURE = "SQLite format 3";

const storedText = async (app) => (await storedFiles(app)).join();

test("Delete all leaves no text in the browser's files", async ({ app }) => {
  await app.import("attacks.csv", attacksCsv(["2026-04-01", "2026-04-02"], "private words"));
  expect((await storedText(app)).includes("private words")).toBe(true);

  await app.open("/settings");
  await app.id("delete-all").click();
  await app.id("delete-all-input").fill("DELETE");
  await app.id("delete-all-confirm").click();
  await expect(app.text("Your diary has been deleted.")).toBeVisible();
  expect(/private words|2026-04-01/.test(await storedText(app))).toBe(false);
});

test("a page that is closed in mid-import leaves the file wholly in or wholly out", async ({
  app,
}) => {
  await app.quickLog(7);
  const days = Array.from({ length: 9000 }, (_, day) =>
    new Date(Date.UTC(2000, 0, 1 + day)).toISOString().slice(0, 10),
  );
  await app.open("/settings");
  await chooseImport(app.page, "attacks.csv", attacksCsv(days));
  await app.page.waitForFunction(() =>
    /Importing… [789]\d%|9000 imported/.test(document.body.textContent),
  );

  await app.open("/");
  await expect(app.id("ongoing-card")).toContainText("Severity 7");
  // The browser's SQLite puts a header of its own before each file.
  const file = (await storedFiles(app)).find((bytes) => bytes.indexOf("/diary.db\0") === 0);
  const sqlite = await openSqlite(file.subarray(file.indexOf(SIGNATURE)));
  expect(selectFrom(sqlite, "PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  const [{ rows }] = selectFrom(sqlite, "SELECT count(*) AS rows FROM records");
  // On a fast machine the import may have ended first.
  expect([1, 1 + days.length]).toContain(rows);
});

test("with one page damaged, a failed export offers a new file, and the old one is kept", async ({
  app,
}) => {
  const days = Array.from(
    { length: 28 },
    (_, day) => `2020-02-${String(day + 1).padStart(2, "0")}`,
  );
  await app.import("attacks.csv", attacksCsv(days, "private words ".repeat(100)));
  await damagePage(app, '"endAt":"2020-02-14');

  await app.open("/settings");
  await app.id("export-csv").click();
  await app.id("set-aside").click();
  await app.id("set-aside-confirm").click();
  await expect(app.id("damaged-diary")).toHaveCount(0);
  await app.import("attacks.csv", attacksCsv(["2026-04-01"]));
  await app.open("/");
  await expect(app.id("month-line")).toContainText("1 attack");
  expect(await storedText(app)).toContain("private words");

  await app.open("/settings");
  await app.id("delete-all").click();
  await app.id("delete-all-input").fill("DELETE");
  await app.id("delete-all-confirm").click();
  await expect(app.text("Your diary has been deleted.")).toBeVisible();
  expect((await storedText(app)).includes("private words")).toBe(false);
});

test("a first launch that was reloaded after SQLite had made one file opens all the same", async ({
  newApp,
}) => {
  const app = await newApp();
  await app.open("/metadata.json");
  await app.page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
    await pool.getFileHandle("only", { create: true });
  });
  await app.start(NOW);
  await app.quickLog(4);
  await expect(app.id("ongoing-card")).toContainText("Severity 4");
});
