import { expect, test } from "@jest/globals";

import {
  DOSE,
  callsDuring,
  editAttack,
  goOffline,
  inCloud,
  logAttack,
  manyRecords,
  phoneAndTablet,
  pushesIn,
  sync,
} from "@/testing/cloudKit/scenario";
import { storeDiary } from "@/testing/storeDiary";

test("an idle poll makes at most 3 requests and only reads the database", async () => {
  const { clock, phone } = await phoneAndTablet();
  await logAttack(phone);
  // The first poll after a save brings the echo of that save.
  await clock.advance(30_000);
  const statements = [];
  phone.onStatement = (source) => statements.push(source);

  const calls = await callsDuring(phone, () => clock.advance(30_000));

  expect(calls.map(({ call }) => call)).toContain("fetchChanges");
  expect(calls.length).toBeLessThanOrEqual(3);
  expect(statements.filter((source) => !source.startsWith("SELECT"))).toEqual([]);
});

test("saving an attack makes at most 6 requests, also straight after another", async () => {
  const { world, random, phone } = await phoneAndTablet();
  for (let saves = 0; saves < 3; saves++) {
    const doses = [{ ...DOSE, id: random.uuid() }];
    const calls = await callsDuring(phone, () => logAttack(phone, { doses }));
    expect(calls.length).toBeLessThanOrEqual(6);
  }
  expect(Object.keys(inCloud(world))).toHaveLength(6);
});

test("a long diary goes up 100 records at a time, every attack before any dose", async () => {
  const { world, phone } = await phoneAndTablet();
  goOffline(phone);
  const { attacks, doses } = manyRecords(world, 130, 120);
  await storeDiary(phone.database, { attacks, doses });
  // Rewriting the attacks puts them after their doses in the table.
  for (const { id } of attacks) await editAttack(phone, id, { notes: "edited" });

  const pushes = pushesIn(await callsDuring(phone, () => sync(phone)));

  expect(pushes.map(({ length }) => length)).toEqual([100, 100, 50]);
  const kinds = pushes.flat().map(({ payload }) => JSON.parse(payload).kind);
  expect(kinds.indexOf("dose")).toBe(130);
});
