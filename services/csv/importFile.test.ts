import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import JSZip from "jszip";

import { Device, makeWorld } from "../../testing/Device";
import { generateDiary } from "../../testing/generateDiary";
import { storeDiary } from "../../testing/storeDiary";
import { deleteAll } from "../database/deleteAll";
import { exportZip } from "./exportZip";
import { importFile } from "./importFile";

const install = () => Device.install(makeWorld());
const load = (device, content, answer = "keep") => {
  const bytes = new Uint8Array(Buffer.from(content));
  const file = { name: "a.csv", size: bytes.length, bytes: async () => bytes };
  return importFile(device.database, file, { askAboutOlderRows: async () => answer });
};
const records = async (device) =>
  Object.values(await device.diary())
    .flat()
    .map((each) => ({ ...each, updatedAt: 0 }))
    .sort((a, b) => a.id.localeCompare(b.id));
const roundTrip = async (count, notes) => {
  const device = await install();
  const diary = generateDiary(9, { days: 90, attacks: count, doses: 2, periods: 2 }, device.now());
  await storeDiary(device.database, {
    ...diary,
    attacks: diary.attacks.map((each) => ({ ...each, notes })),
  });
  const before = await records(device);
  const zip = await exportZip(await device.diary());
  await deleteAll(device.database);
  expect((await load(device, zip)).skipped).toEqual([]);
  expect(await records(device)).toEqual(before);
};

test("export, Delete all and import return every record", async () => {
  const notes = fc.string({ unit: fc.constantFrom(..."\"\n;,=-'+@ a頭🤕") });
  await fc.assert(
    fc.asyncProperty(notes, (text) => roundTrip(3, text.trim())),
    { seed: 1, numRuns: 40 },
  );
});

test("quoted line breaks survive the edges of chunks", () =>
  roundTrip(500, `${'a "b",\n'.repeat(250)}c`));

test.each([
  "startDate;endDate\r\n14.03.2026;\r\n",
  "sep=,\nMy diary\n\nextra,Start Date\nx, 14 Mar 2026 \n",
  "endDate\tSTARTDATE\r\t3/14/2026\r",
  Buffer.from("\ufeffstartDate\n2026-03-14", "utf16le"),
])("file form %# is read, and adds nothing the second time", async (content) => {
  const device = await install();
  await load(device, content);
  await load(device, content);
  expect((await device.diary()).periods).toMatchObject([
    { startDate: "2026-03-14", endDate: null },
  ]);
});

test.each([
  ["2/3/2026", "ambiguous"],
  ["2026-02-30", "no such date"],
])("%s is skipped", async (date, cause) => {
  expect(await load(await install(), `startDate\n2026-01-05\n${date}\n2026-03-02`)).toMatchObject({
    imported: 2,
    skipped: [{ row: 3, cause: expect.stringContaining(cause) }],
  });
});

test.each([
  ["never closed", 'startDate\n2026-01-05\n"2026-02-02\n'],
  ["no severity column", "startAt,notes\n"],
  ["CSV UTF-8", Buffer.from("startDate,é", "latin1")],
  ["200,000 rows", `startDate\n${"2026-01-05\n".repeat(200_001)}`],
])("a file is refused with “%s”", async (cause, content) => {
  const device = await install();
  await expect(load(device, content)).rejects.toThrow(cause);
  expect((await device.diary()).periods).toEqual([]);
});

test.each([
  [60_000_000, "50 MB"],
  [100, "damaged"],
])("a megabyte declared as %d bytes is refused", async (size, cause) => {
  const zip = await new JSZip()
    .file("a.csv", "x".repeat(1e6))
    .generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
  zip.writeUInt32LE(size, zip.lastIndexOf("PK\x01\x02") + 24);
  await expect(load(await install(), zip)).rejects.toThrow(cause);
});

test.each([
  ["keep", "2026-03-01"],
  ["replace", "2026-01-01"],
  [null, "2026-03-01"],
])("older rows, answered with %s", async (answer, startDate) => {
  const device = await install();
  await load(device, "id,startDate\n1,2026-03-01");
  await load(device, "id,startDate,updatedAt\n1,2026-01-01,2026-01-01T00:00Z", answer);
  expect((await device.diary()).periods).toMatchObject([{ startDate }]);
});

test("a kill between two writes of one file leaves none of it", async () => {
  const device = await install();
  const rows = Array.from({ length: 600 }, (_, index) => `${index},2026-01-05`);
  await new Promise((resolve) => {
    let writes = 0;
    device.onStatement = (source) =>
      source.startsWith("INSERT") && ++writes === 3 && resolve(device.kill());
    void load(device, ["id,startDate", ...rows].join("\n"));
  });
  await device.launch();
  expect((await device.diary()).periods).toEqual([]);
});

test.each(["2026-03-14 21:30+01:00,7.0", "14/03/2026 9:30 PM +0100, 7 "])(
  "the attack %s is read",
  async (row) => {
    const device = await install();
    await load(device, `startAt,severity\n${row}`);
    expect((await device.diary()).attacks).toMatchObject([
      { startAt: "2026-03-14T21:30:00+01:00", severity: 7 },
    ]);
  },
);

test("in a re-zipped folder, a blank severity skips the attack and its dose", async () => {
  const zip = new JSZip()
    .file("__MACOSX/diary/._attacks.csv", "\0")
    .file("diary/medications.csv", "attackId,medication,takenAt\n1,Ibuprofen,2026-03-14 09:00")
    .file("diary/attacks.csv", "id,startAt,severity\n1,2026-03-14 08:00,\n2,2026-03-15 08:00,0");
  expect(
    await load(await install(), await zip.generateAsync({ type: "uint8array" })),
  ).toMatchObject({
    imported: 1,
    withoutEnd: 1,
    skipped: [
      { file: "attacks.csv", row: 2, cause: expect.stringContaining("severity is blank") },
      { file: "medications.csv", row: 2, cause: "attackId 1. Its attack was skipped." },
    ],
  });
});

test("a new install gets all 30 periods, and no second set of starter tags", async () => {
  const shape = { days: 850, attacks: 3, doses: 2, periods: 30, tags: 3 };
  const device = await install();
  const summary = await load(device, await exportZip(generateDiary(9, shape, device.now())));
  expect(summary.skipped).toEqual([]);
  expect(Object.values(await device.diary()).map((list) => list.length)).toEqual([3, 2, 30, 6 + 3]);
});
