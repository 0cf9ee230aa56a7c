import JSZip from "jszip";

import { expect, test } from "./fixtures";

test("a year with the diary: every screen, the PDF and the CSV agree", async ({ newApp }) => {
  test.slow();
  const app = await newApp({ timezoneId: undefined });
  const session = await app.page.context().newCDPSession(app.page);
  const flyTo = (timezoneId) => session.send("Emulation.setTimezoneOverride", { timezoneId });
  await flyTo("Europe/Berlin");
  const logPeriodOn = async (date) => {
    await app.returnAt(`${date}T12:00:00Z`);
    await app.button("Log period").click();
    await app.id("period-today").click();
    await expect(app.id("cycle-status")).toHaveText("Day 1 · Menstrual");
  };
  const endAt = async (time, summary) => {
    await app.returnAt(time);
    await app.id("end-attack").click();
    await expect(app.id("attack-summary")).toHaveText(summary);
  };

  await test.step("an attack at 3 am in Calm Mode", async () => {
    await app.start("2026-01-05T03:00:00+01:00");
    await app.button("Settings").click();
    await app.id("calm-mode").click();
    await app.back();
    await app.quickLog(8);
    await endAt("2026-01-05T09:00:00+01:00", "Ended 09:00 · lasted 6 h");
    await app.addFirstDose("Sumatriptan");
    await app.page.getByRole("radio", { name: "Good" }).click();
    await app.id("save-details").click();
    await logPeriodOn("2026-01-05");
  });

  await test.step("one across midnight and a month's end", async () => {
    await app.returnAt("2026-01-31T22:00:00+01:00");
    await app.quickLog(6);
    await endAt("2026-02-01T04:00:00+01:00", "Ended 1 Feb 2026, 04:00 · lasted 6 h");
    await app.back();
    await expect(app.id("month-line")).toHaveText("No attacks this month");
    await logPeriodOn("2026-02-02");
    await logPeriodOn("2026-03-02");
  });

  await test.step("one forgotten for two weeks", async () => {
    await app.returnAt("2026-03-03T10:00:00+01:00");
    await app.quickLog(4);
    await app.returnAt("2026-03-17T10:00:00+01:00");
    await app.id("unended-card").click();
    await app.field("End").fill("2026-03-03T18:00");
    await app.id("save-details").click();
    await expect(app.id("month-line")).toHaveText("1 attack, avg 4.0");
    await expect(app.id("unended-card")).toHaveCount(0);
    await logPeriodOn("2026-03-30");
  });

  await test.step("yesterday's, added later and then put right", async () => {
    await app.returnAt("2026-04-01T09:00:00+02:00");
    await app.tab("History");
    await app.id("previous-month").click();
    await app.id("day-2026-03-31").click();
    await app.addPastAttack("2026-03-31T08:00", "2026-03-31T12:00", 2);
    await expect(app.id("day-2026-03-31")).toHaveAccessibleName(/light attack, period/);
    await app.id("day-attack").click();
    await app.id("severity-9").click();
    await app.id("save-details").click();
    await expect(app.id("day-2026-03-31")).toHaveAccessibleName(/strong/);
    await app.tab("Today");
  });

  await test.step("a missed period entry", async () => {
    await app.returnAt("2026-05-20T09:00:00+02:00");
    await expect(app.id("cycle-status")).toHaveText("Last period: 30 Mar 2026");
    await logPeriodOn("2026-05-25");
    await app.returnAt("2026-05-26T01:00:00+02:00");
    await app.quickLog(7);
    await endAt("2026-05-26T03:00:00+02:00", "Ended 03:00 · lasted 2 h");
    await app.back();
    await app.returnAt("2026-05-27T09:00:00+02:00");
    await app.quickLog(3);
    await endAt("2026-05-27T10:00:00+02:00", "Ended 10:00 · lasted 1 h");
    await app.back();
  });

  await test.step("a visit to the doctor", async () => {
    await app.returnAt("2026-06-04T09:00:00+02:00");
    await app.text("A PDF for your doctor").click();
    await app.page.getByRole("radio", { name: "6 months" }).click();
    const text = await app.pdfText();
    // Attack days, medication days, attacks, mean, highest, hours.
    for (const line of [
      "January 2026 2 1 2 7.0 8 8",
      "February 2026 1 0 0 – – 4",
      "March 2026 2 0 2 6.5 9 12",
      "May 2026 2 0 2 5.0 7 3",
    ]) {
      expect(text).toContain(line);
    }
    // 31 March falls in the gap that the missed entry left, so it is in no phase.
    expect(text).toContain("Menstrual 20 of 95 4 of 6");
    expect(text).toContain("5 of 6 attacks on tracked days");
  });

  await test.step("a flight west, with an attack that begins before it and ends after", async () => {
    await app.back();
    await app.returnAt("2026-09-01T01:00:00+02:00");
    await app.quickLog(5);
    await flyTo("America/Los_Angeles");
    await endAt("2026-09-01T06:00:00-07:00", "Ended 06:00 · lasted 14 h");
    await app.back();
    await expect(app.id("month-line")).toHaveText("1 attack, avg 5.0");
    await app.tab("History");
    await app.id("day-2026-09-01").click();
    await expect(app.id("day-attack")).toContainText("01:00 · 14 h");
  });

  await test.step("a move to a new phone there", async () => {
    const zip = await app.export();
    const attacks = await (await JSZip.loadAsync(zip)).file("attacks.csv").async("string");
    expect(attacks.match(/:00\+0\d:00,\d,/g)).toHaveLength(6);
    expect(attacks).toContain("2026-09-01T01:00:00+02:00,2026-09-01T06:00:00-07:00,5,");

    const west = await newApp({ timezoneId: "America/Los_Angeles" });
    await west.start("2026-12-30T12:00:00-08:00");
    await west.import("diary.zip", zip);
    await expect(west.id("import-summary")).toContainText(/^20 imported, 0 skipped/);
    await west.open("/history");
    for (let month = 12; month > 5; month--) await west.id("previous-month").click();
    await expect(west.id("day-2026-05-26")).toHaveAccessibleName(/strong/);
    await expect(west.id("day-2026-05-25")).toHaveAccessibleName("25 May 2026, period");
    await west.open("/insights");
    await expect(west.id("phase-card")).toContainText("5 of 6 attacks on tracked days");
    await expect(west.id("phase-card")).toContainText("1 gap between periods left out");
    for (let month = 12; month > 1; month--) await west.id("previous-month").click();
    await west.expectFigures({
      "attack-days": "2",
      "medication-days": "1",
      attacks: "2",
      mean: "7.0",
      max: "8",
      hours: "8",
    });
  });
});
