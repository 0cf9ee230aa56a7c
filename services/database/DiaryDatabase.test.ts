import { expect, test } from "@jest/globals";

import { at, attack } from "../../domain/examples.test.support";
import { Device, makeWorld } from "../../testing/Device";
import { addAttack, updateAttack } from "./attackWrites";
import { deleteAll } from "./deleteAll";
import { MIGRATIONS, migrate } from "./migrations";
import { selectCount } from "./sql";

const OPEN = attack(at("06-01 08:00"), null, { doses: [], notes: "private words" });
const install = () => Device.install(makeWorld());

test("a newer database is refused, and a failed migration rolls back", async () => {
  const { database } = await install();
  await expect(database.read((sql) => migrate(sql, []))).rejects.toThrow("newer version");
  await expect(
    database.read((sql) => migrate(sql, [...MIGRATIONS, "DROP TABLE imports; wrong"])),
  ).rejects.toThrow("syntax");
  expect(await database.read((sql) => selectCount(sql, "SELECT count(*) FROM imports"))).toBe(1);
});

test("overlapping writes run in turn, and those that fail leave nothing", async () => {
  const device = await install();
  const drafts = [{ ...OPEN, doses: [{ id: "invalid" }] }, OPEN, OPEN];
  const results = await Promise.allSettled(
    drafts.map((draft) => addAttack(device.database, draft)),
  );
  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled", "rejected"]);
  expect((await device.diary()).attacks).toHaveLength(1);
});

test("a form writes only what it changed", async () => {
  const device = await install();
  const id = await addAttack(device.database, OPEN);
  await updateAttack(device.database, id, OPEN, { ...OPEN, severity: 9 });
  await updateAttack(device.database, id, OPEN, { ...OPEN, notes: "new" });
  const before = await device.diary();
  expect(before.attacks).toMatchObject([{ severity: 9, notes: "new" }]);
  await updateAttack(device.database, id, OPEN, OPEN);
  expect(await device.diary()).toEqual(before);
});

test("Delete all leaves no text in the file", async () => {
  const device = await install();
  await addAttack(device.database, OPEN);
  expect(Buffer.from(device.backup()).includes("private words")).toBe(true);
  await deleteAll(device.database);
  expect(Buffer.from(device.backup()).includes("private words")).toBe(false);
});
