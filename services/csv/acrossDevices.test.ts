import { expect, test } from "@jest/globals";
import JSZip from "jszip";

import { HOUR_MS } from "@/domain/days";
import { listTags, tagNames } from "@/domain/tags";
import {
  DOSE,
  backlogOf,
  editAttack,
  goOffline,
  inCloud,
  notesOn,
  phoneAndTablet,
  recordsOn,
  replacedOn,
  sync,
} from "@/testing/cloudKit/scenario";
import { Device } from "@/testing/Device";
import { generateDiary } from "@/testing/generateDiary";
import { storeDiary } from "@/testing/storeDiary";

import { exportZip } from "./exportZip";
import { load, zipOf } from "./importing.test.support";

const SHEET = `start,end,severity,triggers,notes
2026-03-01 08:00,2026-03-01 12:00,6,Weather,first
2026-04-01 08:00,2026-04-01 12:00,4,Weather;Wine,second`;

const NUMBERED = {
  "attacks.csv": "id,startAt,severity\n1,2026-03-01 08:00,6",
  "medications.csv": "attackId,medication,takenAt\n1,Naproxen,2026-03-01 09:00",
  "periods.csv": "startDate\n2026-03-02",
};

const importApart = async (content) => {
  const scene = await phoneAndTablet();
  goOffline(scene.phone, scene.tablet);
  for (const device of [scene.phone, scene.tablet]) await load(device, content);
  return scene;
};

const expectOneDiary = async ({ phone, tablet }) => {
  expect(await recordsOn(tablet)).toEqual(await recordsOn(phone));
  expect([await replacedOn(phone), await replacedOn(tablet)]).toEqual([[], []]);
  expect((await backlogOf(tablet)).waiting).toBe(0);
};

test("one sheet without ids, imported on two devices, gives each attack and tag once", async () => {
  const scene = await importApart(SHEET);
  await sync(scene.phone, scene.tablet, scene.phone);
  await expectOneDiary(scene);
  const kinds = Object.values(inCloud(scene.world)).map(({ kind }) => kind);
  expect(kinds.sort()).toEqual(["attack", "attack", "tag", "tag"]);
});

test("so do its doses and periods, and importing it again adds nothing", async () => {
  const zip = await zipOf(NUMBERED);
  const scene = await importApart(zip);
  await sync(scene.phone, scene.tablet, scene.phone);
  await load(scene.tablet, zip);
  await sync(scene.tablet, scene.phone);
  await expectOneDiary(scene);
  const kinds = Object.values(inCloud(scene.world)).map(({ kind }) => kind);
  expect(kinds.sort()).toEqual(["attack", "dose", "period", "tag"]);
});

test("what she changed on either device before the rows met is kept, with her dose", async () => {
  const scene = await importApart(SHEET);
  const { clock, random, phone, tablet } = scene;
  const second = async (device) => (await device.diary()).attacks[1];
  await editAttack(phone, (await second(phone)).id, { severity: 9 });
  clock.leap(1000);
  const { id, startAt, triggerIds } = await second(tablet);
  const changes = { startAt: startAt.replace("T08", "T07"), notes: "edited" };
  const doses = [{ ...DOSE, id: random.uuid(), takenAt: startAt }];
  await editAttack(tablet, id, { ...changes, triggerIds: triggerIds.slice(1), doses });

  await sync(phone, tablet, phone);

  await expectOneDiary(scene);
  const diary = await phone.diary();
  expect(diary.attacks).toMatchObject([{ notes: "first" }, { ...changes, severity: 9 }]);
  expect(tagNames(diary.attacks[1].triggerIds, listTags(diary.tags))).toEqual(["Wine"]);
  expect(diary.doses).toMatchObject([{ attackId: diary.attacks[1].id }]);
});

test("reinstalling, importing attacks.csv and turning sync on raises no notice", async () => {
  const { world, clock, phone } = await phoneAndTablet();
  const shape = { days: 300, attacks: 50, doses: 20, periods: 0 };
  await storeDiary(phone.database, generateDiary(3, shape, clock.now));
  const zip = await JSZip.loadAsync(await exportZip(await phone.diary()));
  clock.leap(HOUR_MS);
  await editAttack(phone, (await phone.diary()).attacks[0].id, { notes: "since the export" });

  const tablet = await Device.install(world);
  await load(tablet, await zip.file("attacks.csv").async("uint8array"));
  const notes = await notesOn(phone);
  tablet.sync.turnOn();
  await sync(tablet, phone);

  await expectOneDiary({ phone, tablet });
  expect(await notesOn(tablet)).toEqual(notes);
});
