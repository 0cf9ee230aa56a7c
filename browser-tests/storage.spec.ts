import { chooseImport } from "@/testing/preview/steps";
import { openSqlite, selectFrom } from "@/testing/sqlJs";

import { attacksCsv, expect, test } from "./fixtures";

const SIGNATURE = "SQLite format 3";

/** Every file that the browser holds for the app, the journal included. */
const storedFiles = async (app) => {
  await app.open("/metadata.json");
  const files = await app.page.evaluate(async () => {
    const read = async (entry) => {
      if (entry.kind === "file")
        return [new Uint8Array(await (await entry.getFile()).arrayBuffer())];
      return (await Promise.all((await Array.fromAsync(entry.values())).map(read))).flat();
    };
    return read(await navigator.storage.getDirectory());
  });
  return files.map((bytes) => Buffer.from(bytes));
};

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
