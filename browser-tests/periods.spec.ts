import JSZip from "jszip";

import { NOW, expect, test } from "./fixtures";

const storedPeriods = async (app) => {
  const csv = await (await JSZip.loadAsync(await app.export())).file("periods.csv").async("string");
  return csv
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(",").slice(1, 3).join(" to "));
};

/** With ids, as the app's own export has them, the rows are stored exactly as they are. */
const storePeriods = (app, ...rows) =>
  app.import(
    "periods.csv",
    [
      "id,startDate,endDate",
      ...rows.map((row, index) => `00000000-0000-4000-8000-00000000000${index},${row}`),
    ].join("\n"),
  );

/** Both taps go to one spot, whatever is there by then. `down` is how far down the button it is. */
const tapTwice = async (app, target, down = 0.5) => {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  for (let tap = 0; tap < 2; tap++) {
    await app.page.mouse.click(x + width / 2, y + height * down);
    await app.page.waitForTimeout(300);
  }
};

test("a period's start and its end take two taps each from Today", async ({ app }) => {
  await app.id("log-period").click();
  await expect(app.id("period-today")).toHaveText("Started today");
  await expect(app.id("period-today")).toBeInViewport({ ratio: 1 });
  await app.id("period-today").click();
  await expect(app.id("cycle-status")).toHaveText("Day 1 · Menstrual");
  await expect(app.text("Your period started today")).toBeVisible();

  await app.returnAt("2026-04-11T20:00:00+02:00");
  await app.id("log-period").click();
  await expect(app.id("period-today")).toHaveText("Ended today");
  await app.id("period-today").click();
  await expect(app.id("cycle-status")).toHaveText("Day 4 · Menstrual");
  await expect(app.text("Your period ended today")).toBeVisible();

  await app.id("log-period").click();
  await expect(app.id("period")).toHaveText(/8 Apr 2026 – 11 Apr 2026.*4 days/);
  await expect(app.id("period-today")).toHaveCount(0);
  expect(await storedPeriods(app)).toEqual(["2026-04-08 to 2026-04-11"]);
});

for (const { name, viewport, fontSize } of [
  { name: "390 wide", viewport: { width: 390, height: 844 }, fontSize: 16 },
  { name: "320 wide with double text", viewport: { width: 320, height: 640 }, fontSize: 32 },
]) {
  test(`a second tap on any period button stores nothing more: ${name}`, async ({ newApp }) => {
    const app = await newApp({ viewport });
    const session = await app.page.context().newCDPSession(app.page);
    await session.send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
    await app.start(NOW);
    await app.quickLog(6);

    await tapTwice(app, app.id("log-period"));
    await app.open("/periods");
    await app.enterPeriod("2026-03-02", "2026-03-06");
    await tapTwice(app, app.id("save-period"));
    await expect(app.id("period-saved")).toContainText("Saved: 2 Mar 2026 – 6 Mar 2026");

    await app.id("period").click();
    await app.field("Last day").fill("2026-03-07");
    await tapTwice(app, app.id("save-period-changes"), 0.95);
    await expect(app.id("period")).toHaveText(/6 days/);

    await tapTwice(app, app.id("period-today"), 0.05);
    expect(await storedPeriods(app)).toEqual(["2026-03-02 to 2026-03-07", "2026-04-08 to "]);
    await app.open("/");
    await expect(app.id("ongoing-card")).toBeVisible();
  });
}

test("the form refuses slips, and asks about a very long period", async ({ app }) => {
  await app.open("/periods");
  await app.logPeriod("2026-03-02", "2026-03-06");
  await expect(app.id("period-saved")).toContainText("earlier one");

  for (const [first, last, fault] of [
    ["2026-04-09", "2026-04-10", "The start can’t be in the future."],
    ["2026-01-05", "2027-01-09", "more than 10 days from today"],
    ["2026-02-02", "2026-03-06", "overlap a period that is logged: 2 Mar 2026 – 6 Mar 2026"],
  ]) {
    await app.enterPeriod(first, last);
    await app.id("save-period").click();
    await expect(app.text(fault)).toBeVisible();
  }
  await expect(app.id("period-today")).toBeDisabled();

  await app.enterPeriod("2026-01-05", "2026-02-09");
  await app.id("save-period").click();
  await expect(app.text("5 Jan 2026 – 9 Feb 2026 (36 days)")).toBeVisible();
  await app.button("Cancel").click();
  await app.logPeriod("2026-01-05", "2026-01-09");
  await app.logPeriod("2026-02-02");
  await expect(app.id("period")).toHaveText([
    /5 days · current cycle/,
    /No end recorded · 28-day cycle/,
    /5 days · 28-day cycle/,
  ]);
});

test("an end that is a year out is pointed out, and its correction changes no other", async ({
  app,
}) => {
  await storePeriods(
    app,
    "2026-01-05,2027-01-09",
    "2026-02-02,2026-02-06",
    "2026-03-02,2026-03-06",
  );
  await app.open("/periods");
  await expect(app.id("period")).toHaveCount(3);
  await app.id("period").filter({ hasText: "9 Jan 2027 runs into the next period" }).click();
  await expect(app.field("Last day")).toHaveValue("2027-01-09");
  await app.field("Last day").fill("2026-01-09");
  await app.id("save-period-changes").click();
  await expect(app.id("period").last()).toContainText("5 days");
  expect(await storedPeriods(app)).toEqual([
    "2026-01-05 to 2026-01-09",
    "2026-02-02 to 2026-02-06",
    "2026-03-02 to 2026-03-06",
  ]);
});

test("joining names the dates and invents no end", async ({ app }) => {
  await storePeriods(app, "2026-01-04,", "2026-03-24,2026-04-03");
  await app.open("/periods");
  for (const [first, last, dates] of [
    ["2026-01-02", "2026-01-03", "from 2 Jan 2026 (no end recorded)"],
    ["2026-04-04", "2026-04-05", "24 Mar 2026 – 5 Apr 2026 (13 days)"],
  ]) {
    await app.enterPeriod(first, last);
    await app.id("save-period").click();
    await expect(app.text(dates)).toBeVisible();
    await app.button("Extend that period").click();
    await expect(app.id("period-saved")).toBeVisible();
  }
  expect(await storedPeriods(app)).toEqual(["2026-01-02 to ", "2026-03-24 to 2026-04-05"]);
});

test("a day in History starts a period, ends it, and opens it to be deleted", async ({ app }) => {
  await app.tab("History");
  await app.id("day-2026-04-02").click();
  await app.button("Period started this day").click();
  await tapTwice(app, app.id("confirm-period"));
  await expect(app.id("day-2026-04-06")).toHaveAccessibleName(/period/);

  await app.id("day-2026-04-04").click();
  await app.button("Period ended this day").click();
  await app.id("confirm-period").click();
  await expect(app.id("day-period")).toHaveText(/Period, day 3.*2 Apr 2026 – 4 Apr 2026/);
  await expect(app.id("day-2026-04-05")).not.toHaveAccessibleName(/period/);

  await app.id("day-period").click();
  await app.button("Delete period").click();
  await app.button("Delete").click();
  await expect(app.id("day-2026-04-04")).not.toHaveAccessibleName(/period/);
  await app.id("day-2026-04-09").click();
  await expect(app.id("period-this-day")).toHaveCount(0);
});

test("Today's week opens its days in History, across a month's end", async ({ app }) => {
  await app.returnAt("2026-04-02T12:00:00+02:00");
  const zip = new JSZip()
    .file(
      "attacks.csv",
      "id,startAt,endAt,severity,symptoms\na,2026-03-29 09:00,2026-03-29 15:00,8,nausea",
    )
    .file(
      "medications.csv",
      "attackId,medication,takenAt\na,Sumatriptan,2026-03-29 09:10\na,Sumatriptan,2026-03-29 12:00",
    )
    .file("periods.csv", "startDate,endDate\n2026-03-28,2026-03-31");
  await app.import("diary.zip", await zip.generateAsync({ type: "nodebuffer" }));
  await app.open("/");
  await expect(app.id("month-line")).toHaveText("No attacks this month");
  await expect(app.id("cycle-track")).toHaveText("MenstrualFollicularOvulatoryLuteal");
  await expect(app.id("week-strip").getByRole("button")).toHaveCount(7);
  await expect(app.id("week-2026-03-29")).toHaveAccessibleName(
    "29 Mar 2026, strong attack, period",
  );

  for (let visit = 0; visit < 2; visit++) {
    await app.id("week-2026-03-29").click();
    await expect(app.id("day-2026-03-29")).toHaveAccessibleName(/selected/);
    await expect(app.id("day-attack")).toHaveText(/Sumatriptan\s×2.*nausea/);
    await app.id("previous-month").click();
    await app.id("day-2026-02-10").click();
    await app.tab("Today");
  }
  await app.id("month-line").click();
  await expect(app.id("day-2026-04-02")).toHaveAccessibleName(/today, selected/);

  await app.open("/settings");
  await app.id("calm-mode").click();
  await app.back();
  await expect(app.id("cycle-status")).toHaveText("Day 6 · Follicular");
  await expect(app.id("week-strip").or(app.id("cycle-track"))).toHaveCount(0);
});
