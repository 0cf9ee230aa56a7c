import { describe, expect, jest, test } from "@jest/globals";

import { importFile } from "./importFile";
import { imported, install, load, picked, storedRows, zipOf } from "./importing.test.support";
import { readTables } from "./readTables";
import { unpack } from "./unpack";

const MEGABYTE = 1024 * 1024;
const PERIOD = "startDate\n2026-01-05\n";

const expectRefusal = async (content, cause) => {
  const device = await install();
  await expect(load(device, content)).rejects.toThrow(cause);
  expect(await storedRows(device)).toEqual([]);
};

describe("50 MB", () => {
  /** Rewrites the unpacked size that the zip's directory gives for each of its files. */
  const declaring = (zip, size) => {
    for (let at = -1; (at = zip.indexOf("PK\x01\x02", at + 1)) >= 0;) {
      zip.writeUInt32LE(size, at + 24);
    }
    return zip;
  };

  test("a file one byte past it is refused unread, and one right at it is read", async () => {
    const { database } = await install();
    const bytes = jest.fn(picked(PERIOD).bytes);
    const pick = (size) => importFile(database, { name: "a.csv", size, bytes }, {});
    await expect(pick(50 * MEGABYTE + 1)).rejects.toThrow("more than 50 MB");
    expect(bytes).not.toHaveBeenCalled();
    expect(await pick(50 * MEGABYTE)).toMatchObject({ imported: 1 });
  });

  test("a small zip that truly unpacks past it is refused", async () => {
    const zip = await zipOf({ "a.csv": Buffer.alloc(50 * MEGABYTE + 1, "\n") });
    expect(zip.length).toBeLessThan(MEGABYTE / 10);
    await expectRefusal(zip, "more than 50 MB");
  });

  test("the files of a zip count together, before any is unpacked", async () => {
    const zip = await zipOf({ "a.csv": PERIOD, "b.csv": PERIOD });
    await expectRefusal(declaring(zip, 25 * MEGABYTE + 1), "more than 50 MB");
  });

  test.each([
    [0xfffffff0, "more than 50 MB"],
    [2 * MEGABYTE, "damaged"],
    [100, "damaged"],
    [0, /damaged|is empty/],
  ])("a megabyte that is declared as %d bytes is refused", async (size, cause) => {
    const zip = await zipOf({ "a.csv": PERIOD + "\n".repeat(MEGABYTE) });
    await expectRefusal(declaring(zip, size), cause);
  });

  test("a file beside the CSVs does not count", async () => {
    const zip = await zipOf({ "a.csv": PERIOD, "scan.pdf": "%PDF" });
    zip.writeUInt32LE(60 * MEGABYTE, zip.lastIndexOf("PK\x01\x02") + 24);
    expect((await imported(zip)).periods).toHaveLength(1);
  });
});

// A file at the limit is only read here: storing that many rows would take many seconds.
describe("200,000 rows", () => {
  const periods = (rows, row = "2026-01-05,\n") => `startDate,comment\n${row.repeat(rows)}`;

  test.each([
    ["one file", (rows) => periods(rows)],
    ["a file with blank rows", (rows) => `Title\n${periods(rows, "2026-01-05,\n\n,\n")}`],
    ["a file with line breaks in cells", (rows) => periods(rows, '2026-01-05,"a\nb\nc"\n')],
    ["two files of a zip", (rows) => zipOf({ "a.csv": periods(rows - 7), "b.csv": periods(7) })],
  ])("in %s are all read, and one more is refused", async (_, fileOf) => {
    const tables = await readTables(await unpack(picked(await fileOf(200_000))));
    expect(tables.reduce((sum, { rows }) => sum + rows.length, 0)).toBe(200_000);
    await expectRefusal(await fileOf(200_001), "more than 200,000 rows");
  });
});
