import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { at, day } from "@/domain/examples.test.support";
import { othersThan, periodProblems, planPeriodSave } from "@/domain/periodEntry";
import { fieldsOfSpan, joinPeriods } from "@/domain/periods";
import { Device, makeWorld } from "@/testing/Device";
import { isEmpty } from "@/utils/fields";

import { addPeriod, deletePeriod, updatePeriod } from "./periodWrites";
import { readPeriods } from "./queries";

/** Usual lengths, no end, and ends that are a month or a year out. */
const anyDates = fc
  .tuple(
    fc.integer({ min: day("01-01"), max: day("05-01") }),
    fc.oneof(fc.nat(8), fc.nat(20), fc.constantFrom(null, null, 35, 369)),
  )
  .map(([start, length]) => fieldsOfSpan({ start, end: length === null ? null : start + length }));
const anyDiary = fc.array(anyDates, { minLength: 1, maxLength: 7 });

const rowsOf = (dates) => dates.map((fields, index) => ({ id: `p${index}`, ...fields }));

test("whatever is stored, periods read apart and no row is hidden far from its start", () => {
  const property = fc.property(anyDiary, (dates) => {
    const rows = rowsOf(dates);
    const periods = joinPeriods(rows);
    expect(periods.flatMap(({ ids }) => ids).sort()).toEqual(rows.map(({ id }) => id));
    expect(joinPeriods([...rows].reverse()).map(fieldsOfSpan)).toEqual(periods.map(fieldsOfSpan));
    periods.forEach(({ ids, start, end, uncutEnd }, index) => {
      const own = rows.filter(({ id }) => ids.includes(id));
      const { startDate: limit } = fieldsOfSpan({ start: start + 21, end: null });
      expect(own.filter(({ startDate }) => startDate >= limit)).toEqual([]);
      expect(end ?? start).toBeLessThan(periods[index + 1]?.start ?? Infinity);
      const { endDate } = fieldsOfSpan({ start, end: uncutEnd ?? end });
      expect(own.map((row) => row.endDate)).toContain(endDate);
    });
  });
  fc.assert(property, { seed: 11, numRuns: 1000 });
});

test("whatever is stored, no edit to one period changes another", async () => {
  const { database } = await Device.install(makeWorld());
  const readRows = () => database.read(readPeriods);
  const edits = { made: 0, besideCutEnds: 0 };

  const property = fc.asyncProperty(anyDiary, fc.nat(), anyDates, async (dates, pick, fields) => {
    await deletePeriod(
      database,
      (await readRows()).map(({ id }) => id),
    );
    for (const each of dates) await addPeriod(database, each);
    const before = await readRows();
    const periods = joinPeriods(before);
    const edited = periods[pick % periods.length];
    const others = othersThan(edited, periods);
    const { isJoined, write } = planPeriodSave({ fields, edited }, periods, 5);
    // The form refuses the first kind, and names the dates of the second before it joins them.
    fc.pre(isEmpty(periodProblems(fields, others, at("06-01"))) && !isJoined);

    await updatePeriod(database, write.ids, write.fields);
    const after = await readRows();
    const ofOthers = (rows) => rows.filter(({ id }) => !edited.ids.includes(id));
    expect(ofOthers(after)).toEqual(ofOthers(before));
    const uncut = ({ ids, start, end, uncutEnd }) => ({ ids, start, end: uncutEnd ?? end });
    expect(othersThan(edited, joinPeriods(after)).map(uncut)).toEqual(others.map(uncut));

    edits.made++;
    if (periods.some(({ uncutEnd }) => uncutEnd)) edits.besideCutEnds++;
  });
  await fc.assert(property, { seed: 11, numRuns: 200 });
  expect(edits.besideCutEnds).toBeGreaterThan(edits.made / 10);
});
