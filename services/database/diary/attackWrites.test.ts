import { expect, test } from "@jest/globals";

import { draftOf } from "@/domain/attackDraft";
import { HOUR_MS, MINUTE_MS, timestampAt } from "@/domain/days";
import { at, attack } from "@/domain/examples.test.support";
import { DOSE, attackOn, logAttack } from "@/testing/cloudKit/scenario";
import { Device, makeWorld } from "@/testing/Device";
import { queryPlans } from "@/testing/queryPlans";

import { AnotherIsOpen, deleteAttack, endAttack, stepSeverity, updateAttack } from "./attackWrites";
import { readDosePairs } from "./dosePairs";
import { deleteDose, takeDose } from "./doseWrites";
import { editRecords } from "./edits";
import { readAttackWithDoses, readOpenAttacks, readAttacksWithDosesNear } from "./queries";

const PILL = { medicationId: "pill", dose: "50 mg" };

/** It is the morning of 1 June. */
const withOngoing = async () => {
  const world = makeWorld();
  const device = await Device.install(world);
  const id = await logAttack(device, attack(at("05-31 22:00"), null));
  const { database } = device;
  const doses = async () => (await database.read((sql) => readAttackWithDoses(sql, id))).doses;
  return { clock: world.clock, device, database, id, doses };
};

test("an old attack with no end is added beside an ongoing one, and a recent one is not", async () => {
  const { device } = await withOngoing();
  await logAttack(device, attack(at("05-01"), null));
  await expect(logAttack(device, attack(at("05-29"), null))).rejects.toThrow(AnotherIsOpen);
  expect((await device.diary()).attacks).toHaveLength(2);
});

test.each([
  ["moving a forgotten start into this week", attack(at("05-01"), null), { startAt: at("05-30") }],
  ["removing a recent end", attack(at("05-29"), at("05-30")), { endAt: null }],
])("%s needs the ongoing attack to end first", async (_, fields, changes) => {
  const { device, database, id: ongoing } = await withOngoing();
  const id = await logAttack(device, fields);
  const base = draftOf(fields);
  const save = (first) => updateAttack(database, id, base, { ...base, ...changes }, first);
  await expect(save()).rejects.toThrow(AnotherIsOpen);
  await save({ id: ongoing });
  expect(await database.read(readOpenAttacks)).toMatchObject([{ id }]);
});

test("an old attack loses its end, and the ongoing one moves its start, unasked", async () => {
  const { device, database, id: ongoing } = await withOngoing();
  const old = draftOf(attack(at("05-01"), at("05-02")));
  await updateAttack(database, await logAttack(device, old), old, { ...old, endAt: null });
  const base = draftOf(await attackOn(device, ongoing));
  await updateAttack(database, ongoing, base, { ...base, startAt: at("05-31 20:00") });
  expect(await database.read(readOpenAttacks)).toHaveLength(2);
});

test("quick steps of severity add up, and stop at 10", async () => {
  const { device, database, id } = await withOngoing();
  const raise = (times) =>
    Promise.all(Array.from({ length: times }, () => stepSeverity(database, id, 1)));
  await raise(2);
  expect((await attackOn(device, id)).severity).toBe(7);
  await raise(5);
  expect((await attackOn(device, id)).severity).toBe(10);
});

test("a double tap is one dose, even across a minute, and a later tap is another", async () => {
  const { clock, database, id, doses } = await withOngoing();
  await Promise.all([takeDose(database, id, PILL), takeDose(database, id, PILL)]);
  await clock.advance(MINUTE_MS);
  await takeDose(database, id, PILL);
  expect(await doses()).toHaveLength(1);
  await clock.advance(MINUTE_MS);
  await takeDose(database, id, PILL);
  expect(await doses()).toHaveLength(2);
});

test("a dose and an end have the time of their tap, even if the phone sleeps before they are stored", async () => {
  const { device, database, id, doses } = await withOngoing();
  const tappedAt = timestampAt(device.now());
  const taps = [
    takeDose(database, id, PILL),
    takeDose(database, id, PILL),
    endAttack(database, { id }),
  ];
  device.onStatement = (source) => source === "COMMIT" && (device.clockSkewMs += 5 * HOUR_MS);
  await Promise.all(taps);
  expect(await doses()).toMatchObject([{ takenAt: tappedAt }]);
  expect((await device.diary()).attacks).toMatchObject([{ endAt: tappedAt }]);
});

test("doses of one minute keep their order", async () => {
  const { database, id, doses } = await withOngoing();
  const amounts = ["e", "a", "d", "b", "f", "c"];
  for (const dose of amounts) await takeDose(database, id, { ...PILL, dose });
  expect((await doses()).map(({ dose }) => dose)).toEqual(amounts);
});

test("a dose is refused for an attack that has been deleted", async () => {
  const { database, id } = await withOngoing();
  await deleteAttack(database, id);
  await expect(takeDose(database, id, PILL)).rejects.toThrow("deleted");
});

test("pairs come latest first by their instants, once each, and go with an undone dose", async () => {
  const { device, database, id } = await withOngoing();
  const doses = [
    ["east", at("05-11 01:00", "+09:00")],
    ["west", at("05-10 20:00", "-07:00")],
    ["east", at("05-10 12:00")],
  ].map(([dose, takenAt]) => ({ ...DOSE, dose, takenAt }));
  await logAttack(device, attack(at("05-10"), at("05-11"), { doses }));
  const amounts = async () => (await database.read(readDosePairs)).map(({ dose }) => dose);
  const taken = await takeDose(database, id, PILL);
  expect(await amounts()).toEqual(["50 mg", "west", "east"]);
  await deleteDose(database, taken);
  expect(await amounts()).toEqual(["west", "east"]);
});

test.each([
  ["an attack with its doses", (sql) => readAttackWithDoses(sql, "any")],
  ["the recent attacks with theirs", (sql) => readAttacksWithDosesNear(sql, { from: 0, to: 1 })],
  ["the pairs", readDosePairs],
])("reading %s is one statement that passes over no whole table", async (_, read) => {
  const { database } = await withOngoing();
  const plans = await queryPlans(database, read);
  expect(plans).toHaveLength(1);
  expect(plans[0]).not.toContain("SCAN records");
});

test("an attack's edit and all its doses' are one read and one write", async () => {
  const { device, database, id, doses } = await withOngoing();
  for (const dose of ["a", "b"]) await takeDose(database, id, { ...PILL, dose });
  const base = draftOf(await attackOn(device, id), await doses());
  const added = { ...DOSE, id: "added", takenAt: at("05-31 22:00") };
  const relieved = base.doses.map((dose) => ({ ...dose, relief: 2 }));

  const verbs = [];
  device.onStatement = (source) => verbs.push(source.split(" ")[0]);
  await updateAttack(database, id, base, { ...base, severity: 9, doses: [...relieved, added] });
  expect(verbs).toEqual(["BEGIN", "SELECT", "INSERT", "COMMIT"]);
  expect((await attackOn(device, id)).severity).toBe(9);
  expect(await doses()).toMatchObject([added, ...relieved]);
});

test("the rows for an edit are found without passing over the whole table", async () => {
  const { database, id } = await withOngoing();
  const [plan] = await queryPlans(database, (sql) => editRecords({ sql }, [id], () => undefined));
  expect(plan.filter((step) => step.startsWith("SCAN records"))).toEqual([]);
});
