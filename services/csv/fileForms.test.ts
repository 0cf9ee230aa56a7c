import { describe, expect, test } from "@jest/globals";

import { inTimeZone } from "@/domain/examples.test.support";
import { listTags, tagNames } from "@/domain/tags";

import { imported, load, storedRows, zipOf } from "./importing.test.support";

const ROWS = [
  ["startAt", "endAt", "severity", "notes"],
  ["2026-03-14T21:30:00+01:00", "2026-03-15T06:00:00+01:00", "7", "café 🤕"],
  ["2026-04-02T08:05:00+02:00", "", "0", ""],
];
const ATTACKS = [
  { startAt: ROWS[1][0], endAt: ROWS[1][1], severity: 7, notes: "café 🤕" },
  { startAt: ROWS[2][0], endAt: null, severity: 0, notes: "" },
];

const written = (rows, delimiter = ",", lineEnd = "\n") =>
  rows.map((cells) => cells.join(delimiter) + lineEnd).join("");
const CLEAN = written(ROWS);
const withHeader = (...header) => written([header, ...ROWS.slice(1)]);
const withDates = (...dates) => CLEAN.replace(/2026-\d\d-\d\dT/g, () => `${dates.shift()} `);
const utf16 = () => Buffer.from(`\ufeff${CLEAN}`, "utf16le");

test.each([
  ["commas", CLEAN],
  ["semicolons", written(ROWS, ";")],
  ["tabs", written(ROWS, "\t")],
  ["CRLF line ends", written(ROWS, ",", "\r\n")],
  ["CR line ends", written(ROWS, ",", "\r")],
  ["mixed line ends", CLEAN.replace("\n", "\r\n").replace("🤕\n", "🤕\r")],
  ["no last line end", CLEAN.trimEnd()],
  ["a UTF-8 byte-order mark", `\ufeff${CLEAN}`],
  ["little-endian UTF-16", utf16()],
  ["big-endian UTF-16", utf16().swap16()],
  ["blank rows", `\n${written(ROWS, ",", "\n\n,,,\n  \n")}`],
  ["a title", `My diary, spring 2026\n${CLEAN}`],
  ["a sep= line", `sep=;\n${written(ROWS, ";")}`],
  ["a sep= line and a title", `sep=,\nMy diary\n\n${CLEAN}`],
  ["headers in any case", withHeader("STARTAT", "endat", "Severity", "NoTeS")],
  ["headers with any spacing", withHeader("Start At", " end_at ", "severity ", " notes")],
  ["columns in any order", written(ROWS.map((cells) => [...cells].reverse()))],
  ["extra columns", written(ROWS.map((cells) => ["weather", ...cells, "mood"]))],
  ["spaces around values", written(ROWS.map((cells) => cells.map((cell) => ` ${cell}  `)))],
  ["quotes around values", written(ROWS.map((cells) => cells.map((cell) => `"${cell}"`)))],
  ["7.0", CLEAN.replace(",7,", ",7.0,")],
  ["full-width digits", CLEAN.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit])],
  ["everyday headers", withHeader("Started", "Ended", "Pain (0-10)", "Note")],
  ["the headers of a period's dates", withHeader("Start Date", "End Date", "Intensity", "Notes")],
  ["a space for the T", withDates("2026-03-14", "2026-03-15", "2026-04-02")],
  ["no seconds", CLEAN.replaceAll(":00+", "+")],
  ["a 12-hour clock", CLEAN.replace("T21:30:00+01:00", " 9:30 PM +0100")],
  ["dotted dates", withDates("14.03.2026", "15.03.2026", "02.04.2026")],
  ["named months", withDates("14 Mar 2026", "15 Mar 2026", "2 Apr 2026")],
  ["slash dates, day first", withDates("14/03/2026", "15/3/2026", "2/4/2026")],
  ["slash dates, month first", withDates("03/14/2026", "3/15/2026", "4/2/2026")],
])("a file with %s is read like a clean one, and only once", async (_, content) => {
  const { device, summary, attacks } = await imported(content);
  expect(summary).toMatchObject({ imported: 2, skipped: [] });
  expect(attacks).toMatchObject(ATTACKS);
  await load(device, content);
  expect((await device.diary()).attacks).toEqual(attacks);
});

test.each([",", ";", "\t"])("spaces between %j and a quoted cell are passed over", async (mark) => {
  const notes = `she said${mark} "rest" ${mark}\n "now"`;
  const rows = [
    ["start", `"sun${mark} rain"`, "pain", "symptoms", "notes"],
    ['"2026-03-14 08:00"', "sun", "7", '"nausea, aura"', `"${notes.replaceAll('"', '""')}" `],
  ];
  const { attacks, tags } = await imported(written(rows, ` ${mark} `));
  expect(attacks).toMatchObject([{ severity: 7, notes }]);
  expect(tagNames(attacks[0].symptomIds, listTags(tags))).toEqual(["nausea", "aura"]);
});

test.each([
  ["at its top", { "attacks.csv": CLEAN }],
  ["under another name", { "periods.csv": CLEAN }],
  ["inside a folder", { "My diary/attacks.csv": CLEAN }],
  [
    "beside macOS's extra entries",
    { "__MACOSX/._attacks.csv": "\0\x05", ".DS_Store": "\0", "attacks.csv": CLEAN },
  ],
])("a zip with the file %s is read", async (_, files) => {
  expect((await imported(await zipOf(files))).attacks).toMatchObject(ATTACKS);
});

test.each([
  ["a later row", "startDate\n2/3/2026\n30/3/2026", "2026-03-02"],
  ["another column", "startDate,endDate\n2/10/2026,2/14/2026", "2026-02-10"],
])("%s settles day against month", async (_, content, startDate) => {
  const { summary, periods } = await imported(content);
  expect(summary.skipped).toEqual([]);
  expect(periods[0].startDate).toBe(startDate);
});

test.each([
  ["2/3/2026", "ambiguous"],
  ["2026-02-30", "no such date"],
  ["30.02.2026", "no such date"],
  ["30 Feb 2026", "no such date"],
  ["46095", "Write the date as"],
])("the date %s is not guessed: its row is skipped", async (date, cause) => {
  const { summary, periods } = await imported(`startDate\n2026-01-05\n${date}\n2026-03-02`);
  expect(summary).toMatchObject({
    imported: 2,
    skipped: [{ row: 3, cause: expect.stringContaining(cause) }],
  });
  expect(periods.map(({ startDate }) => startDate)).toEqual(["2026-01-05", "2026-03-02"]);
});

test.each([
  ["0026-03-14", "no such date"],
  ["09:00", "date and time in one cell"],
])("an attack that starts at %s is skipped", async (start, cause) => {
  const { summary } = await imported(`start,pain\n${start},5`);
  expect(summary.skipped).toMatchObject([{ cause: expect.stringContaining(cause) }]);
});

test("dotted dates are not read day first in a file that shows only the other order", async () => {
  const { summary } = await imported("startDate\n01.14.2026\n03.02.2026");
  const cause = expect.stringContaining("ambiguous");
  expect(summary).toMatchObject({ imported: 0, skipped: [{ cause }, { cause }] });
});

test("one slip among dotted dates that put the day first costs only its own row", async () => {
  const { periods } = await imported("startDate\n14.01.2026\n02.13.2026\n03.04.2026");
  expect(periods.map(({ startDate }) => startDate)).toEqual(["2026-01-14", "2026-04-03"]);
});

test("slash dates in both orders settle nothing", async () => {
  const { summary } = await imported("startDate\n14/1/2026\n2/20/2026\n4/5/2026");
  expect(summary.skipped).toMatchObject([{ row: 4, cause: expect.stringContaining("ambiguous") }]);
});

test.each([
  ["an unclosed quote", 'startDate\n2026-01-05\n"2026-02-02\n', /never closed, in row 3.*close it/],
  ["no severity", "startAt,notes\n2026-03-14 08:00,a", /no severity column.*“startAt”, “notes”/],
  ["no start", "severity,notes\n5,a", /no startAt column.*need startAt and severity/],
  [
    "no period start",
    "id,endDate\n1,2026-01-05",
    /no startAt or severity column.*periods need startDate/,
  ],
  [
    "no medicine or time",
    "attackId,dose\n1,a",
    /no medication or takenAt column.*needs attackId, medication, takenAt/,
  ],
  ["no tag kind", "name,archived\na,false", /no kind column.*needs kind, name/],
  ["a doubled column", "startDate,Start date\n2026-01-05,2026-01-06", /two startDate columns/],
  ["no header", "2026-01-05,2026-01-09", /Its headers are “2026-01-05”, “2026-01-09”/],
  ["nothing in it", "", /\.csv is empty\.$/],
  ["only blank rows", "\ufeff\n,,\n ", /\.csv is empty\.$/],
  ["UTF-16 with no mark", Buffer.from("startDate", "utf16le"), /not UTF-8.*save it as CSV UTF-8/],
  ["Latin-1 text", Buffer.from("startDate,é", "latin1"), /not UTF-8.*save it as CSV UTF-8/],
])("a file with %s is refused whole, alone or in a zip", async (_, content, message) => {
  const { device } = await imported("startDate");
  const zip = await zipOf({ "attacks.csv": CLEAN, "bad.csv": content });
  await expect(load(device, content)).rejects.toThrow(message);
  await expect(load(device, zip)).rejects.toThrow(message);
  expect(await storedRows(device)).toEqual([]);
});

test("a workbook and a zip that was cut short are refused", async () => {
  const workbook = await zipOf({ "xl/workbook.xml": "<workbook/>" });
  await expect(imported(workbook)).rejects.toThrow(/holds no CSV.*save it as CSV UTF-8/);
  const zip = await zipOf({ "attacks.csv": CLEAN });
  await expect(imported(zip.subarray(0, -30))).rejects.toThrow("damaged");
});

// Each night runs from 22:00 to 06:00, and the clocks change during it.
describe.each([
  ["America/Los_Angeles", -8, "2026-03-07", "-08:00", "2026-03-08", "-07:00"],
  ["America/Los_Angeles", -8, "2025-11-01", "-07:00", "2025-11-02", "-08:00"],
  ["Europe/Berlin", 1, "2026-03-28", "+01:00", "2026-03-29", "+02:00"],
  ["Europe/Berlin", 1, "2025-10-25", "+02:00", "2025-10-26", "+01:00"],
  ["Australia/Lord_Howe", 11, "2026-04-04", "+11:00", "2026-04-05", "+10:30"],
])("in %s (%d), on the night after %s", (zone, january, eve, before, morning, after) => {
  inTimeZone(zone, january);

  test("each time without an offset takes that of its own moment", async () => {
    const { attacks, doses } = await imported(
      await zipOf({
        "attacks.csv": `id,startAt,endAt,severity\n1,${eve} 22:00,${morning} 06:00,5`,
        "medications.csv": `attackId,medication,takenAt\n1,Aspirin,${morning} 00:30`,
      }),
    );
    expect(attacks).toMatchObject([
      { startAt: `${eve}T22:00:00${before}`, endAt: `${morning}T06:00:00${after}` },
    ]);
    expect(doses).toMatchObject([{ takenAt: `${morning}T00:30:00${before}` }]);
  });

  test("a time with an offset, and a period's date, stay as written", async () => {
    const { attacks, periods } = await imported(
      await zipOf({
        "attacks.csv": `startAt,severity\n${eve} 23:30+05:45,5`,
        "periods.csv": `startDate,endDate\n${eve},${morning} 00:00`,
      }),
    );
    expect(attacks).toMatchObject([{ startAt: `${eve}T23:30:00+05:45` }]);
    expect(periods).toMatchObject([{ startDate: eve, endDate: morning }]);
  });
});

describe("in Berlin", () => {
  inTimeZone("Europe/Berlin", 1);

  test.each([
    ["skipped moves on by an hour", "2026-03-29 02:30", "2026-03-29T03:30:00+02:00"],
    ["repeated is the first of the two", "2025-10-26 02:30", "2025-10-26T02:30:00+02:00"],
  ])("a time that the clocks %s", async (_, time, startAt) => {
    expect((await imported(`startAt,severity\n${time},5`)).attacks).toMatchObject([{ startAt }]);
  });
});
