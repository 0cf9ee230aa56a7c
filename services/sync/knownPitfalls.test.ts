import { describe, expect, test } from "@jest/globals";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/days";
import { STARTER_TAGS } from "@/domain/tags";
import { deleteAttack, endAttack } from "@/services/database/diary/attackWrites";
import { deleteAll } from "@/services/database/diary/deleteAll";
import { renameTag } from "@/services/database/diary/tagWrites";
import { readReplacedEdits } from "@/services/database/replication/replacedEdits";
import { ZONE_LOSSES } from "@/testing/cloudKit/FakeCloudKit";
import {
  ATTACK,
  DOSE,
  attackOn,
  backlogOf,
  callsDuring,
  editAttack,
  goOffline,
  inCloud,
  logAttack,
  manyRecords,
  notesOn,
  phoneAndTablet,
  pushesIn,
  recordsOn,
  relaunch,
  sharedAttack,
  sync,
  syncingDevice,
  tagsOn,
  zoneOf,
} from "@/testing/cloudKit/scenario";
import { Device } from "@/testing/Device";
import { storeDiary } from "@/testing/storeDiary";
import { drain } from "@/testing/VirtualClock";

// Ways in which diaries that sync through iCloud are known to lose, double or revive records.

test("three new devices share six tags, and a renamed starter outlives a reinstall", async () => {
  const { world, clock, phone, tablet } = await phoneAndTablet();
  const third = await syncingDevice(world);
  await sync(phone, tablet, third);
  for (const device of [phone, tablet, third]) expect((await device.diary()).tags).toHaveLength(6);
  expect(inCloud(world)).toEqual({});

  const aura = (await tagsOn(phone)).find(({ name }) => name === "aura");
  await renameTag(phone.database, aura, "zigzags");
  third.kill();
  await clock.advance(MINUTE_MS);
  const reinstalled = await syncingDevice(world);
  await sync(phone, tablet);

  for (const device of [phone, tablet, reinstalled]) {
    const tags = await tagsOn(device);
    expect(tags).toHaveLength(6);
    expect(tags.find(({ id }) => id === aura.id).name).toBe("zigzags");
  }
});

test.each(["valid", "expired"])(
  "a device back after 100 days, its token %s, drops a purged attack and sends its own",
  async (token) => {
    const { world, clock, phone, tablet, id } = await sharedAttack({ notes: "deleted" });
    goOffline(tablet);
    await logAttack(tablet, { notes: "logged while away" });
    await deleteAttack(phone.database, id);
    await drain();
    clock.leap(100 * DAY_MS);
    await logAttack(phone, { notes: "recent" });
    expect(inCloud(world)).not.toHaveProperty(id);
    if (token === "expired") zoneOf(world).expireTokens();

    await sync(tablet, phone);

    expect(await notesOn(tablet)).toEqual(["logged while away", "recent"]);
    expect(await recordsOn(phone)).toEqual(await recordsOn(tablet));
  },
);

test.each(["on", "off", "offline"])(
  "export, delete all and import with sync %s leaves both devices with everything",
  async (mode) => {
    const { world, clock, phone, tablet } = await phoneAndTablet();
    await storeDiary(phone.database, manyRecords(world, 5, 8));
    await sync(phone, tablet);
    const file = await phone.diary();
    const contentOf = async (device) =>
      (await recordsOn(device)).map((record) => ({ ...record, updatedAt: 0 }));
    const before = await contentOf(phone);
    if (mode === "off") phone.sync.turnOff();
    if (mode === "offline") goOffline(phone);

    await deleteAll(phone.database, mode === "off" ? "device" : "everywhere");
    await clock.advance(MINUTE_MS);
    expect(await notesOn(tablet)).toHaveLength(mode === "on" ? 0 : 5);
    await storeDiary(phone.database, file);
    if (mode === "off") phone.sync.turnOn();
    await sync(phone, tablet, phone);

    expect(await contentOf(phone)).toEqual(before);
    expect(await contentOf(tablet)).toEqual(before);
  },
);

test("an edit made while the attack's push is in flight is sent too", async () => {
  const { world, clock, phone, tablet } = await phoneAndTablet();
  phone.connection.once("modifyRecords", { delayAfter: 5000 });
  const id = await logAttack(phone, { notes: "first" });
  await editAttack(phone, id, { notes: "second" });
  expect(inCloud(world)[id].data.notes).toBe("first");

  await clock.advance(5000);
  await sync(tablet);

  expect(await notesOn(tablet)).toEqual(["second"]);
  expect(await notesOn(phone)).toEqual(["second"]);
});

test("everything logged while iCloud was full arrives once it has room", async () => {
  const { clock, cloud, phone, tablet } = await phoneAndTablet();
  cloud.account("own").isFull = true;
  for (const notes of ["a", "b", "c"]) await logAttack(phone, { notes });
  await clock.advance(HOUR_MS);
  expect(phone.status).toEqual({ state: "paused", cause: "full" });
  expect(await notesOn(tablet)).toEqual([]);

  cloud.account("own").isFull = false;
  await clock.advance(6 * MINUTE_MS);

  expect(await notesOn(tablet)).toEqual(["a", "b", "c"]);
  expect(phone.status.state).toBe("upToDate");
});

test("doses that come a page at a time, ahead of their attack, are kept", async () => {
  const { world, cloud, random, phone, tablet } = await phoneAndTablet();
  const doses = [random.uuid(), random.uuid()].map((id) => ({ ...DOSE, id }));
  const id = await logAttack(phone, { doses });
  await editAttack(phone, id, { notes: "now last in the feed" });
  const feed = Object.values(inCloud(world)).map(({ kind }) => kind);
  expect(feed).toEqual(["dose", "dose", "attack"]);
  cloud.pageStyle = "single";

  await sync(tablet, phone);

  expect((await tablet.diary()).doses).toHaveLength(2);
  expect(await recordsOn(tablet)).toEqual(await recordsOn(phone));
});

describe("wrong clocks", () => {
  test("an edit on a clock that is an hour slow beats the version it was made on", async () => {
    const { phone, tablet } = await phoneAndTablet();
    tablet.clockSkewMs = -HOUR_MS;
    const id = await logAttack(phone, { notes: "first" });
    await sync(tablet);
    const pulled = await attackOn(tablet, id);

    await editAttack(tablet, id, { notes: "second" });
    await sync(phone);

    expect(await attackOn(phone, id)).toMatchObject({
      notes: "second",
      updatedAt: pulled.updatedAt + 1,
    });
  });

  test("an attack stamped in 2099 can be edited and deleted", async () => {
    const { world, clock, phone, tablet } = await phoneAndTablet();
    const future = Date.parse("2099-01-01T00:00:00Z");
    phone.clockSkewMs = future - clock.now;
    const id = await logAttack(phone);
    await sync(tablet);

    goOffline(tablet);
    await editAttack(tablet, id, { notes: "edited today" });
    // The whole zone is read again, so the old version meets the edit.
    zoneOf(world).expireTokens();
    await sync(tablet, phone);
    expect(await attackOn(phone, id)).toMatchObject({
      notes: "edited today",
      updatedAt: future + 1,
    });

    await deleteAttack(tablet.database, id);
    await sync(tablet, phone);
    expect(await notesOn(phone)).toEqual([]);
  });
});

describe("repeats", () => {
  test("syncing again pushes nothing", async () => {
    const { phone, tablet } = await phoneAndTablet();
    await logAttack(phone);
    for (const device of [phone, tablet, phone, tablet]) {
      expect(pushesIn(await callsDuring(device, () => sync(device)))).toEqual([]);
    }
    expect(await notesOn(tablet)).toHaveLength(1);
  });

  test("two edits within one millisecond both arrive", async () => {
    const { clock, phone, tablet } = await phoneAndTablet();
    const id = await logAttack(phone);
    phone.connection.once("modifyRecords", { delayAfter: 1000 });
    await editAttack(phone, id, { severity: 9 });
    await editAttack(phone, id, { notes: "same instant" });
    await clock.advance(1000);
    await sync(tablet);
    expect(await attackOn(tablet, id)).toMatchObject({ severity: 9, notes: "same instant" });
  });
});

test("a device and its clone from a backup converge after both are edited", async () => {
  const { world, clock, phone } = await phoneAndTablet();
  const id = await logAttack(phone, { notes: "shared" });
  const backup = phone.backup();
  await logAttack(phone, { notes: "after the backup" });
  const clone = await Device.install(world, "own", backup);
  await editAttack(phone, id, { notes: "earlier edit" });
  clock.leap(1000);
  await editAttack(clone, id, { notes: "later edit" });
  await logAttack(clone, { notes: "on the clone" });

  clone.sync.resume();
  await sync(clone, phone);

  expect(await notesOn(phone)).toEqual(["after the backup", "later edit", "on the clone"]);
  expect(await recordsOn(clone)).toEqual(await recordsOn(phone));
});

test.each(ZONE_LOSSES)(
  "iCloud data lost as %s: each device asks, uploads nothing unasked, and can resume",
  async (loss) => {
    const { world, clock, cloud, phone, tablet } = await sharedAttack({ notes: "before" });
    cloud.loseZone("own", loss);
    await logAttack(tablet, { notes: "after" });
    await clock.advance(HOUR_MS);
    const question = { state: "question", question: "diaryGone" };
    expect([phone.status, tablet.status]).toEqual([question, question]);
    expect(cloud.account("own").zone).toBeNull();

    phone.sync.agree();
    await sync(phone, tablet);
    expect(tablet.status).toEqual(question);
    expect(Object.values(inCloud(world)).map(({ data }) => data.notes)).toEqual(["before"]);

    tablet.sync.agree();
    await sync(tablet, phone);
    expect(await notesOn(phone)).toEqual(["after", "before"]);
  },
);

describe("another account signs in", () => {
  const withStranger = async () => {
    const scene = await phoneAndTablet();
    await logAttack(await syncingDevice(scene.world, "other"), { notes: "theirs" });
    scene.cloud.believesOldTokens = true;
    return { ...scene, theirs: inCloud(scene.world, "other") };
  };
  const question = { state: "question", question: "otherAccount" };

  test("while the app is closed: nothing crosses", async () => {
    const { world, phone, theirs } = await withStranger();
    goOffline(phone);
    await logAttack(phone, { notes: "mine" });
    phone.kill();
    phone.connection.changeAccount("other");
    phone.connection.isOnline = true;

    await relaunch(phone);

    expect(phone.status).toEqual(question);
    expect(inCloud(world, "other")).toEqual(theirs);
    expect(await notesOn(phone)).toEqual(["mine"]);
  });

  test.each(["userId", "fetchChanges", "fetchRecords", "modifyRecords"])(
    "in mid-sync, just before %s: nothing crosses",
    async (call) => {
      const { world, phone, theirs } = await withStranger();
      phone.connection.once(call, () => phone.connection.changeAccount("other"));

      await logAttack(phone, { notes: "mine" });

      expect(phone.status).toEqual(question);
      expect(inCloud(world, "other")).toEqual(theirs);
      expect(await notesOn(phone)).toEqual(["mine"]);
    },
  );
});

test("450 records arrive although the token expires and the app is killed between pages", async () => {
  const { world, phone, tablet } = await phoneAndTablet();
  await storeDiary(phone.database, manyRecords(world, 200, 250));
  await drain();
  let pages = 0;
  tablet.connection.mishap = (call) => {
    if (call !== "fetchChanges") return;
    if (++pages === 2) zoneOf(world).expireTokens();
    if (pages === 4) tablet.kill();
  };
  await sync(tablet);
  expect(tablet.isRunning).toBe(false);

  await tablet.launch();
  expect(await notesOn(tablet)).toEqual([]);
  tablet.sync.resume();
  await drain();

  expect(await recordsOn(tablet)).toHaveLength(450 + STARTER_TAGS.length);
  expect(await recordsOn(tablet)).toEqual(await recordsOn(phone));
});

describe("missing answers", () => {
  test.each(["accountStatus", "userId", "fetchChanges", "fetchRecords", "modifyRecords"])(
    "a %s call that never settles does not hold up the queue",
    async (call) => {
      const { world, clock, phone } = await phoneAndTablet();
      phone.connection.once(call, { neverSettles: true });
      const id = await logAttack(phone);
      expect(inCloud(world)).toEqual({});
      await clock.advance(MINUTE_MS);
      expect(inCloud(world)).toHaveProperty(id);
      expect(phone.status.state).toBe("upToDate");
    },
  );

  test("a push that committed unheard leaves one copy, and no clash with the next edit", async () => {
    const { clock, phone, tablet } = await phoneAndTablet();
    phone.connection.once("modifyRecords", { code: "serverResponseLost", afterCommit: true });
    const id = await logAttack(phone, { notes: "first" });
    expect(phone.status.state).toBe("waiting");

    await editAttack(phone, id, { notes: "second" });
    await clock.advance(MINUTE_MS);

    expect(await notesOn(tablet)).toEqual(["second"]);
    expect((await backlogOf(phone)).waiting).toBe(0);
    expect(await phone.database.read(readReplacedEdits)).toEqual([]);
  });
});

test("an end time on the phone and a note on a stale tablet both reach both, with no notice", async () => {
  const { clock, phone, tablet, id } = await sharedAttack({ endAt: null });
  goOffline(tablet);
  await endAttack(phone.database, { id, endAt: ATTACK.endAt });
  await clock.advance(MINUTE_MS);
  await editAttack(tablet, id, { notes: "worse in daylight" });
  await sync(tablet, phone);

  for (const device of [phone, tablet]) {
    const both = { endAt: ATTACK.endAt, notes: "worse in daylight" };
    expect(await attackOn(device, id)).toMatchObject(both);
    expect(await device.database.read(readReplacedEdits)).toEqual([]);
  }
});
