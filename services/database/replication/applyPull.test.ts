import { expect, test } from "@jest/globals";

import { HOUR_MS } from "@/domain/days";
import { deleteAttack } from "@/services/database/diary/attackWrites";
import {
  DOSE,
  backlogOf,
  editAttack,
  goOffline,
  inCloud,
  logAttack,
  manyRecords,
  notesOn,
  phoneAndTablet,
  relaunch,
  sharedAttack,
  sync,
  zoneOf,
} from "@/testing/cloudKit/scenario";
import { storeDiary } from "@/testing/storeDiary";
import { drain } from "@/testing/VirtualClock";

import { readBinding } from "./binding";

test("a save goes ahead of a big pull, which then arrives whole", async () => {
  const { world, phone, tablet } = await phoneAndTablet();
  await storeDiary(phone.database, manyRecords(world, 650));
  await drain();
  const commits = [];
  tablet.database.onCommit(({ origin }) => commits.push(origin));
  let saving;
  tablet.onStatement = (source) => {
    if (source.includes("INTO records")) saving ??= logAttack(tablet);
  };

  await sync(tablet);
  await saving;

  expect(commits.slice(0, 2)).toEqual(["user", "sync"]);
  expect(await notesOn(tablet)).toHaveLength(651);
});

test("a pull finishes although the screens never stop reading", async () => {
  const { world, phone, tablet } = await phoneAndTablet();
  await storeDiary(phone.database, manyRecords(world, 250));
  await drain();
  tablet.onStatement = (source) => {
    if (source.includes("INTO records")) void backlogOf(tablet);
  };
  await sync(tablet);
  expect(await notesOn(tablet)).toHaveLength(250);
});

test.each(["INTO records", "SET token"])(
  "a kill at '%s' keeps neither the rows nor the token, so nothing is skipped",
  async (statement) => {
    const { phone, tablet } = await phoneAndTablet();
    await logAttack(phone, { notes: "arrives" });
    const binding = await tablet.database.read(readBinding);
    tablet.onStatement = (source) => source.includes(statement) && tablet.kill();
    await sync(tablet);
    tablet.onStatement = undefined;

    await tablet.launch();
    expect(await notesOn(tablet)).toEqual([]);
    expect(await tablet.database.read(readBinding)).toEqual(binding);
    await relaunch(tablet);
    expect(await notesOn(tablet)).toEqual(["arrives"]);
  },
);

test("an attack deleted on one device takes the dose that another added meanwhile", async () => {
  const { world, random, phone, tablet, id } = await sharedAttack();
  const doseId = random.uuid();
  goOffline(tablet);
  await editAttack(tablet, id, { doses: [{ ...DOSE, id: doseId }] });
  const [dose] = (await tablet.diary()).doses;
  await deleteAttack(phone.database, id);
  world.clock.leap(HOUR_MS);

  await sync(phone, tablet, phone);

  for (const device of [phone, tablet]) expect((await device.diary()).doses).toEqual([]);
  expect(inCloud(world)[doseId]).toMatchObject({ deleted: true, updatedAt: dose.updatedAt + 1 });
});

test("a hard delete removes a row, unless that has an unsent edit", async () => {
  const { world, phone } = await phoneAndTablet();
  const ids = [await logAttack(phone), await logAttack(phone)];
  goOffline(phone);
  await editAttack(phone, ids[1], { notes: "edited" });
  for (const id of ids) zoneOf(world).hardDelete(id);
  await sync(phone);
  expect(await notesOn(phone)).toEqual(["edited"]);
  expect(Object.keys(inCloud(world))).toEqual([ids[1]]);
});
