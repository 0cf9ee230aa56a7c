import JSZip from "jszip";
import Papa from "papaparse";

import { expect, test } from "./fixtures";

const today = (time) => `2026-04-08T${time}:00+02:00`;

const importPast = async (app, attack, ...doses) => {
  const zip = new JSZip()
    .file("attacks.csv", `id,startAt,endAt,severity\n1,${attack},6`)
    .file("medications.csv", ["attackId,medication,dose,takenAt", ...doses].join("\n1,"));
  await app.import("diary.zip", await zip.generateAsync({ type: "uint8array" }));
  await app.open("/");
};

/** An attack on 2 April, with the three doses that are from then on her usual ones. */
const importUsual = (app) =>
  importPast(
    app,
    "2026-04-02 08:00,2026-04-02 12:00",
    "Sumatriptan,50 mg,2026-04-02 08:00",
    "Ibuprofen,400 mg,2026-04-02 09:00",
    "Naproxen,500 mg,2026-04-02 10:00",
  );

const stored = async (app) => {
  const zip = await JSZip.loadAsync(await app.export());
  const rows = async (name, time) =>
    Papa.parse(await zip.file(name).async("string"), {
      header: true,
      skipEmptyLines: true,
    }).data.sort((a, b) => Date.parse(a[time]) - Date.parse(b[time]));
  return {
    attacks: await rows("attacks.csv", "startAt"),
    doses: await rows("medications.csv", "takenAt"),
  };
};

/** Taps where the control is. Unlike a click, it never scrolls to get there. */
const tap = async (control, times = 1) => {
  await expect(control).toBeInViewport({ ratio: 1 });
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  for (let count = 0; count < times; count++) {
    if (count > 0) await control.page().waitForTimeout(300);
    await control.page().mouse.click(x + width / 2, y + height / 2);
  }
};

const chip = (within, name) => within.getByTestId("usual-dose").filter({ hasText: name });
const sheet = (app) => app.page.getByRole("dialog", { name: "Quick log" });
const radio = (app, name) => app.page.getByRole("radio", { name, exact: true });

const openDay = async (app, date) => {
  await app.open("/history");
  if (date < "2026-04") await app.id("previous-month").click();
  await app.id(`day-${date}`).click();
};

for (const isCalm of [false, true]) {
  test(`an ordinary attack takes 13 taps, no scroll and no key${isCalm ? ", in Calm Mode" : ""}`, async ({
    app,
  }) => {
    await importUsual(app);
    if (isCalm) {
      await app.open("/settings");
      await app.id("calm-mode").click();
      await app.open("/");
    }
    await app.page.evaluate(() => {
      window.used = { click: 0, scroll: 0, keydown: 0 };
      for (const type in window.used) addEventListener(type, () => window.used[type]++, true);
    });

    await tap(app.id("log-migraine"));
    await tap(app.id("severity-6"));
    await tap(app.id("save-attack"));
    await tap(chip(sheet(app), "Sumatriptan"));
    await tap(app.id("finish"));

    await app.returnAt(today("16:20"));
    await expect(app.id("ongoing-card")).toContainText(
      /Ongoing for 2 h 20 min.*Severity 6.*Sumatriptan 50 mgTaken 2 h 20 min ago/,
    );
    await tap(app.id("severity-up"), 2);
    await tap(chip(app.id("ongoing-card"), "Ibuprofen"));
    await expect(app.id("last-dose")).toContainText("Ibuprofen 400 mg");

    await app.returnAt(today("21:00"));
    await tap(app.id("end-attack"));
    await tap(app.id("earlier-2h"));
    await expect(app.id("attack-summary")).toHaveText("Ended 19:00 · lasted 5 h");
    await tap(app.id("relief-1").first());
    await tap(app.id("relief-3").last());
    await tap(app.id("save-details"));
    await expect(app.id("log-migraine")).toBeVisible();

    expect(await app.page.evaluate(() => window.used)).toEqual({
      click: 13,
      scroll: 0,
      keydown: 0,
    });
    const { attacks, doses } = await stored(app);
    expect(attacks.slice(1)).toMatchObject([
      { startAt: today("14:00"), endAt: today("19:00"), severity: "8" },
    ]);
    const attackId = attacks[1].id;
    expect(doses.slice(3)).toMatchObject([
      { attackId, medication: "Sumatriptan", dose: "50 mg", takenAt: today("14:00"), relief: "1" },
      { attackId, medication: "Ibuprofen", dose: "400 mg", takenAt: today("16:20"), relief: "3" },
    ]);
  });
}

test("tapping everything twice stores what tapping once does", async ({ app }) => {
  await importUsual(app);
  await tap(app.id("log-migraine"), 2);
  await expect(app.id("earlier-none")).toBeChecked();
  await tap(app.id("earlier-4h"), 2);
  await tap(app.id("save-attack"), 2);
  const card = app.id("ongoing-card");
  await tap(chip(card, "Sumatriptan"), 2);
  await tap(chip(card, "Naproxen"), 2);
  await tap(app.id("undo-dose"), 2);
  await tap(app.id("add-dose"), 2);
  await app.field("Medication").selectOption({ label: "Ibuprofen" });
  await expect(app.field("Amount (optional)")).toHaveValue("400 mg");
  await tap(app.id("save-dose"), 2);
  await app.open("/");
  await tap(app.id("end-attack"));
  await tap(app.id("earlier-1h"), 2);
  await tap(app.id("relief-2").first(), 2);
  await tap(app.id("save-details"), 2);

  await openDay(app, "2026-04-06");
  await app.id("add-attack").click();
  await tap(radio(app, "4 hours"), 2);
  await chip(app.page, "Naproxen").scrollIntoViewIfNeeded();
  await chip(app.page, "Naproxen").dblclick();
  await tap(app.id("save-details"), 2);

  const { attacks, doses } = await stored(app);
  expect(attacks.slice(1)).toMatchObject([
    { startAt: "2026-04-06T12:00:00+02:00", endAt: "2026-04-06T16:00:00+02:00" },
    { startAt: today("10:00"), endAt: today("13:00"), severity: "5" },
  ]);
  expect(doses.slice(3)).toMatchObject([
    { medication: "Naproxen", takenAt: "2026-04-06T12:00:00+02:00" },
    { medication: "Sumatriptan", relief: "2" },
    { medication: "Ibuprofen", relief: "" },
  ]);
});

test("a past attack takes 5 taps from its month, and needs an answer to How long", async ({
  app,
}) => {
  await app.open("/history");
  await app.id("previous-month").click();
  await tap(app.id("day-2026-03-12"));
  await tap(app.id("add-attack"));
  await tap(radio(app, "8 hours"));
  await tap(app.id("severity-7"));
  await tap(app.id("save-details"));
  await expect(app.id("day-attack")).toContainText(/Severity 7.*8 h/);

  await app.tab("Today");
  await app.quickLog(4);
  await openDay(app, "2026-03-20");
  await app.id("add-attack").click();
  await app.field("Notes").fill("from memory");
  await app.id("save-details").click();
  await expect(app.text("Choose how long it lasted.")).toBeInViewport();
  await app.field("Notes").hover();
  await app.id("save-details").click();
  await expect(app.text("Choose how long it lasted.")).toBeInViewport();
  await radio(app, "Don’t know").click();
  await app.id("save-details").click();
  await expect(app.id("day-attack")).toContainText("no end recorded");
});

test("a length follows the start, and today's counts back from now", async ({ app }) => {
  await openDay(app, "2026-04-08");
  await app.id("add-attack").click();
  await radio(app, "4 hours").click();
  await expect(app.field("Start")).toHaveValue("2026-04-08T10:00");
  await app.field("Start").fill("2026-04-08T07:00");
  await expect(app.field("End")).toHaveValue("2026-04-08T11:00");
  await expect(radio(app, "8 hours")).toBeDisabled();
});

test("a second medicine is a second dose", async ({ app }) => {
  await importPast(app, "2026-04-02 08:00,2026-04-02 12:00", "Sumatriptan,50 mg,2026-04-02 08:00");
  await openDay(app, "2026-04-02");
  await app.id("day-attack").click();
  await app.id("add-dose").click();
  await app.id("save-dose").click();
  await expect(app.text("Choose a medication.")).toBeVisible();
  await app.button("Add a medication").click();
  await expect(app.text("Choose a medication.")).toHaveCount(0);
  await app.field("Name").fill("Aspirin");
  await app.id("save-dose").click();
  await app.id("save-details").click();
  await app.id("day-attack").click();
  await expect(app.id("dose")).toHaveText([/^Sumatriptan 50 mg08:00/, /^Aspirin08:00/]);
});

test("doses follow an attack that is moved from 2 April to 26 March", async ({ app }) => {
  await importPast(app, "2026-04-02 08:00,2026-04-02 12:00", "Sumatriptan,50 mg,2026-04-02 08:00");
  await openDay(app, "2026-04-02");
  await app.id("day-attack").click();
  await app.field("Start").fill("2026-03-26T08:00");
  await app.field("End").fill("2026-03-26T12:00");
  await expect(app.text("1 dose moved with the attack.")).toBeInViewport();
  await app.id("save-details").click();
  await expect(app.id("save-details")).toHaveCount(0);
  await app.open("/insights");
  await app.expectFigures({ "medication-days": "0" });
  await app.id("previous-month").click();
  await app.expectFigures({ "medication-days": "1" });
});

test("a dose far from its attack is refused in view, and End leaves it ongoing", async ({
  app,
}) => {
  await importUsual(app);
  await app.quickLog(5);
  await chip(app.id("ongoing-card"), "Naproxen").click();
  await app.text("Ongoing for").click();
  const line = app.id("dose").getByRole("button").first();
  await line.click();
  await app.field("Time taken").fill("2026-03-08T14:00");
  await line.click();
  await app.field("Notes").fill("x".repeat(1900));
  await expect(app.text("1,900 of 2,000 characters")).toBeVisible();
  await app.id("end-attack").click();
  await expect(app.text("A dose must lie within a day of its attack.")).toBeInViewport();
  await expect(app.id("attack-summary")).toHaveText(/^Ongoing/);

  await app.field("Time taken").fill("2026-04-08T13:00");
  await app.field("Notes").hover();
  await app.id("end-attack").click();
  await expect(app.id("attack-summary")).toHaveText(/^Ended/);
  await expect(app.id("attack-summary")).toBeInViewport();
  await expect(app.id("relief-3")).toBeInViewport();
});

test("in Berlin, the end of a New York attack is changed on New York's clock", async ({ app }) => {
  await importPast(app, "2026-04-02T08:00:00-04:00,2026-04-02T18:00:00-04:00");
  await openDay(app, "2026-04-02");
  await app.id("day-attack").click();
  await expect(app.text("UTC−4")).toHaveCount(2);
  await app.field("End").fill("");
  await app.field("End").fill("2026-04-02T18:30");
  await expect(app.id("attack-summary")).toHaveText("Ended 18:30 · lasted 10 h 30 min");
});

test("an ongoing attack ends where a new one began, also one that is edited into this week", async ({
  app,
}) => {
  await importPast(app, "2026-03-20 08:00,");
  await app.quickLog(3);
  await app.returnAt(today("22:00"));
  await app.id("log-migraine").click();
  await app.id("earlier-4h").click();
  await app.id("save-attack").click();
  await app.button("End it at 18:00").click();
  await app.id("finish").click();

  await app.id("unended-card").click();
  await app.field("Start").fill("2026-04-08T21:00");
  await app.id("save-details").click();
  await app.button("End it at 21:00").click();
  await expect(app.id("ongoing-card")).toContainText("Ongoing for 1 h");
  expect((await stored(app)).attacks.map(({ endAt }) => endAt)).toEqual([
    today("18:00"),
    today("21:00"),
    "",
  ]);
});

test("a mouse drag on the slider stays where it ends", async ({ app }) => {
  await app.openSheetToRest();
  await app.id("severity-2").hover();
  const { x, y } = await app.id("severity-9").boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + 12, y + 30, { steps: 8 });
  await app.page.mouse.up();
  await app.page.waitForTimeout(200);
  await expect(app.id("save-attack")).toHaveText("Save severity 9");
  await app.id("severity-2").click();
  await expect(app.id("save-attack")).toHaveText("Save severity 2");
});

test("a quick drag reaches the stop where it ends, and past an end takes that end", async ({
  app,
}) => {
  await app.openSheetToRest();
  const { x, y } = await app.id("severity-8").boundingBox();
  for (const [to, severity] of [
    [x + 12, 8],
    [389, 10],
    [1, 0],
  ]) {
    await app.id("severity-4").hover();
    await app.page.mouse.down();
    await app.page.mouse.move(to, y + 30, { steps: 2 });
    // In a browser the gesture library does not report the one move that leaves the row.
    if (severity !== 8) await app.page.mouse.move(to, y + 31);
    await app.page.mouse.up();
    await expect(app.id("save-attack")).toHaveText(`Save severity ${severity}`);
  }
});

test("in Calm Mode, Finish appears exactly where Save was, and stays there", async ({ app }) => {
  await app.open("/settings");
  await app.id("calm-mode").click();
  await app.open("/");
  await app.openSheetToRest();
  await app.id("save-attack").hover();
  const { y } = await app.id("save-attack").boundingBox();
  const tops = await app.id("save-attack").evaluate(async (save) => {
    const seen = [];
    save.click();
    while (seen.length < 20) {
      await new Promise(requestAnimationFrame);
      const finish = document.querySelector('[data-testid="finish"]');
      if (finish) seen.push(Math.round(finish.getBoundingClientRect().top));
    }
    return [...new Set(seen)];
  });
  expect(tops).toEqual([Math.round(y)]);
});

test("on a small phone, the whole ongoing card is in sight", async ({ newApp }) => {
  const app = await newApp({ viewport: { width: 375, height: 647 } });
  await app.start(today("14:00"));
  await importUsual(app);
  await app.quickLog(7);
  await expect(app.id("end-attack")).toBeVisible();
  await expect(app.id("ongoing-card")).toBeInViewport({ ratio: 1 });
});
