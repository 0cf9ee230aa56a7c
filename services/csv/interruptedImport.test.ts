import { expect, test } from "@jest/globals";

import { dateOf } from "@/domain/days";

import { install, load, zipOf } from "./importing.test.support";

// More rows than one statement writes, so that a kill can fall inside a file.
const ROWS = 210;
const lines = (header, line) =>
  [header, ...Array.from({ length: ROWS }, (_, index) => line(index))].join("\n");

const dayFor = (index) => dateOf(10_000 + index * 28);

const FILES = {
  "tags.csv": "kind,name\nsymptom,Yawning\nsymptom,Thirst",
  "attacks.csv": lines(
    "id,startAt,severity,triggers",
    (id) => `${id},${dayFor(id)} 08:00,5,Weather`,
  ),
  "medications.csv": lines(
    "attackId,medication,takenAt",
    (id) => `${id},Aspirin,${dayFor(id)} 09:00`,
  ),
  "periods.csv": lines("id,startDate", (id) => `${id},${dayFor(id)}`),
};

/** Tags, attacks, doses and periods after each whole file. A file brings the tags that it names. */
const STAGES = [
  [6, 0, 0, 0],
  [8, 0, 0, 0],
  [9, ROWS, 0, 0],
  [10, ROWS, ROWS, 0],
  [10, ROWS, ROWS, ROWS],
];

const countsOn = async (device) => {
  const { tags, attacks, doses, periods } = await device.diary();
  return [tags, attacks, doses, periods].map(({ length }) => length);
};

/** False if the import ended before it came to that statement. */
const killAt = (device, statement, zip) =>
  new Promise((resolve, reject) => {
    device.onStatement = () => {
      if (statement-- > 0) return;
      device.kill();
      resolve(true);
    };
    load(device, zip).then(() => resolve(false), reject);
  }).finally(() => (device.onStatement = undefined));

test("a kill at any statement leaves each file wholly in or out, and a second import mends it", async () => {
  const zip = await zipOf(FILES);
  const stages = new Map();
  for (let statement = 0, wasKilled = true; wasKilled; statement++) {
    const device = await install();
    wasKilled = await killAt(device, statement, zip);
    await device.launch();
    const counts = await countsOn(device);
    stages.set(counts.join(), { counts, device });
  }
  expect([...stages.values()].map(({ counts }) => counts)).toEqual(STAGES);

  for (const { device } of stages.values()) {
    await load(device, zip);
    expect(await countsOn(device)).toEqual(STAGES.at(-1));
  }
});
