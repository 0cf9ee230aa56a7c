import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import JSZip from "jszip";

import { dateOf, dayOf, timestampAfter } from "@/domain/days";
import { TAG_KINDS, STARTER_TAGS, tagKey } from "@/domain/tags";
import { deleteAttack } from "@/services/database/diary/attackWrites";
import { deleteAll } from "@/services/database/diary/deleteAll";
import { ATTACK, logAttack } from "@/testing/cloudKit/scenario";
import { generateDiary } from "@/testing/generateDiary";
import { seededRandom } from "@/testing/random";
import { storeDiary } from "@/testing/storeDiary";

import { exportZip } from "./exportZip";
import { imported, install, load } from "./importing.test.support";

const MINUTES_A_DAY = 24 * 60;

const upTo = (max) => fc.integer({ min: 0, max });
const orNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const textOf = (characters) =>
  fc.string({ unit: fc.constantFrom(...characters), maxLength: 12 }).map((text) => text.trim());
const IN_NAMES = "\"\n\t,|\\=-'+@ 07.aAß頭א🤕";
const text = textOf(`${IN_NAMES};`);
const name = textOf(IN_NAMES).filter(Boolean);

const time = fc
  .tuple(
    upTo(400 * MINUTES_A_DAY * 60),
    fc.constantFrom("+00:00", "-08:00", "+05:45", "+14:00", "-11:00", "-03:30"),
  )
  .map(([seconds, offset]) => timestampAfter(`2025-01-01T00:00:00${offset}`, seconds * 1000));
const instant = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2026, 4) });

/** Starters may be renamed or archived. Names differ, since rows of one name export as one tag. */
const tags = fc
  .tuple(
    ...STARTER_TAGS.map((starter) =>
      fc.oneof(
        fc.constant(starter),
        fc.record({ name, archived: fc.boolean() }).map((edit) => ({ ...starter, ...edit })),
      ),
    ),
    ...[...TAG_KINDS, ...TAG_KINDS].map((kind) =>
      fc.record({ kind: fc.constant(kind), name, archived: fc.boolean() }),
    ),
  )
  .filter((all) => new Set(all.map((tag) => tagKey(tag.kind, tag.name))).size === all.length);

const attackWith = (idsOf) => {
  const dose = fc.record({
    medicationId: fc.constantFrom(...idsOf("medication")),
    dose: text,
    takenAt: time,
    relief: orNull(upTo(3)),
  });
  return fc
    .record({
      startAt: time,
      minutes: orNull(upTo(7 * MINUTES_A_DAY)),
      severity: upTo(10),
      symptomIds: fc.shuffledSubarray(idsOf("symptom")),
      triggerIds: fc.shuffledSubarray(idsOf("trigger")),
      notes: text,
      createdAt: instant.map((ms) => new Date(ms).toISOString()),
      doses: fc.array(dose, { maxLength: 3 }),
    })
    .map(({ minutes, ...fields }) => ({
      ...fields,
      endAt: minutes === null ? null : timestampAfter(fields.startAt, minutes * 60_000),
    }));
};

const period = fc.tuple(upTo(400), orNull(upTo(9))).map(([day, length]) => {
  const start = dayOf("2025-01-01") + day;
  return { startDate: dateOf(start), endDate: length === null ? null : dateOf(start + length) };
});

const diaries = fc.tuple(tags, fc.integer(), instant).chain(([unstored, seed, updatedAt]) => {
  const stored = (rows, { uuid }) =>
    rows.map((row, index) =>
      STARTER_TAGS.includes(row) ? row : { id: uuid(), ...row, updatedAt: updatedAt + index },
    );
  const tags = stored(unstored, seededRandom(seed));
  const idsOf = (kind) => tags.filter((tag) => tag.kind === kind).map(({ id }) => id);
  return fc
    .tuple(fc.array(attackWith(idsOf), { maxLength: 4 }), fc.array(period, { maxLength: 4 }))
    .map(([drafts, periods]) => {
      const random = seededRandom(seed + 1);
      const attacks = stored(drafts, random);
      const doses = attacks.flatMap(({ id, doses }) => doses.map((d) => ({ ...d, attackId: id })));
      return {
        tags,
        attacks: attacks.map((attack) => ({ ...attack, doses: undefined })),
        doses: stored(doses, random),
        periods: stored(periods, random),
      };
    });
});

const recordsIn = ({ tags, attacks, doses, periods }) =>
  [...tags, ...attacks, ...doses, ...periods].sort((a, b) => (a.id < b.id ? -1 : 1));

const expectRoundTrip = async (diary) => {
  const device = await install();
  await storeDiary(device.database, diary);
  const before = await device.diary();
  expect(recordsIn(before)).toEqual(expect.arrayContaining(recordsIn(diary)));
  const zip = await exportZip(before);

  expect(recordsIn(await imported(zip))).toEqual(recordsIn(before));

  await deleteAll(device.database, "device");
  expect((await load(device, zip)).skipped).toEqual([]);
  expect(recordsIn(await device.diary())).toEqual(recordsIn(before));
};

test("an export returns every record exactly, on a new install and after Delete all", () =>
  fc.assert(fc.asyncProperty(diaries, expectRoundTrip), { seed: 1, numRuns: 50 }));

const generated = (shape) => generateDiary(9, { days: 850, ...shape }, Date.UTC(2026, 5));

test("quoted line breaks survive the edges of chunks", async () => {
  const diary = generated({ attacks: 200, doses: 2, periods: 2 });
  const notes = `${'a "b",\n'.repeat(250)}c`;
  await expectRoundTrip({ ...diary, attacks: diary.attacks.map((each) => ({ ...each, notes })) });
});

test.each([2, 30])(
  "a new install gets 3 attacks, 2 doses and %d periods, and no second set of starter tags",
  async (count) => {
    const zip = await exportZip(generated({ attacks: 3, doses: 2, periods: count, tags: 3 }));
    const { summary, attacks, doses, periods, tags } = await imported(zip);
    expect(summary.skipped).toEqual([]);
    expect([attacks, doses, periods, tags].map(({ length }) => length)).toEqual([3, 2, count, 9]);
  },
);

const exportedText = async (device, file) =>
  (await JSZip.loadAsync(await exportZip(await device.diary()))).file(file).async("string");

test.each([
  ["attacks.csv", "id,startAt,endAt,severity,symptoms,triggers,notes,createdAt,updatedAt"],
  ["medications.csv", "id,attackId,medication,dose,takenAt,relief,updatedAt"],
  ["periods.csv", "id,startDate,endDate,updatedAt"],
  ["tags.csv", "id,kind,name,archived,updatedAt"],
])("%s starts with a byte-order mark and its header", async (file, header) => {
  expect((await exportedText(await install(), file)).split("\r\n")[0]).toBe(`\ufeff${header}`);
});

test("an export names tags, guards formulas and leaves out what was deleted", async () => {
  const device = await install();
  const [nausea, aura, , stress] = STARTER_TAGS.map(({ id }) => id);
  const fields = { symptomIds: [nausea, aura], triggerIds: [stress], notes: "=1+1;@A1" };
  const id = await logAttack(device, fields);
  await deleteAttack(device.database, await logAttack(device));
  const { startAt, endAt, createdAt } = ATTACK;
  expect((await exportedText(device, "attacks.csv")).split("\r\n").slice(1)).toEqual([
    `${id},${startAt},${endAt},5,nausea;aura,stress,'=1+1;'@A1,${createdAt},2026-06-01T12:00:00.000Z`,
    "",
  ]);
});
