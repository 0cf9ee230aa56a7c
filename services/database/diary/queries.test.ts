import { expect, test } from "@jest/globals";

import { at, attack, range } from "@/domain/examples.test.support";
import { statisticsFor } from "@/domain/statistics";
import { DOSE, logAttack } from "@/testing/cloudKit/scenario";
import { Device, makeWorld } from "@/testing/Device";

import { deleteAttack, endAttack } from "./attackWrites";
import { addPeriod } from "./periodWrites";
import {
  readAttackTimes,
  readAttacksNear,
  readAttacksWithDosesNear,
  readDosesOf,
  readEntries,
  readFirstDays,
  readOpenAttacks,
} from "./queries";

const APRIL = range("04-01", "04-30");

const install = () => Device.install(makeWorld());
const dosesAt = (...times) => times.map((takenAt) => ({ ...DOSE, id: takenAt, takenAt }));
const aprilOn = async ({ database }) =>
  statisticsFor(await database.read((sql) => readEntries(sql, APRIL)), APRIL, at("06-01"));

test.each([
  ["overnight", at("03-31 20:00"), at("04-01 06:00"), 1, 6],
  ["for all of its 7 days", at("03-25 01:00"), at("04-01 01:00"), 1, 1],
  ["east over the date line", at("03-23 23:30", "-11:00"), at("04-01 00:30", "+14:00"), 1, 0.5],
])("an attack that reaches into April %s gives it days and hours", async (...row) => {
  const [, startAt, endAt, attackDays, hours] = row;
  const device = await install();
  await logAttack(device, attack(startAt, endAt));
  expect(await aprilOn(device)).toMatchObject({ attacks: 0, attackDays, hours });
});

test("an old attack with no end gives the next month nothing", async () => {
  const device = await install();
  await logAttack(device, attack(at("03-27 12:00"), null));
  expect(await aprilOn(device)).toMatchObject({ attacks: 0, attackDays: 0, hours: 0 });
});

test("the diary begins with its earliest record, and its times leave out deleted attacks", async () => {
  const device = await install();
  const { database } = device;
  expect(await database.read(readFirstDays)).toEqual({ attack: null, any: null });
  await addPeriod(database, { startDate: "2026-03-01", endDate: null });
  expect(await database.read(readFirstDays)).toEqual({
    attack: null,
    any: range("03-01", "03-01").from,
  });

  await deleteAttack(
    database,
    await logAttack(device, attack(at("02-01 08:00"), at("02-01 09:00"))),
  );
  const times = [
    { startAt: at("04-01 08:00"), endAt: at("04-01 09:00") },
    { startAt: at("05-31 08:00"), endAt: null },
  ];
  for (const each of times) await logAttack(device, each);
  expect(await database.read(readFirstDays)).toEqual({
    attack: APRIL.from,
    any: range("03-01", "03-01").from,
  });
  expect(await database.read(readAttackTimes)).toEqual(times);
});

test("a month takes its first and last day as written, wherever that was", async () => {
  const device = await install();
  const inside = [at("04-01 00:00", "+14:00"), at("04-30 23:59", "-11:00")];
  const outside = [at("03-31 23:59", "-11:00"), at("05-01 00:00", "+14:00")];
  for (const time of [...inside, ...outside]) {
    await logAttack(device, attack(time, time, { doses: dosesAt(time) }));
  }
  const { doses } = await device.database.read((sql) => readEntries(sql, APRIL));
  expect(doses.map(({ takenAt }) => takenAt)).toEqual(inside);
  expect(await aprilOn(device)).toMatchObject({ attacks: 2, attackDays: 2, medicationDays: 2 });
});

test("a dose counts in its own month however old its attack is, until that is deleted", async () => {
  const device = await install();
  const id = await logAttack(device, attack(at("02-01"), null, { doses: dosesAt(at("04-02")) }));
  expect(await aprilOn(device)).toMatchObject({ attackDays: 0, medicationDays: 1 });
  await deleteAttack(device.database, id);
  expect(await aprilOn(device)).toMatchObject({ medicationDays: 0 });
});

test("a month's attacks come with their own medicines, in the order taken", async () => {
  const device = await install();
  const doses = [
    { ...DOSE, id: "a", medicationId: "later", takenAt: at("03-31 20:00", "-07:00") },
    { ...DOSE, id: "b", medicationId: "earlier", takenAt: at("04-01 01:00", "+02:00") },
  ];
  const second = await logAttack(device, attack(at("04-10 08:00"), at("04-10 09:00")));
  const first = await logAttack(device, attack(at("03-31 20:00"), at("04-01 06:00"), { doses }));
  await logAttack(device, attack(at("05-01"), at("05-02"), { doses: dosesAt(at("05-01")) }));
  const april = await device.database.read((sql) => readAttacksWithDosesNear(sql, APRIL));
  expect(april).toMatchObject({
    attacks: [{ id: first }, { id: second }],
    doses: ["earlier", "later"].map((medicationId) => ({ attackId: first, medicationId })),
  });
});

test("attacks and doses come in the order of their instants, not of their clocks", async () => {
  const device = await install();
  const [first, second] = [at("04-11 01:00", "+09:00"), at("04-10 20:00", "-07:00")];
  const id = await logAttack(device, attack(second, second, { doses: dosesAt(second, first) }));
  await logAttack(device, attack(first, first, { doses: dosesAt(first) }));
  const attacks = await device.database.read((sql) => readAttacksNear(sql, APRIL));
  const doses = await device.database.read((sql) => readDosesOf(sql, [id]));
  expect(attacks.map(({ startAt }) => startAt)).toEqual([first, second]);
  expect(doses.map(({ takenAt }) => takenAt)).toEqual([first, second]);
});

test.each([
  ["ended", (database, id) => endAttack(database, { id, endAt: at("05-13") })],
  ["deleted", deleteAttack],
])("an attack opened 20 days ago stays open beside a new one, until it is %s", async (_, close) => {
  const device = await install();
  const openIds = async () => (await device.database.read(readOpenAttacks)).map(({ id }) => id);
  const old = await logAttack(device, attack(at("05-12"), null));
  const recent = await logAttack(device, attack(at("06-01"), null));
  expect((await openIds()).sort()).toEqual([old, recent].sort());
  await close(device.database, old);
  expect(await openIds()).toEqual([recent]);
});
