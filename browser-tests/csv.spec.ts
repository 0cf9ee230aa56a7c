import { chooseImport } from "@/testing/preview/steps";

import { attacksCsv, expect, test } from "./fixtures";

const daysFrom2000 = (length) =>
  Array.from({ length }, (_, day) =>
    new Date(Date.UTC(2000, 0, 1 + day)).toISOString().slice(0, 10),
  );

test("she can leave during an import, and its skipped rows are there when she returns", async ({
  app,
}) => {
  await app.button("Settings").click();
  await chooseImport(
    app.page,
    "diary.csv",
    `${attacksCsv(daysFrom2000(5000))}\n2026-04-03 09:00,,12,`,
  );
  await expect(app.id("import-csv")).toContainText("Importing…");
  await app.back();
  await app.button("Settings").click();
  await expect(app.id("import-summary")).toContainText(
    /^5000 imported, 1 skipped.*row 5002: severity 12/,
    { timeout: 30_000 },
  );
});

test("a sheet that would undo her note asks first, and each answer is obeyed", async ({ app }) => {
  const sheet = attacksCsv(["2026-04-08"], "from the sheet");
  const openAttack = async () => {
    await app.open("/history");
    await app.id("day-attack").click();
  };
  await app.import("diary.csv", sheet);
  await openAttack();
  await app.field("Notes").fill("hers");
  await app.id("save-details").click();
  await expect(app.id("save-details")).toHaveCount(0);

  for (const [answer, notes] of [
    [app.button("Cancel import"), "hers"],
    [app.id("import-keep"), "hers"],
    [app.id("import-replace"), "from the sheet"],
  ]) {
    await app.open("/settings");
    await chooseImport(app.page, "diary.csv", sheet);
    await expect(app.text("Changed in the app: 1 attack.")).toBeVisible();
    await answer.click();
    await expect(app.id("import-csv")).not.toContainText("Importing…");
    await openAttack();
    await expect(app.field("Notes")).toHaveValue(notes);
  }
});

test("a refusal names its cause, and goes with Delete all", async ({ app }) => {
  await app.import("diary.csv", "");
  await expect(app.id("import-summary")).toHaveText("Not importeddiary.csv is empty.");
  await app.id("delete-all").click();
  await app.id("delete-all-input").fill("DELETE");
  await app.id("delete-all-confirm").click();
  await expect(app.text("Your diary has been deleted.")).toBeVisible();
  await expect(app.id("import-summary")).toHaveCount(0);
});

test("a long export shows its progress", async ({ app }) => {
  await app.import("diary.csv", attacksCsv(daysFrom2000(5000)));
  const download = app.page.waitForEvent("download");
  const progress = app.page.waitForFunction(() =>
    /Exporting… [1-9]/.test(document.body.textContent),
  );
  await app.id("export-csv").click();
  await Promise.all([progress, download]);
  await expect(app.id("export-csv")).not.toContainText("Exporting…");
});
