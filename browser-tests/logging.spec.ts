import { expect, test } from "./fixtures";

test("two taps save severity 5, and a double tap saves once", async ({ app }) => {
  await app.id("log-migraine").click();
  await expect(app.id("save-attack")).toHaveText("Save severity 5");
  await app.id("save-attack").evaluate((button) => [button.click(), button.click()]);
  await expect(app.id("finish")).toBeVisible();
  await app.page.reload();
  await expect(app.id("month-line")).toHaveText("1 attack, avg 5.0");
});

test("a sheet that is dragged shut is out of reach, and opens with a new entry", async ({
  app,
}) => {
  const { page } = app;
  await app.openSheetToRest();
  await app.id("severity-9").click();
  const { x, y } = await app.button("Close").boundingBox();
  await page.mouse.move(x / 2, y - 12);
  await page.mouse.down();
  await page.mouse.move(x / 2, y + 330, { steps: 12 });
  await page.mouse.up();
  await expect(app.id("save-attack")).toHaveCount(0);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  for (let stop = 0; stop < 16; stop++) {
    await page.keyboard.press("Tab");
    await expect(page.locator("[role=dialog] :focus")).toHaveCount(0);
  }

  await app.returnAt("2026-04-08T18:30:00+02:00");
  await app.id("log-migraine").click();
  await expect(app.id("save-attack")).toHaveText("Save severity 5");
  await expect(app.id("save-attack")).toBeInViewport({ ratio: 1 });
  await expect(app.field("Start")).toHaveValue("2026-04-08T18:30");
});

test("the sheet opens whole after other screens, and after a launch into one", async ({ app }) => {
  const leaveToday = [
    () => app.id("log-period").click(),
    async () => {
      await app.button("Settings").click();
      await app.id("calm-mode").click();
    },
    () => app.open("/reports"),
  ];
  for (const [round, leave] of leaveToday.entries()) {
    await expect(app.page.getByTestId("save-attack")).toBeAttached();
    await leave();
    await app.page.setViewportSize({ width: 390, height: 700 + 50 * round });
    await app.back();
    await app.openSheetToRest();
    await expect(app.button("Close")).toBeInViewport({ ratio: 1 });
    await app.button("Close").click();
  }
});

test("a failed download of the other screens is shown, and can be tried again", async ({ app }) => {
  await app.page.route("**/laterScreens-*", (route) => route.abort());
  await app.open("/history");
  await expect(app.text("This screen could not be shown")).toBeVisible();
  await app.page.unrouteAll();
  await app.button("Try again").click();
  await expect(app.id("day-2026-04-08")).toBeVisible();
});

test("the empty Insights screen leads straight into the sheet", async ({ app }) => {
  await app.open("/insights");
  await app.button("Log migraine").click();
  await app.id("save-attack").click();
  await app.id("finish").click();
  await app.tab("Insights");
  await app.expectFigures({ attacks: "1" });
  await expect(app.text("No attacks yet")).toHaveCount(0);
});

test("the new entry survives the question about an open attack", async ({ app }) => {
  await app.quickLog(3);
  await app.returnAt("2026-04-08T20:00:00+02:00");
  await app.id("log-migraine").click();
  await app.id("severity-9").click();
  await app.id("save-attack").click();
  await app.button("Keep it and open it").click();
  await expect(app.id("attack-summary")).toHaveText("Ongoing for 6 h");
  await app.back();
  await app.button("Save severity 9").click();
  await app.button("Choose its end").click();
  await app.field("End").fill("2026-04-08T15:00");
  await app.button("End it and save the new one").click();
  await app.id("finish").click();
  await expect(app.id("ongoing-card")).toContainText("Severity 9");
  await app.tab("History");
  await expect(app.id("day-attack")).toHaveText([/Severity 3.*1 h/, /Severity 9.*ongoing/]);
});

test("a future start is refused, and one over 7 days ago goes to the full form", async ({
  app,
}) => {
  await app.id("log-migraine").click();
  await app.field("Start").fill("2026-04-08T15:00");
  await expect(app.text("The start can’t be in the future.")).toBeVisible();
  await app.field("Start").fill("2026-03-20T08:00");
  await app.id("severity-8").click();
  await app.id("save-attack").click();
  await expect(app.text("Add attack")).toBeVisible();
  await expect(app.field("Start")).toHaveValue("2026-03-20T08:00");
  await expect(app.id("severity-8")).toBeChecked();
});

test("an attack opened from memory gains its stored doses, and counts as unchanged", async ({
  app,
}) => {
  await app.quickLog(6);
  await app.text("Ongoing for").click();
  await app.addFirstDose("Naproxen");
  await app.id("save-details").click();
  await app.id("ongoing-card").getByText("Ongoing for").click();
  await expect(app.id("dose")).toContainText("Naproxen");
  // Back follows End before its save has landed.
  await app.id("end-attack").evaluate(async (end) => {
    end.click();
    await Promise.resolve();
    document.querySelector('[aria-label="Back"]').click();
  });

  await app.tab("History");
  await app.id("day-attack").click();
  await expect(app.id("dose")).toHaveCount(1);
  await app.back();
  await expect(app.id("day-attack")).toBeVisible();
  await expect(app.text("Leave without saving?")).toHaveCount(0);
});

test("leaving a changed form asks first, and so does deleting", async ({ app }) => {
  await app.quickLog(5);
  await app.text("Ongoing for").click();
  await app.field("Notes").fill("dark room");
  await app.back();
  await app.button("Keep editing").click();
  await expect(app.field("Notes")).toHaveValue("dark room");
  await app.button("Delete attack").click();
  await app.button("Delete").click();
  await expect(app.id("month-line")).toHaveText("No attacks this month");
});

test("a list entry can be renamed, archived and restored", async ({ app }) => {
  await app.open("/settings/lists");
  await app.button("aura").click();
  await app.field("Name").fill("NAUSEA");
  await app.id("save-name").click();
  await expect(app.text("That name is on this list already.")).toBeVisible();
  await app.field("Name").fill("zigzags");
  await app.id("save-name").click();
  await app.button("zigzags").click();
  await app.button("Archive").click();
  await app.text("Archived").click();
  await app.button("Restore").click();
  await expect(app.button("zigzags")).toBeVisible();
});

test("History keeps its month between tabs, and Today's month card opens this month", async ({
  app,
}) => {
  await app.text("April so far").click();
  for (let round = 0; round < 2; round++) {
    await app.id("previous-month").click();
    await app.tab("Today");
    await app.tab("History");
    await expect(app.id("day-2026-03-01")).toBeVisible();
    await app.tab("Today");
    await app.text("April so far").click();
    await expect(app.id("day-2026-04-01")).toBeVisible();
  }
});

test("a swipe changes the month", async ({ app }) => {
  await app.tab("History");
  await app.id("day-2026-04-14").hover();
  const { y } = await app.id("day-2026-04-14").boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(330, y + 24, { steps: 8 });
  await app.page.mouse.up();
  await expect(app.text("March 2026")).toBeVisible();
});

test("a second tab says calmly why it cannot open the diary", async ({ app }) => {
  const second = await app.page.context().newPage();
  await second.goto(app.origin);
  await expect(second.getByText("It is open in another tab")).toBeVisible();
  await app.page.close();
  await second.getByRole("button", { name: "Try again" }).click();
  await expect(second.getByTestId("log-migraine")).toBeVisible();
});

test("Today counts the right month once a clock that ran ahead is put back", async ({ app }) => {
  await app.quickLog(6);
  await app.returnAt("2026-08-08T14:00:00+02:00");
  await app.open("/");
  await expect(app.id("month-line")).toHaveText("No attacks this month");
  await app.returnAt("2026-04-08T15:00:00+02:00");
  await expect(app.id("month-line")).toHaveText("1 attack, avg 6.0");
  await expect(app.id("ongoing-card")).toBeVisible();
});
