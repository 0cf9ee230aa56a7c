import { readFileSync } from "node:fs";

import { expect, test } from "@jest/globals";

import { load } from "@/services/csv/importing.test.support";
import { readReplacedEdits } from "@/services/database/replication/replacedEdits";
import { backlogOf, inCloud, sync, syncingDevice } from "@/testing/cloudKit/scenario";
import { Device, makeWorld } from "@/testing/Device";
import { drain } from "@/testing/VirtualClock";

// The files in `first/` were written by commit 0701c06 and never change. They hold one diary: its
// database with five unsent changes, its iCloud zone without them, and its export.
const file = (name) => readFileSync(require.resolve(`./first/${name}`));
const expected = JSON.parse(file("expected.json"));

const inOrder = (diary) =>
  Object.fromEntries(
    Object.entries(diary).map(([name, records]) => [
      name,
      [...records].sort((a, b) => a.id.localeCompare(b.id)),
    ]),
  );

const worldWithItsZone = () => {
  const world = makeWorld(2);
  world.clock.leap(3_600_000);
  world.cloud.serve("own", "createZone", {});
  const { zone } = world.cloud.account("own");
  for (const { id, payload, modifiedAt } of JSON.parse(file("icloud.json"))) {
    zone.put(id, payload, modifiedAt);
  }
  // The database's token counts the changes of the zone that these records were copied from.
  zone.expireTokens();
  return world;
};

test("its database opens with every record, its queue and its replaced edit", async () => {
  const phone = await Device.install(worldWithItsZone(), "own", file("diary.db"));
  expect(inOrder(await phone.diary())).toEqual(inOrder(expected.onDevice));
  expect(await backlogOf(phone)).toMatchObject({ waiting: 5, setAside: 0 });
  const replaced = await phone.database.read(readReplacedEdits);
  expect(replaced).toHaveLength(1);
  expect(JSON.stringify(replaced)).toContain("from the phone");
});

test("its iCloud records arrive whole on a new device, which rewrites none", async () => {
  const world = worldWithItsZone();
  const before = inCloud(world);
  const tablet = await syncingDevice(world);
  expect(inOrder(await tablet.diary())).toEqual(inOrder(expected.inCloud));
  expect(await backlogOf(tablet)).toMatchObject({ waiting: 0, setAside: 0 });
  expect(inCloud(world)).toEqual(before);
});

test("its database is still bound, and sends what was queued without a question", async () => {
  const world = worldWithItsZone();
  const phone = await Device.install(world, "own", file("diary.db"));
  phone.sync.resume();
  await drain();
  const tablet = await syncingDevice(world);
  await sync(phone, tablet);
  expect(phone.status.state).toBe("upToDate");
  expect(inOrder(await tablet.diary())).toEqual(inOrder(expected.onDevice));
});

test("its export imports whole", async () => {
  const device = await Device.install(worldWithItsZone());
  expect(await load(device, file("export.zip"))).toMatchObject({ skipped: [] });
  expect(inOrder(await device.diary())).toEqual(inOrder(expected.onDevice));
});
