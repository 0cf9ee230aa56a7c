import { expect, test } from "@jest/globals";

import { at, attack } from "@/domain/examples.test.support";
import { Device, makeWorld } from "@/testing/Device";
import { openSqlite, sqlOver } from "@/testing/sqlJs";

import { addAttack, updateAttack } from "./diary/attackWrites";
import { deleteAll } from "./diary/deleteAll";
import { readAttackTimes, readOpenAttacks } from "./diary/queries";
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

test("a diary of the first schema opens whole", async () => {
  const world = makeWorld();
  const sqlite = await openSqlite();
  await migrate(sqlOver(sqlite), MIGRATIONS.slice(0, 1));
  const { doses, id, updatedAt, ...fields } = OPEN;
  sqlite.run(
    "INSERT INTO records (id, kind, updated_at, data, day, is_open) VALUES ('a', 'attack', 1, ?, '2026-06-01', 1)",
    [JSON.stringify(fields)],
  );
  const device = await Device.install(world, "own", sqlite.export());
  expect((await device.diary()).attacks).toEqual([{ ...fields, id: "a", updatedAt: 1 }]);
  expect(await device.database.read(readAttackTimes)).toEqual([
    { startAt: OPEN.startAt, endAt: null },
  ]);
});

test("the mirror has read a commit back by the time that its write resolves", async () => {
  const { database } = await install();
  let mirrored = [];
  database.mirror = async (sql) => void (mirrored = await readOpenAttacks(sql));
  const id = await addAttack(database, OPEN);
  expect(mirrored).toMatchObject([{ id }]);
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

/** Saves an attack on a new device while its first sync is at the statement with this number. */
const saveDuringSync = async (place) => {
  const world = makeWorld();
  const [owner, joiner] = [await Device.install(world), await Device.install(world)];
  await addAttack(owner.database, {
    ...OPEN,
    startAt: at("05-01 08:00"),
    endAt: at("05-01 12:00"),
  });
  owner.sync.turnOn();
  await world.clock.advance(0);

  const statements = [];
  joiner.onStatement = (source) => {
    if (statements.push(source) === place) void addAttack(joiner.database, OPEN);
  };
  joiner.sync.turnOn();
  await world.clock.advance(0);
  joiner.onStatement = undefined;
  await world.clock.advance(60_000);
  return { statements, diaries: [await owner.diary(), await joiner.diary()] };
};

test("a save waits for no further statement of sync's transaction, and both diaries end whole", async () => {
  const isBound = (source) => ["BEGIN", "COMMIT", "ROLLBACK"].includes(source);
  const { statements: undisturbed } = await saveDuringSync(0);
  const places = undisturbed
    .map((_, index) => index + 1)
    .filter((place) => undisturbed.slice(0, place).findLast(isBound) === "BEGIN");
  expect(places.length).toBeGreaterThan(15);

  for (const place of places) {
    const { statements, diaries } = await saveDuringSync(place);
    expect(["COMMIT", "ROLLBACK"]).toContain(statements[place]);
    expect(diaries[0].attacks).toHaveLength(2);
    expect(diaries[1]).toEqual(diaries[0]);
  }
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
  await deleteAll(device.database, "everywhere");
  expect(Buffer.from(device.backup()).includes("private words")).toBe(false);
});
