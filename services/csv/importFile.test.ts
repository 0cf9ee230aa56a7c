import { expect, jest, test } from "@jest/globals";

import { splitOpenAttacks } from "@/domain/attacks";
import { dateOf, timestampAt } from "@/domain/days";
import { recordsOn } from "@/testing/cloudKit/scenario";

import { importFile } from "./importFile";
import { imported, install, load, picked, storedRows, zipOf } from "./importing.test.support";
import { describeSummary } from "./summary";

const [A, B, C] = ["a", "b", "c"].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);

const WITHOUT_IDS = {
  "periods.csv": "startDate\n2026-01-05\n2026-02-02",
  "medications.csv":
    "attackId,medication,takenAt\n1,Aspirin,2026-03-14 09:00\n1,Aspirin,2026-03-14 13:00\n1,Ginger,2026-03-14 09:00",
  "attacks.csv": "id,startAt,severity,triggers\n1,2026-03-14 08:00,5,Weather;STRESS",
  "tags.csv": "kind,name,archived\ntrigger,Weather,true\nsymptom,Weather,false",
};

test("files are taken in the order that lets each refer to the one before", async () => {
  const { summary, attacks, doses, tags } = await imported(await zipOf(WITHOUT_IDS));
  const tagWith = (id) => tags.find((tag) => tag.id === id);
  expect(summary).toMatchObject({ imported: 8, skipped: [] });
  expect(attacks[0].triggerIds.map(tagWith)).toMatchObject([
    { kind: "trigger", name: "Weather", archived: true },
    { kind: "trigger", name: "stress" },
  ]);
  expect(doses.map(({ attackId }) => attackId)).toEqual(Array(3).fill(attacks[0].id));
  expect(tags).toHaveLength(6 + 4);
});

test("rows without ids add nothing the second time", async () => {
  const zip = await zipOf(WITHOUT_IDS);
  const { device } = await imported(zip);
  const before = await recordsOn(device);
  await load(device, zip);
  expect(await recordsOn(device)).toEqual(before);
});

test("a row without an id updates the attack that starts at the same instant", async () => {
  const { device, attacks } = await imported("startAt,severity\n2026-03-14 08:00+01:00,5");
  await load(device, "startAt,severity\n2026-03-14 07:00Z,9");
  expect((await device.diary()).attacks).toMatchObject([{ id: attacks[0].id, severity: 9 }]);
});

test("a matching id updates, and a column that the file lacks keeps its value", async () => {
  const { device } = await imported(`id,startAt,severity,notes\n${A},2026-03-14 08:00Z,5,kept`);
  await load(device, `id,startAt,severity\n${A.toUpperCase()},2026-03-15 08:00+00:00,9`);
  expect((await device.diary()).attacks).toMatchObject([
    { startAt: "2026-03-15T08:00:00+00:00", severity: 9, notes: "kept" },
  ]);
});

test.each([
  ["keep", ["2026-03-01", "2026-04-01", "2026-05-01"]],
  ["replace", ["2026-01-01", "2026-02-01", "2026-05-01"]],
  [null, ["2026-03-01", "2026-04-01"]],
])("older rows raise one question before any write, answered with %s", async (answer, starts) => {
  const header = "id,startDate,updatedAt";
  const { device } = await imported(
    `${header}\n${A},2026-03-01,2026-05-01\n${B},2026-04-01,2026-05-01`,
  );
  const before = await storedRows(device);
  const zip = await zipOf({
    "a.csv": `${header}\n${C},2026-05-01,\n${A},2026-01-01,2026-01-01T00:00Z`,
    "b.csv": `${header}\n${B},2026-02-01,2026-02-01T00:00Z`,
  });
  const askAboutOvertaken = jest.fn(async () => {
    expect(await storedRows(device)).toEqual(before);
    return answer;
  });
  await importFile(device.database, picked(zip), { askAboutOvertaken });
  expect(askAboutOvertaken.mock.calls).toMatchObject([[{ older: { period: 2 } }]]);
  expect((await device.diary()).periods.map(({ startDate }) => startDate)).toEqual(starts);
});

test("an older row that does not differ raises no question", async () => {
  const { device } = await imported("id,startDate,updatedAt\n1,2026-03-01,2026-05-01");
  const askAboutOvertaken = jest.fn();
  const file = picked("id,startDate,updatedAt\n1,2026-03-01,2026-01-01T00:00Z");
  await importFile(device.database, file, { askAboutOvertaken });
  expect(askAboutOvertaken).not.toHaveBeenCalled();
});

test("the summary names a skipped attack and its dose by file, spreadsheet row and cause", async () => {
  const { summary, doses, tags } = await imported(
    await zipOf({
      "diary/medications.csv": "attackId,medication,takenAt\n2,Ibuprofen,2026-03-14 09:00",
      "diary/attacks.csv":
        'id,startAt,severity,notes\n1,2026-03-13 08:00,0,"two\nlines"\n\n2,2026-03-14 08:00,,',
    }),
  );
  expect(describeSummary(summary)).toEqual({
    headline: "1 imported, 2 skipped",
    lines: [
      "1 attack.",
      "1 attack with no end.",
      expect.stringContaining("attacks.csv, row 4: severity is blank"),
      "medications.csv, row 2: attackId 2. Its attack was skipped.",
    ],
  });
  expect(doses).toEqual([]);
  expect(tags).toHaveLength(6);
});

test("rows with no end are all kept, and only the latest is ongoing", async () => {
  const { device, summary, attacks } = await imported(
    "startAt,severity\n2026-05-31 08:00Z,3\n2026-05-12 08:00Z,1\n2026-05-30 08:00Z,2",
  );
  expect(summary.withoutEnd).toBe(3);
  expect(splitOpenAttacks(attacks, timestampAt(device.now()))).toMatchObject({
    ongoing: { severity: 3 },
    unended: [{ severity: 2 }, { severity: 1 }],
  });
});

test("a long import reports progress in steps, up to the whole", async () => {
  const rows = Array.from({ length: 1200 }, (_, index) => `${index},${dateOf(index * 14)}`);
  const shares = [];
  await importFile((await install()).database, picked(["id,startDate", ...rows].join("\n")), {
    onProgress: (share) => shares.push(share),
  });
  expect(new Set(shares).size).toBeGreaterThan(3);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

test("the summary says what the rows were, and how many were already there", async () => {
  const { device } = await imported("date,pain\n2026-02-11 07:00,4");
  const zip = await zipOf({
    "a.csv": "start,end,pain\n2026-02-11 07:00,,4\n2026-02-20 07:00,2026-02-20 09:00,6",
    "b.csv": "startDate\n2026-02-09",
  });
  const firstLine = async () => describeSummary(await load(device, zip)).lines[0];
  expect(await firstLine()).toBe("2 attacks, 1 period; 1 was already there.");
  expect(await firstLine()).toBe("2 attacks, 1 period; 3 were already there, so nothing is new.");
});

test.each([
  ["database or disk is full", /stopped after 2 rows\. .*storage is full/],
  ["undefined is not a function", /stopped after 2 rows\. The app met an unexpected fault/],
])("a write that fails with “%s” is named for what it is", async (message, cause) => {
  const device = await install();
  let files = 0;
  device.onStatement = (source) => {
    if (source === "BEGIN" && ++files === 2) throw new Error(message);
  };
  await expect(load(device, await zipOf(WITHOUT_IDS))).rejects.toThrow(cause);
});
