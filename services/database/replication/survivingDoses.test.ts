import { describe, expect, test } from "@jest/globals";

import { HOUR_MS, MINUTE_MS } from "@/domain/days";
import { deleteAttack } from "@/services/database/diary/attackWrites";
import { deleteAll } from "@/services/database/diary/deleteAll";
import {
  DOSE,
  backlogOf,
  editApart,
  editAttack,
  editDose,
  goOffline,
  logAttack,
  notesOn,
  phoneAndTablet,
  recordsOn,
  sharedAttack,
  sync,
  syncingDevice,
} from "@/testing/cloudKit/scenario";
import { drain } from "@/testing/VirtualClock";

const amountsOn = async (device) => (await device.diary()).doses.map(({ dose }) => dose).sort();

const withTwoDoses = () =>
  sharedAttack({ doses: ["1 mg", "2 mg"].map((dose) => ({ ...DOSE, dose, id: "" })) });

const expectAmounts = async ({ phone, tablet }, amounts) => {
  expect(await notesOn(phone)).toHaveLength(1);
  expect(await amountsOn(phone)).toEqual(amounts);
  expect(await recordsOn(tablet)).toEqual(await recordsOn(phone));
  expect(await backlogOf(tablet)).toEqual({ waiting: 0, setAside: 0 });
};

describe.each(["phone", "tablet"])("the tablet deletes, and the %s syncs first", (first) => {
  const deleteThen = async (edit) => {
    const scene = await withTwoDoses();
    const edits = {
      tablet: (device) => deleteAttack(device.database, scene.id),
      phone: (device) => edit(device, scene),
    };
    await editApart(scene, edits, first);
    return scene;
  };

  test("a dose added an hour after the unseen delete keeps the attack and every dose", async () => {
    const scene = await deleteThen(async (device, { id, clock, random }) => {
      clock.leap(HOUR_MS);
      const { doses } = await device.diary();
      await editAttack(device, id, { doses: [...doses, { ...DOSE, id: random.uuid() }] });
    });
    await expectAmounts(scene, ["1 mg", "2 mg", DOSE.dose]);
  });

  test("so does a later relief", async () => {
    const scene = await deleteThen((device, { id }) => editDose(device, id, { relief: 3 }));
    await expectAmounts(scene, ["1 mg", "2 mg"]);
  });

  test("a later note brings the attack back with its doses", async () => {
    const scene = await deleteThen((device, { id }) => editAttack(device, id, { notes: "later" }));
    await expectAmounts(scene, ["1 mg", "2 mg"]);
  });
});

test("the doses stay although their tombstones come a push after the attack's", async () => {
  const scene = await withTwoDoses();
  const { clock, cloud, phone, tablet, id } = scene;
  goOffline(phone);
  cloud.maxItems = 2;
  let pushes = 0;
  tablet.connection.mishap = (call) =>
    call === "modifyRecords" && ++pushes === 2 ? { delayBefore: 2000 } : undefined;
  clock.leap(1000);
  await deleteAttack(tablet.database, id);
  await clock.advance(1000);
  await editAttack(phone, id, { notes: "later" });
  // The phone meets the attack's tombstone, and loses the race to push.
  phone.connection.once("modifyRecords", { delayBefore: 2000 });
  await sync(phone);
  await clock.advance(HOUR_MS);
  await expectAmounts(scene, ["1 mg", "2 mg"]);
});

test("a dose that she removed by itself stays removed when its attack comes back", async () => {
  const scene = await withTwoDoses();
  const edits = {
    tablet: async (device) => {
      const doses = (await device.diary()).doses.filter(({ dose }) => dose === "2 mg");
      await editAttack(device, scene.id, { doses });
      await deleteAttack(device.database, scene.id);
      await drain();
    },
    phone: (device) => editAttack(device, scene.id, { notes: "later" }),
  };
  await editApart(scene, edits, "phone");
  await expectAmounts(scene, ["2 mg"]);
});

test("the doses stay in a new diary, although their tombstones once could not be fetched", async () => {
  const scene = await withTwoDoses();
  const { clock, cloud, phone, tablet, id } = scene;
  goOffline(phone);
  await deleteAttack(tablet.database, id);
  await drain();
  for (const dose of (await phone.diary()).doses) cloud.failingIds.add(dose.id);
  await clock.advance(3 * MINUTE_MS);
  cloud.failingIds.clear();
  await clock.advance(MINUTE_MS);
  await editAttack(phone, id, { notes: "later" });

  cloud.loseZone("own", "keyReset");
  for (const device of [phone, tablet]) {
    await sync(device);
    device.sync.agree();
    await drain();
  }
  await sync(phone);
  await expectAmounts(scene, ["1 mg", "2 mg"]);
});

test("the doses stay in a new diary that is joined by a device that only heard of the delete", async () => {
  const scene = await withTwoDoses();
  const { clock, cloud, phone, tablet, id } = scene;
  const third = await syncingDevice(scene);
  goOffline(phone);
  const kept = (await third.diary()).doses.filter(({ dose }) => dose === "2 mg");
  await editAttack(third, id, { doses: kept });
  await clock.advance(MINUTE_MS);
  await deleteAttack(third.database, id);
  await clock.advance(MINUTE_MS);
  await editAttack(phone, id, { notes: "later" });

  cloud.loseZone("own", "keyReset");
  for (const device of [phone, tablet]) {
    await sync(device);
    device.sync.agree();
    await drain();
  }
  await sync(phone);
  await expectAmounts(scene, ["2 mg"]);
});

test("an attack that outlives Delete all keeps a dose that at first could not be fetched", async () => {
  const scene = await phoneAndTablet();
  const { clock, cloud, phone, tablet } = scene;
  goOffline(tablet);
  const id = await logAttack(phone, { doses: [{ ...DOSE, id: "" }] });
  cloud.failingIds.add((await phone.diary()).doses[0].id);
  clock.leap(1000);
  // A full account keeps the tablet's deletes unsent.
  cloud.account("own").isFull = true;
  await deleteAll(tablet.database, "everywhere");
  await sync(tablet);
  await clock.advance(MINUTE_MS);
  cloud.failingIds.clear();
  await clock.advance(MINUTE_MS);

  cloud.account("own").isFull = false;
  await editAttack(phone, id, { notes: "later" });
  await clock.advance(HOUR_MS);
  await expectAmounts(scene, [DOSE.dose]);
});

test("a dose that arrives together with its attack's outlived tombstone stays too", async () => {
  const scene = await sharedAttack();
  const { clock, cloud, random, phone, tablet, id } = scene;
  goOffline(phone);
  await editAttack(tablet, id, { doses: [{ ...DOSE, id: random.uuid() }] });
  cloud.maxItems = 2;
  let pushes = 0;
  tablet.connection.mishap = (call) =>
    call === "modifyRecords" && ++pushes === 2 ? { delayBefore: 2000 } : undefined;
  await deleteAttack(tablet.database, id);
  await clock.advance(1000);
  await editAttack(phone, id, { notes: "later" });
  phone.connection.once("modifyRecords", { delayBefore: 2000 });
  await sync(phone);
  await clock.advance(HOUR_MS);
  await expectAmounts(scene, [DOSE.dose]);
});

test("so it does where the pull that carries out Delete all is the first to bring that dose", async () => {
  const scene = await phoneAndTablet();
  const { clock, cloud, phone, tablet } = scene;
  const id = await logAttack(phone, { doses: [{ ...DOSE, id: "" }] });
  cloud.failingIds.add((await phone.diary()).doses[0].id);
  await clock.advance(3 * MINUTE_MS);
  goOffline(tablet);
  await deleteAll(tablet.database, "everywhere");
  cloud.failingIds.clear();
  await clock.advance(MINUTE_MS);
  await editAttack(phone, id, { notes: "later" });
  await sync(tablet, phone);
  await expectAmounts(scene, [DOSE.dose]);
});
