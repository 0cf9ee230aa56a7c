import { afterEach, describe, expect, jest, test } from "@jest/globals";

import { splitOpenAttacks } from "@/domain/attacks";
import { dateOf, dayOf, timestampAt } from "@/domain/days";
import { inTimeZone } from "@/domain/examples.test.support";
import { fieldsOfSpan, joinPeriods } from "@/domain/periods";
import { listTags, tagNames } from "@/domain/tags";
import { addPeriod } from "@/services/database/diary/periodWrites";
import { addTag } from "@/services/database/diary/tagWrites";

import { imported, install, load, storedRows, zipOf } from "./importing.test.support";
import { describeSummary } from "./summary";

// Sheets as people keep them, rather than as the app exports them. Today is 1 June 2026.

const sheet = (...lines) => lines.join("\n");
const linesOf = (summary) => describeSummary(summary).lines;
const spansOf = (periods) =>
  joinPeriods(periods).map((span) => Object.values(fieldsOfSpan(span)).join(" to "));

describe("headers", () => {
  test.each(["start", "Started", "Start Date", "startDate", "DATE", "Day"])(
    "%s beside a severity is an attack's start, and no period is touched",
    async (title) => {
      const device = await install();
      await addPeriod(device.database, { startDate: "2026-05-04", endDate: "2026-05-08" });
      await load(
        device,
        sheet(
          `${title},End Date,Severity,Symptom,Trigger`,
          "2026-05-04 06:00,2026-05-04 13:00,7,aura,sleep",
        ),
      );
      const { attacks, periods, tags } = await device.diary();
      expect(attacks).toMatchObject([{ severity: 7, endAt: expect.stringContaining("T13:00") }]);
      const { symptomIds, triggerIds } = attacks[0];
      expect(tagNames([...symptomIds, ...triggerIds], listTags(tags))).toEqual(["aura", "sleep"]);
      expect(spansOf(periods)).toEqual(["2026-05-04 to 2026-05-08"]);
    },
  );

  test.each(["Start Date,End Date", "startDate,endDate,notes", "Start,End,Flow"])(
    "%s is periods",
    async (header) => {
      const { periods } = await imported(sheet(header, "2026-05-04,2026-05-08"));
      expect(spansOf(periods)).toEqual(["2026-05-04 to 2026-05-08"]);
    },
  );

  test.each([
    ["Date", "2026-05-04"],
    ["Start,End", "2026-05-04,2026-05-05"],
    ["Start Date,End Date,Notes", "2026-05-04,2026-05-05,bad night"],
    ["Start Date,End Date,Stärke", "2026-05-04,2026-05-05,6"],
    ["Start Date,End Date", "2026-05-04 09:00,2026-05-04 15:00"],
    ["startDate,endDate,Level", "2026-05-04 09:00,2026-05-04 15:00,6"],
    ["Date,Headache,Cycle day", "2026-05-04,7,12"],
    ["Start Date,End Date,Level,On period?", "2026-05-04,2026-05-04,7,yes"],
    ["Start,End,Level,Flow", "2026-05-04,2026-05-04,7,light"],
    ["Date,Period", "2026-05-04,no"],
    ["Date,Flow", "2026-05-04,none"],
  ])("%s over %s could be either, and is refused", async (header, row) => {
    const device = await install();
    await expect(load(device, sheet(header, row))).rejects.toThrow(
      /could hold attacks or periods.*add a severity column.*startDate/,
    );
    expect(await storedRows(device)).toEqual([]);
  });

  test.each([
    ["Jour;Douleur;medication", "no startAt or severity", "“Jour”, “Douleur”, “medication”"],
    ["Päivä,Kipu", "no startAt or severity", "“Päivä”, “Kipu”"],
    ["startDate,endDate,Pain level", "no severity", "“startDate”, “endDate”, “Pain level”"],
  ])("%s is refused with the headers found and those needed", async (header, lack, found) => {
    await expect(imported(sheet(header, "2026-05-04"))).rejects.toThrow(
      new Error(
        `a.csv has ${lack} column. Its headers are ${found}. Attacks need startAt and severity, and periods need startDate.`,
      ),
    );
  });

  test("every column that is not read is named, with a title or without", async () => {
    const { summary, attacks } = await imported(
      sheet("Day,Date,Pain,Tablets,,Note,", "Monday,2026-05-04 06:00,3,two,rain,slept it off,"),
    );
    expect(attacks).toMatchObject([{ notes: "slept it off" }]);
    expect(linesOf(summary)).toContain("Not read from a.csv: Day, Tablets, column 5.");
  });
});

describe("numbered rows", () => {
  const LAST_YEAR = sheet("id,start,pain", "1,2025-08-02 10:00,3", "2,2025-11-17 18:00,8");
  const THIS_YEAR = sheet("id,start,pain", "1,2026-02-21 05:00,6");
  const DOSES = sheet(
    "attackId,medication,takenAt",
    "1,Aspirin,2026-02-21 06:00",
    "1.0,Aspirin,2025-08-03 09:00",
    "2,Aspirin,2026-02-21 07:00",
  );

  test.each([
    ["one by one", async () => [LAST_YEAR, THIS_YEAR, DOSES]],
    [
      "in a zip",
      async () => [await zipOf({ "a.csv": LAST_YEAR, "b.csv": THIS_YEAR, "c.csv": DOSES })],
    ],
  ])("of two years, imported %s, are all kept, each with its doses", async (_, filesOf) => {
    const device = await install();
    let summary;
    for (const file of await filesOf()) summary = await load(device, file);
    const { attacks, doses } = await device.diary();
    expect(attacks.map(({ severity }) => severity)).toEqual([3, 8, 6]);
    expect(doses.map(({ attackId }) => attackId)).toEqual([attacks[0].id, attacks[2].id]);
    expect(summary.skipped).toMatchObject([{ row: 4, cause: expect.stringMatching(/No attack/) }]);
  });

  test("a dose that lies days from its attack is skipped, as the form would refuse it", async () => {
    const { device } = await imported(THIS_YEAR);
    const { skipped } = await load(
      device,
      "attackId,medication,takenAt\n1,Aspirin,2026-02-25 06:00",
    );
    expect(skipped).toMatchObject([{ cause: expect.stringContaining("within a day") }]);
  });

  test("a time that was corrected in the sheet updates its attack", async () => {
    const { device, attacks } = await imported(THIS_YEAR);
    await load(device, THIS_YEAR.replace("05:00", "05:30"));
    expect((await device.diary()).attacks).toMatchObject([
      { id: attacks[0].id, startAt: expect.stringContaining("T05:30") },
    ]);
  });

  test("a row that is inserted above another does not take that one's record", async () => {
    const { device } = await imported(THIS_YEAR);
    await load(device, sheet("id,start,pain", "1,2026-02-21 01:00,2", "2,2026-02-21 05:00,6"));
    expect((await device.diary()).attacks.map(({ severity }) => severity).sort()).toEqual([2, 6]);
  });

  test("a second list of tags renames none of the first", async () => {
    const { device } = await imported("id,kind,name\n1,trigger,heat");
    await load(device, "id,kind,name\n1,trigger,noise");
    expect((await device.diary()).tags).toHaveLength(6 + 2);
  });
});

describe("periods", () => {
  const UUID = "00000000-0000-4000-8000-00000000000";

  test.each([
    ["2027-02-14", "more than 10 days ahead"],
    ["2026-03-14", "runs into the period that began on 10 Mar 2026"],
  ])("one that ends on %s is skipped, and hides no other", async (end, cause) => {
    const { summary, periods } = await imported(
      sheet("startDate,endDate", `2026-02-10,${end}`, "2026-03-10,2026-03-13", "2026-04-07,"),
    );
    expect(summary.skipped).toMatchObject([{ row: 2, cause: expect.stringContaining(cause) }]);
    expect(spansOf(periods)).toEqual(["2026-03-10 to 2026-03-13", "2026-04-07 to "]);
  });

  test("one that runs into a period of the diary is skipped too", async () => {
    const { device } = await imported("startDate\n2026-03-10");
    const { skipped } = await load(device, "startDate,endDate\n2026-02-10,2026-03-14");
    expect(skipped).toMatchObject([{ cause: expect.stringContaining("runs into") }]);
  });

  test("days of bleeding, in any order, are one period each run, which can grow", async () => {
    const days = ["05-02", "04-30", "05-01", "05-01", "04-02", "04-03", "03-05"];
    const content = sheet("startDate", ...days.map((day) => `2026-${day}`));
    const { device, summary, periods } = await imported(content);
    expect(periods).toMatchObject([
      { startDate: "2026-03-05", endDate: null },
      { startDate: "2026-04-02", endDate: "2026-04-03" },
      { startDate: "2026-04-30", endDate: "2026-05-02" },
    ]);
    expect(linesOf(summary)).toEqual([
      "3 periods.",
      "4 rows continued the period of an earlier row.",
    ]);
    await load(device, sheet(content, "2026-05-03"));
    expect(spansOf((await device.diary()).periods).at(-1)).toBe("2026-04-30 to 2026-05-03");
  });

  test("two rows that adjoin read as one period", async () => {
    const { summary, periods } = await imported(
      sheet("startDate,endDate", "2026-04-10,2026-04-21", "2026-04-22,2026-04-24"),
    );
    expect(spansOf(periods)).toEqual(["2026-04-10 to 2026-04-24"]);
    expect(linesOf(summary)).toEqual([
      "1 period.",
      "1 row continued the period of an earlier row.",
    ]);
  });

  test("rows with a UUID are stored as they are", async () => {
    const rows = ["2026-02-10,2027-02-14", "2026-03-10,", "2026-03-11,"];
    const { periods } = await imported(
      sheet("id,startDate,endDate", ...rows.map((row, index) => `${UUID}${index},${row}`)),
    );
    expect(periods.map(({ startDate, endDate }) => [startDate, endDate].join())).toEqual(rows);
  });
});

describe("times in Denver", () => {
  inTimeZone("America/Denver", -7);
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["2026-05-09,", "2026-05-09T12:00:00", "2026-05-09T12:00:00"],
    ["2026-05-09,2026-05-10", "2026-05-09T12:00:00", "2026-05-10T12:00:00"],
    ["2026-05-09 19:00,2026-05-09", "2026-05-09T19:00:00", "2026-05-09T19:00:00"],
    // It is six in the morning of that day.
    ["2026-06-01,", "2026-06-01T12:00:00", "2026-06-01T12:00:00"],
  ])("the dates %s are at noon, and counted in the summary", async (cells, start, end) => {
    const { summary, attacks } = await imported(`start,end,pain\n${cells},4`);
    expect(attacks).toMatchObject([{ startAt: `${start}-06:00`, endAt: `${end}-06:00` }]);
    expect(linesOf(summary)).toContain("1 attack with no time of day, put at noon.");
  });

  test("years of dates alone leave no attack waiting for its end", async () => {
    const today = dayOf("2026-06-01");
    const rows = Array.from({ length: 2500 }, (_, back) => `${dateOf(today - back)},${back % 11}`);
    const { device, summary, attacks } = await imported(sheet("Date,Pain", ...rows));
    expect(summary).toMatchObject({ imported: 2500, skipped: [], withoutEnd: 0 });
    const open = attacks.filter(({ endAt }) => endAt === null);
    expect(splitOpenAttacks(open, timestampAt(device.now()))).toEqual({
      ongoing: null,
      unended: [],
    });
  });

  test("a second attack on a date alone is skipped, with the remedy", async () => {
    const { summary } = await imported("date,pain\n2026-05-09,4\n2026-05-09,7");
    expect(summary.skipped).toMatchObject([
      { row: 3, cause: expect.stringMatching(/repeats row 2.*give their times/) },
    ]);
  });

  test.each([
    ["2026-05-01T03:15:20Z", "2026-04-30T21:15:20-06:00"],
    ["2026-01-01 03:15 UTC", "2025-12-31T20:15:00-07:00"],
    ["2026-05-01T03:15+00:00", "2026-05-01T03:15:00+00:00"],
    ["2026-05-01T03:15+14", "2026-05-01T03:15:00+14:00"],
  ])("%s is %s", async (time, startAt) => {
    expect((await imported(`startAt,severity\n${time},4`)).attacks).toMatchObject([{ startAt }]);
  });

  test.each(["+25:00", "-14:01", "+01:60"])(
    "the offset %s is refused, also by an engine that would take it",
    async (offset) => {
      const { parse } = Date;
      jest.spyOn(Date, "parse").mockImplementation((text) => parse(text.replace(offset, "Z")));
      const time = `2026-05-01T03:15${offset}`;
      const { summary } = await imported(
        sheet("startAt,severity,updatedAt", `${time},4,`, `2026-05-02 03:15,4,${time}`),
      );
      const cause = expect.stringContaining("no such time zone");
      expect(summary.skipped).toMatchObject([{ cause }, { cause }]);
    },
  );

  test.each(["1970/01/01", "20.05.2026"])("the date %s will do as a stamp", async (stamp) => {
    const { summary } = await imported(`kind,name,updatedAt\ntrigger,heat,${stamp}`);
    expect(summary).toMatchObject({ imported: 1, skipped: [] });
  });
});

describe("lists", () => {
  const symptomsOn = async (device) => {
    const { attacks, tags } = await device.diary();
    return tagNames(attacks[0].symptomIds, listTags(tags));
  };
  const withSymptoms = (list) => `start,pain,symptoms\n2026-05-09 08:00,4,"${list}"`;

  test("are split at commas and semicolons", async () => {
    const { device, tags } = await imported(withSymptoms("Aura,thirst; light sensitivity, "));
    expect(await symptomsOn(device)).toEqual(["aura", "thirst", "light sensitivity"]);
    expect(tags).toHaveLength(6 + 1);
  });

  test("keep a name with a comma that the diary or the zip has", async () => {
    const device = await install();
    await addTag(device.database, "symptom", "cold, damp hands");
    const zip = await zipOf({
      "tags.csv": 'kind,name\nsymptom,"red, sore eye"',
      "attacks.csv": withSymptoms("Cold, damp hands;red, sore eye"),
    });
    await load(device, zip);
    expect(await symptomsOn(device)).toEqual(["cold, damp hands", "red, sore eye"]);
  });

  test("a name that shows nothing is refused, as in the app", async () => {
    const { summary, tags } = await imported(withSymptoms("thirst;\u200b"));
    expect(summary.skipped).toHaveLength(1);
    expect(tags).toHaveLength(6);
  });
});
