import { describe, expect, jest, test } from "@jest/globals";
import JSZip from "jszip";

import { DAY_MS } from "@/domain/days";
import { inTimeZone } from "@/domain/examples.test.support";
import { deleteAttack } from "@/services/database/diary/attackWrites";
import { deleteAll } from "@/services/database/diary/deleteAll";
import { addTag, renameTag } from "@/services/database/diary/tagWrites";
import { purgeIfNeverSynced } from "@/services/database/replication/outbox";
import { readReplacedEdits } from "@/services/database/replication/replacedEdits";
import {
  ATTACK,
  editAttack,
  goOffline,
  logAttack,
  notesOn,
  phoneAndTablet,
  recordsOn,
  sync,
  tagsOn,
} from "@/testing/cloudKit/scenario";
import { selectFrom } from "@/testing/sqlJs";
import { storeDiary } from "@/testing/storeDiary";

import { exportZip } from "./exportZip";
import { imported, install, load, zipOf } from "./importing.test.support";
import { describeOvertaken, describeSummary } from "./summary";

const SHEET = [
  "start,end,pain,triggers,notes",
  "2026-04-06 07:00+02:00,,5,heat,first",
  "2026-04-19 22:00+02:00,,8,,second",
].join("\n");

const answering = (answer) => jest.fn(async () => answer);
const attacksOn = async (device) => (await device.diary()).attacks;
const aliasesOn = ({ sqlite }) => selectFrom(sqlite, "SELECT * FROM aliases");

describe("on one device", () => {
  test("a mended sheet brings its new row, and asks before it erases her end and note", async () => {
    const { device, attacks } = await imported(`${SHEET}\n2026-05-02 06:00+02:00,,12,,third`);
    const hers = { endAt: "2026-04-06T15:00:00+02:00", notes: "hers" };
    await editAttack(device, attacks[0].id, hers);
    await deleteAttack(device.database, attacks[1].id);

    const ask = answering("keep");
    const summary = await load(device, `${SHEET}\n2026-05-02 06:00+02:00,,2,,third`, ask);
    expect(ask.mock.calls.map(([rows]) => describeOvertaken(rows))).toEqual([
      "Changed in the app: 1 attack.\nDeleted in the app: 1 attack.",
    ]);
    expect(await attacksOn(device)).toMatchObject([hers, { notes: "third" }]);
    expect(describeSummary(summary)).toMatchObject({
      headline: "1 imported, 0 skipped",
      lines: expect.arrayContaining(["Kept as in the app: 1 attack.", "Left deleted: 1 attack."]),
    });
  });

  test("a row that she has not touched is updated without a question, time after time", async () => {
    const { device } = await imported(SHEET);
    const ask = answering("keep");
    for (const notes of ["a", "b"]) await load(device, SHEET.replace("first", notes), ask);
    expect([await notesOn(device), ask.mock.calls]).toEqual([["b", "second"], []]);
  });

  test("what she added in columns that the sheet lacks raises no question", async () => {
    const content = "date,pain\n2026-04-06,5";
    const { device, attacks } = await imported(content);
    const hers = {
      startAt: "2026-04-06T07:00:00+02:00",
      endAt: "2026-04-06T19:00:00+02:00",
      notes: "hers",
    };
    await editAttack(device, attacks[0].id, hers);
    const ask = answering("replace");
    await load(device, content, ask);
    expect([await attacksOn(device), ask.mock.calls]).toMatchObject([[hers], []]);
  });

  test("a name that she changed stands for its tag, and the summary says so", async () => {
    const { device } = await imported(SHEET);
    const heat = (await tagsOn(device)).find(({ name }) => name === "heat");
    await renameTag(device.database, heat, "hot weather");
    const summary = await load(device, `${SHEET}\n2026-05-02 06:00,,2,Heat,`);
    expect((await attacksOn(device)).at(-1).triggerIds).toEqual([heat.id]);
    expect(await tagsOn(device)).toHaveLength(6 + 1);
    expect(describeSummary(summary).lines).toContain(
      "“Heat” was read as “hot weather”, its name in the app.",
    );
  });

  test("an attack keeps its renamed tag after the old name has gone to a new one", async () => {
    const { device } = await imported(SHEET);
    const heat = (await tagsOn(device)).find(({ name }) => name === "heat");
    await renameTag(device.database, heat, "hot weather");
    await addTag(device.database, "trigger", "heat");
    const before = await recordsOn(device);
    await load(device, SHEET);
    expect(await recordsOn(device)).toEqual(before);
  });

  test("a row that is left out brings neither its new tag nor its new dose", async () => {
    const attacks = (trigger) => `id,start,pain,triggers\n1,2026-04-06 07:00,5,${trigger}`;
    const { device, ...diary } = await imported(attacks(""));
    await logAttack(device);
    await deleteAttack(device.database, diary.attacks[0].id);
    const before = await recordsOn(device);
    const doses = "attackId,medication,takenAt\n1,Aspirin,2026-04-06 08:00";
    await load(device, await zipOf({ "a.csv": attacks("heat"), "b.csv": doses }));
    expect(await recordsOn(device)).toEqual(before);
  });

  test("an attack that was logged in the app and deleted is not revived by a sheet", async () => {
    const { device } = await imported(SHEET);
    await deleteAttack(device.database, await logAttack(device));
    await load(device, `start,pain\n${ATTACK.startAt},5`);
    expect(await notesOn(device)).toEqual(["first", "second"]);
  });

  test("a sheet that lists both the old start and the new one adds nothing", async () => {
    const { device, attacks } = await imported(SHEET);
    await editAttack(device, attacks[0].id, { startAt: "2026-04-07T07:00:00+02:00" });
    const { skipped } = await load(device, `${SHEET}\n2026-04-07 07:00+02:00,,5,heat,first`);
    expect(skipped).toMatchObject([{ row: 2, cause: expect.stringContaining("Row 4") }]);
    expect(await attacksOn(device)).toHaveLength(2);
  });

  test.each([
    ["a newer row", "2026-06-01T12:00:30Z", "from the file"],
    ["a row from the future", "2099-01-01T00:00:00Z", "from the file"],
    ["an export that was edited by hand", "2026-06-01T12:00:00.000Z", "from the file"],
    ["an older row", "2026-06-01T11:00:00Z", "hers"],
  ])("%s stamped %s leaves the note “%s”", async (_, stamp, notes) => {
    const device = await install();
    await logAttack(device, { notes: "hers" });
    const zip = await JSZip.loadAsync(await exportZip(await device.diary()));
    const text = await zip.file("attacks.csv").async("string");
    device.clockSkewMs = 60_000;
    await load(device, text.replace(/hers,(.*),.*/, `from the file,$1,${stamp}`));
    const [attack] = await attacksOn(device);
    expect(attack.notes).toBe(notes);
    expect(attack.updatedAt).toBeLessThanOrEqual(device.now());
  });

  test("what is kept of a deleted record shows no date, and goes with its tombstone", async () => {
    const { device, attacks } = await imported(SHEET);
    await deleteAttack(device.database, attacks[0].id);
    const digest = expect.stringMatching(/^[0-9a-f-]{36}$/);
    expect(aliasesOn(device)).toEqual(Array(2).fill({ digest, record_id: attacks[0].id }));
    device.clockSkewMs = 91 * DAY_MS;
    await purgeIfNeverSynced(device.database);
    expect(aliasesOn(device)).toEqual([]);
  });
});

describe("after a journey", () => {
  const CONTENT =
    "start,pain\n2026-04-06 07:00,5\n2026-04-09,2\n2026-04-12T23:00Z,3\n2026-04-19 22:00,8";
  let device;

  describe("from Lisbon", () => {
    inTimeZone("Europe/Lisbon", 0);
    test("a sheet without offsets is imported there", async () => {
      ({ device } = await imported(CONTENT));
      await deleteAttack(device.database, (await attacksOn(device)).at(-1).id);
      expect(await attacksOn(device)).toHaveLength(3);
    });
  });

  describe("to Tokyo", () => {
    inTimeZone("Asia/Tokyo", 9);
    test("it adds and moves nothing", async () => {
      const before = await recordsOn(device);
      await load(device, CONTENT);
      expect(await recordsOn(device)).toEqual(before);
    });
  });
});

describe("with what the first release imported", () => {
  // Its id for attack number 1, whatever the date.
  const id = "f8761962-eefd-59b0-8973-b1f12f9c988b";
  const afterFirstRelease = async () => {
    const device = await install();
    const attack = { ...ATTACK, startAt: "2025-04-06T07:00:00+02:00", endAt: null, notes: "hers" };
    await storeDiary(device.database, {
      attacks: [{ ...attack, id, updatedAt: device.now() - 1 }],
    });
    return device;
  };
  const sheet = (start) => `id,start,pain,notes\n1,${start}+02:00,5,from the file`;

  test.each([
    ["2025-04-06 07:00", 1, ["hers"]],
    ["2025-04-06 09:00", 1, ["hers"]],
    ["2026-04-06 07:00", 0, ["from the file", "hers"]],
  ])("row 1 at %s raises %d questions", async (start, questions, notes) => {
    const [device, ask] = [await afterFirstRelease(), answering("keep")];
    await load(device, sheet(start), ask);
    expect([ask.mock.calls.length, await notesOn(device)]).toEqual([questions, notes]);
  });

  test("a sheet of doses still finds the attack by its number", async () => {
    const device = await afterFirstRelease();
    await load(device, "attackId,medication,takenAt\n1,Aspirin,2025-04-06 09:00+02:00");
    expect((await device.diary()).doses).toMatchObject([{ attackId: id }]);
  });

  test("a row that she deleted back then is asked about", async () => {
    const device = await afterFirstRelease();
    await logAttack(device, { notes: "other" });
    await deleteAttack(device.database, id);
    device.sqlite.run("DELETE FROM aliases");
    await load(device, sheet("2025-04-06 07:00"));
    expect(await notesOn(device)).toEqual(["other"]);
  });
});

describe("on two devices", () => {
  const zip = () =>
    zipOf({
      "attacks.csv": "id,start,pain,triggers,notes\n1,2026-04-06 07:00,5,heat,first",
      "medications.csv": "attackId,medication,takenAt\n1,Aspirin,2026-04-06 08:00",
      "periods.csv": "startDate\n2026-04-04",
    });

  test("one sheet that is imported on both adds nothing twice, and her edit stands", async () => {
    const { phone, tablet, clock } = await phoneAndTablet();
    goOffline(tablet);
    await load(phone, await zip());
    await editAttack(phone, (await attacksOn(phone))[0].id, { notes: "hers" });
    const hers = await recordsOn(phone);
    clock.leap(DAY_MS);
    await load(tablet, await zip());
    await sync(phone, tablet, phone);
    expect([await recordsOn(phone), await recordsOn(tablet)]).toEqual([hers, hers]);
  });

  test("a later re-import on a device that is behind loses to her edit, with no notice", async () => {
    const { phone, tablet, clock } = await phoneAndTablet();
    await load(phone, SHEET);
    await sync(phone, tablet);
    goOffline(tablet);
    await editAttack(phone, (await attacksOn(phone))[0].id, { notes: "hers" });
    clock.leap(DAY_MS);
    await load(tablet, SHEET.replace("first", "mended").replace("second", "mended too"));
    await sync(phone, tablet, phone);
    for (const device of [phone, tablet]) {
      expect(await notesOn(device)).toEqual(["hers", "mended too"]);
      expect(await device.database.read(readReplacedEdits)).toEqual([]);
    }
  });

  test("two years that are each numbered from 1 do not meet through sync", async () => {
    const { phone, tablet } = await phoneAndTablet();
    goOffline(tablet);
    await load(phone, "id,start,pain,notes\n1,2025-04-06 07:00,5,last year");
    await load(tablet, "id,start,pain,notes\n1,2026-04-06 07:00,5,this year");
    await sync(phone, tablet, phone);
    expect(await notesOn(phone)).toEqual(["last year", "this year"]);
  });

  test("Delete all leaves no alias on either", async () => {
    const { phone, tablet } = await phoneAndTablet();
    await load(phone, await zip());
    await sync(phone, tablet);
    await editAttack(phone, (await attacksOn(phone))[0].id, {
      startAt: "2026-04-05T23:00:00+00:00",
    });
    await sync(phone, tablet);
    expect([phone, tablet].map((device) => aliasesOn(device).length > 0)).toEqual([true, true]);
    await deleteAll(phone.database, "everywhere");
    await sync(phone, tablet);
    expect([aliasesOn(phone), aliasesOn(tablet)]).toEqual([[], []]);
  });
});
