import { expect, test } from "@jest/globals";

import { listTags } from "@/domain/tags";
import { Device, makeWorld } from "@/testing/Device";

import { addTag, renameTag, setTagArchived } from "./tagWrites";

const withWine = async () => {
  const device = await Device.install(makeWorld());
  const id = await addTag(device.database, "trigger", " Wine ");
  const read = async () => listTags((await device.diary()).tags).byId.get(id);
  return { database: device.database, wine: await read(), read };
};

test("adding an archived name again restores that tag", async () => {
  const { database, wine, read } = await withWine();
  await setTagArchived(database, wine, true);
  expect((await read()).archived).toBe(true);
  expect(await addTag(database, "trigger", "WINE")).toBe(wine.id);
  expect(await read()).toMatchObject({ name: "Wine", archived: false });
});

test.each([
  ["Stress", "already"],
  ["a;b", "semicolon"],
  [" ", "Type a name"],
  ["\u200b \u2060", "Type a name"],
  ["stre\u200bss", "already"],
])("the name %j is refused", async (name, cause) => {
  const { database, wine } = await withWine();
  await expect(renameTag(database, wine, name)).rejects.toThrow(cause);
});

test("a name that shows nothing cannot be added", async () => {
  const { database } = await withWine();
  await expect(addTag(database, "symptom", "\u200b")).rejects.toThrow("Type a name");
});

test("archiving keeps a name that was typed", async () => {
  const { database, wine, read } = await withWine();
  await setTagArchived(database, wine, true, "Red wine");
  expect(await read()).toMatchObject({ name: "Red wine", archived: true });
});
