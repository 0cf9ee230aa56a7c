import { describe, expect, test } from "@jest/globals";

import { TYPICAL, at, attack, day, period, range } from "@/domain/examples.test.support";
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
    expect(tableIn(await report(), "medication")).toEqual([
      ["Medicine", "Mean relief", "Total days", "Mar* 2026", "Apr 2026", "May* 2026"],
      ["aspirin", "1.5", "2", "1", "0", "1"],
      ["Zolmitriptan", "1.7", "4", "3", "1", "0"],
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
      ["Around your period", "18 of 94", "7 of 9", "×4.1 more likely. Consistent pattern"],
      ["Menstrual", "20 of 94", "5 of 9", "×2.6 more likely. Could be chance"],
      ["Follicular", "26 of 94", "0 of 9", "No attacks"],
      ["Ovulatory", "9 of 94", "1 of 9", "×1.2 more likely. Could be chance"],
      ["Luteal", "39 of 94", "3 of 9", "×0.8 as likely"],
    ]);
  });

  test("the answer and its count come first, and the attacks with their cycle days last", async () => {
    const html = await report("01-01");
    expect(inside("h2", html)).toEqual([
      "Summary",
      "By month",
      "Medication use",
      "Cycle phases",
      "Cycle by cycle",
      "Attacks",
    ]);
    expect(textOf(html.split("By month")[0])).toContain(
      "Your attacks cluster around your period An attack began around 4 of your 4 periods since January. Chance alone would give about 1.",
    );
    const cycleDays = [...html.matchAll(/Cycle day (\d+)/g)].map(([, day]) => Number(day));
    expect(cycleDays).toEqual([2, 14, 28, 19, 28, 2, 2]);
  });

  test("a range of one cycle and a bit gives its own counts, and no ratios", async () => {
    const html = await report("03-01");
    expect(tableIn(html, "phases").slice(1)).toEqual([
      ["Around your period", "9 of 39", "3 of 3", ""],
      ["Menstrual", "10 of 39", "2 of 3", ""],
      ["Follicular", "12 of 39", "0 of 3", ""],
      ["Ovulatory", "3 of 39", "0 of 3", ""],
      ["Luteal", "14 of 39", "1 of 3", ""],
    ]);
    expect(html).toMatch(/Not enough data.*1 of 3 complete cycles.*3 of 6 attacks/);
  });
});

describe("with one attack, in March, that was never ended", () => {
  const report = async (dates) => {
    const { database } = await Device.install(makeWorld());
    await addAttack(database, attack(at("03-10"), null, { doses: [] }));
    return reportHtml(database, { range: dates, now: at("12-31"), typical: null });
  };

  test("earlier months are blank, and later ones are zero", async () => {
    expect(tableIn(await report(range("02-01", "04-30")), "months").slice(1)).toEqual([
      ["February 2026", "Before the first logged attack"],
      ["March 2026", "1", "0", "1", "5.0", "5", "0"],
      ["April 2026", "0", "0", "0", "–", "–", "0"],
    ]);
    expect(tableIn(await report(range("04-01", "04-30")), "months")[1][1]).toBe("0");
  });

  test("the summary says how it is counted", async () => {
    expect(await report(range("03-01", "03-31"))).toContain(
      "1 attack with no end recorded, counted as one day and no hours.",
    );
  });

  test("years of months are split into tables that each have their headings", async () => {
    const html = await report({ from: day("01-01") - 730, to: day("12-31") });
    const months = html.split('<table class="months">').slice(1);
    expect(months.map((table) => table.includes("<th>Month</th>"))).toEqual([true, true, true]);
  });
});

test("where only the window has enough data, each phase says that it has not", async () => {
  const { database } = await Device.install(makeWorld());
  for (const start of ["01-05", "02-24", "04-18", "06-05"])
    await addPeriod(database, period(start));
  for (const date of ["01-06", "02-03", "02-23", "03-20", "04-18", "05-11", "06-06"]) {
    await addAttack(database, attack(at(`${date} 09:00`), at(`${date} 15:00`), { doses: [] }));
  }
  const html = await reportHtml(database, {
    range: range("01-01", "06-20"),
    now: at("06-20"),
    typical: TYPICAL,
  });
  expect(
    tableIn(html, "phases")
      .slice(1)
      .map((cells) => cells.at(-1)),
  ).toEqual(["×5.3 more likely. Consistent pattern", ...Array(4).fill("Not enough data")]);
});
