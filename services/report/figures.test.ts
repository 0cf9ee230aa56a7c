import { describe, expect, test } from "@jest/globals";

import { TYPICAL, at, attack, period, range } from "@/domain/examples.test.support";
import { addAttack, deleteAttack } from "@/services/database/diary/attackWrites";
import { addPeriod } from "@/services/database/diary/periodWrites";
import { addTag } from "@/services/database/diary/tagWrites";
import { Device, makeWorld } from "@/testing/Device";

import { reportHtml } from "./reportHtml";

// Every expected figure was worked out from the rules, not taken from the app's output.

const textOf = (html) => html.replace(/<[^>]+>/g, "");
const inside = (tag, html) =>
  [...html.matchAll(new RegExp(`<${tag}\\b[^>]*>(.*?)</${tag}>`, "gs"))].map(([, inner]) => inner);

/** The cells of each row of the named table, its headings first. */
const tableIn = (html, name) =>
  inside("tr", html.split(`<table class="${name}">`)[1].split("</table>")[0]).map((row) =>
    inside("t[hd]", row).map(textOf),
  );

const partOf = (month, from, to) =>
  expect.stringMatching(new RegExp(`^${month}.*\\b${from}\\b.*\\b${to}\\b`));

describe("from 5 March to 20 May", () => {
  const report = async () => {
    const { database } = await Device.install(makeWorld());
    const log = async (start, end, severity, ...taken) => {
      const doses = [];
      for (const [name, time, relief, offset] of taken) {
        const medicationId = await addTag(database, "medication", name);
        doses.push({ id: time + name, medicationId, dose: "", takenAt: at(time, offset), relief });
      }
      return addAttack(database, attack(at(start), at(end), { severity, doses }));
    };
    // Began before the range: 1 day, 6 hours and the second dose fall inside it.
    await log(
      "03-04 18:00",
      "03-05 06:00",
      10,
      ["Zolmitriptan", "03-04 19:00", 0],
      ["Zolmitriptan", "03-05 01:00", 3],
    );
    // These overlap: 1 day and 6.5 hours together.
    await log(
      "03-10 08:00",
      "03-10 12:00",
      4,
      ["aspirin", "03-10 08:00", 1],
      ["aspirin", "03-10 11:00", 2],
    );
    await log("03-10 10:00", "03-10 14:30", 7, ["Zolmitriptan", "03-10 10:00", null]);
    // 4 hours in March and 6 in April. The first dose is of March as written, though of April in UTC.
    await log(
      "03-31 20:00",
      "04-01 06:00",
      8,
      ["Zolmitriptan", "03-31 23:30", 2, "-02:00"],
      ["Zolmitriptan", "04-01 05:00", 0],
    );
    // Runs past the range: 1 day, 2 hours and the first dose fall inside it.
    await log(
      "05-20 22:00",
      "05-21 10:00",
      0,
      ["aspirin", "05-20 23:00", null],
      ["aspirin", "05-21 08:00", 3],
    );
    await deleteAttack(
      database,
      await log("04-15 08:00", "04-15 09:00", 9, ["aspirin", "04-15 08:00", 3]),
    );
    return reportHtml(database, {
      range: range("03-05", "05-20"),
      now: at("06-01"),
      typical: null,
    });
  };

  test("the summary counts the whole range", async () => {
    expect(tableIn(await report(), "summary")[1]).toEqual(["5", "5", "4", "4.8", "8", "24.5"]);
  });

  test("the monthly table leads with days, and marks the part months", async () => {
    const [headings, ...months] = tableIn(await report(), "months");
    expect(headings.slice(1, 3)).toEqual(["Attack days", "Medication days"]);
    expect(months).toEqual([
      [partOf("March 2026", 5, 31), "3", "3", "3", "6.3", "8", "16.5"],
      ["April 2026", "1", "1", "0", "–", "–", "6"],
      [partOf("May 2026", 1, 20), "1", "1", "1", "0.0", "0", "2"],
    ]);
  });

  test("medication use gives each medicine's days, and the mean of the relief that was rated", async () => {
    const month = (name) => expect.stringContaining(name);
    expect(tableIn(await report(), "medication").slice(1)).toEqual([
      ["aspirin", "Whole range", "2", "1.5"],
      ["", month("March 2026"), "1", "1.5"],
      ["", month("May 2026"), "1", "–"],
      ["Zolmitriptan", "Whole range", "4", "1.7"],
      ["", month("March 2026"), "3", "2.5"],
      ["", month("April 2026"), "1", "0.0"],
    ]);
  });
});

describe("with four periods 28 days apart and seven attacks", () => {
  const report = async (from) => {
    const { database } = await Device.install(makeWorld());
    for (const start of ["01-05", "02-02", "03-02", "03-30"])
      await addPeriod(database, period(start));
    const attacks = ["01-06 01-07", "01-18", "02-01 02-02", "02-20", "03-01", "03-03", "03-31"];
    for (const [start, end = start] of attacks.map((days) => days.split(" "))) {
      await addAttack(database, attack(at(`${start} 09:00`), at(`${end} 15:00`), { doses: [] }));
    }
    return reportHtml(database, {
      range: range(from, "04-08"),
      now: at("04-08"),
      typical: TYPICAL,
    });
  };

  test("the phase breakdown gives counts and ratios", async () => {
    expect(tableIn(await report("01-01"), "phases").slice(1)).toEqual([
      ["Menstrual", "20", "5", "×2.6 more likely. Could be chance"],
      ["Follicular", "26", "0", "×0.0 as likely"],
      ["Ovulatory", "9", "1", "×1.2 more likely. Could be chance"],
      ["Luteal", "39", "3", "×0.8 as likely"],
      ["Around your period", "18", "7", "×4.1 more likely. Consistent pattern"],
      ["All tracked days", "94", "9", ""],
    ]);
  });

  test("a range of one cycle and a bit gives its own counts, and no ratios", async () => {
    const html = await report("03-01");
    expect(tableIn(html, "phases").slice(1)).toEqual([
      ["Menstrual", "10", "2", ""],
      ["Follicular", "12", "0", ""],
      ["Ovulatory", "3", "0", ""],
      ["Luteal", "14", "1", ""],
      ["Around your period", "9", "3", ""],
      ["All tracked days", "39", "3", ""],
    ]);
    expect(html).toMatch(/Not enough data.*1 of 3 complete cycles.*3 of 6 attacks/);
  });
});
