import { describe, expect, jest, test } from "@jest/globals";
import * as fc from "fast-check";
import JSZip from "jszip";
import Papa from "papaparse";

import { draftOf } from "@/domain/attackDraft";
import { DAY_MS, HOUR_MS, dateOf, dayOf, timestampAfter } from "@/domain/days";
import { listTags } from "@/domain/tags";
import { deleteAttack, updateAttack } from "@/services/database/diary/attackWrites";
import { deleteAll } from "@/services/database/diary/deleteAll";
import { deletePeriod, updatePeriod } from "@/services/database/diary/periodWrites";
import { renameTag, setTagArchived } from "@/services/database/diary/tagWrites";
import { logAttack, phoneAndTablet, recordsOn, sync } from "@/testing/cloudKit/scenario";
import { generateDiary } from "@/testing/generateDiary";
import { drain } from "@/testing/VirtualClock";

import { exportZip } from "./exportZip";
import { load, zipOf } from "./importing.test.support";

// Whatever she does in the app between two imports of one file, on either of two devices.

const diaryFor = (seed, now) =>
  generateDiary(
    seed,
    { days: 200, attacks: 5, doses: 4, periods: 3, menstrualShare: 0 },
    now - 60 * DAY_MS,
  );

const numbered = (ids) => (row) => {
  const numberOf = (id) => ids.indexOf(id) + 1 || ids.push(id);
  const { id, attackId, updatedAt: _, ...rest } = row;
  return { id: numberOf(id), ...(attackId && { attackId: numberOf(attackId) }), ...rest };
};

/** How each form of file rewrites a row of the export. Without ids, a dose cannot name its attack. */
const FORMS = {
  "an export": () => (row) => row,
  "an export without its stamps":
    () =>
    ({ updatedAt: _, ...row }) =>
      row,
  "numbered sheets": () => numbered([]),
  "sheets without ids":
    () =>
    ({ id: _, updatedAt: __, ...row }) =>
      !row.attackId && row,
};

const fileOf = async (diary, form) => {
  const rewrite = FORMS[form]();
  const files = {};
  for (const entry of Object.values((await JSZip.loadAsync(await exportZip(diary))).files)) {
    const { data } = Papa.parse(await entry.async("string"), {
      header: true,
      skipEmptyLines: true,
    });
    const rows = data.map(rewrite).filter(Boolean);
    if (rows.length > 0) files[entry.name] = Papa.unparse(rows);
  }
  return zipOf(files);
};

const onAttack =
  (change) =>
  (database, { attacks, doses }, pick) => {
    const attack = pick(attacks);
    if (!attack) return;
    const base = draftOf(
      attack,
      doses.filter(({ attackId }) => attackId === attack.id),
    );
    return updateAttack(database, attack.id, base, { ...base, ...change(base) });
  };
const moved = (ms) =>
  onAttack(({ startAt, endAt, doses }) => ({
    startAt: timestampAfter(startAt, ms),
    endAt: timestampAfter(endAt, ms),
    doses: doses.map((dose) => ({ ...dose, takenAt: timestampAfter(dose.takenAt, ms) })),
  }));
const onPeriod =
  (change) =>
  (database, { periods }, pick) => {
    const period = pick(periods);
    return period && change(database, [period.id], dayOf(period.startDate));
  };

const EDITS = {
  note: onAttack(() => ({ notes: "hers", symptomIds: [] })),
  end: onAttack(({ endAt }) => ({ endAt: timestampAfter(endAt, HOUR_MS) })),
  moveAnHour: moved(-HOUR_MS),
  moveAWeek: moved(7 * DAY_MS),
  amounts: onAttack(({ doses }) => ({
    doses: doses.map((dose) => ({ ...dose, dose: "1 g", relief: 3 })),
  })),
  removeDose: onAttack(({ doses }) => ({ doses: doses.slice(1) })),
  deleteAttack: (database, { attacks }, pick) =>
    pick(attacks) && deleteAttack(database, pick(attacks).id),
  movePeriod: onPeriod((database, ids, start) =>
    updatePeriod(database, ids, { startDate: dateOf(start - 1), endDate: dateOf(start + 6) }),
  ),
  deletePeriod: onPeriod(deletePeriod),
  rename: (database, { tags }, pick) => {
    const tag = pick(listTags(tags).all);
    return renameTag(database, tag, `${tag.name}+`);
  },
  archive: (database, { tags }, pick) => setTagArchived(database, pick(listTags(tags).all), true),
};

const deviceName = fc.constantFrom("phone", "tablet");
const edits = fc.array(
  fc.record({ name: fc.constantFrom(...Object.keys(EDITS)), which: fc.nat(20), on: deviceName }),
  { minLength: 1, maxLength: 8 },
);
const unstamped = (records) => records.map((record) => ({ ...record, updatedAt: 0 }));

describe.each(Object.keys(FORMS))("importing %s again", (form) => {
  const undoesNothingUnasked = async (seed, steps, importer) => {
    const scene = await phoneAndTablet();
    const { phone, tablet, clock } = scene;
    const everywhere = async () => {
      await sync(phone, tablet, phone);
      expect(await recordsOn(tablet)).toEqual(await recordsOn(phone));
      return recordsOn(phone);
    };
    const file = await fileOf(diaryFor(seed, clock.now), form);
    await load(phone, file);
    expect((await phone.diary()).attacks).toHaveLength(5);
    const asImported = await everywhere();

    for (const { name, which, on } of steps) {
      clock.leap(1000);
      const pick = (items) => items[which % items.length];
      await EDITS[name](scene[on].database, await scene[on].diary(), pick);
      await everywhere();
    }
    const hers = await everywhere();

    clock.leap(1000);
    await load(scene[importer], file, "keep");
    expect(await everywhere()).toEqual(hers);

    await load(scene[importer], file, "replace");
    expect(unstamped(await everywhere())).toEqual(unstamped(asImported));
  };

  test("changes and revives nothing of hers, until she chooses to replace", () =>
    fc.assert(fc.asyncProperty(fc.nat(), edits, deviceName, undoesNothingUnasked), {
      seed: 2,
      numRuns: 12,
    }));
});

test.each([
  ["on", "everywhere"],
  ["off", "device"],
])("export, Delete all and import is exact with sync %s, and asks nothing", (_, reach) =>
  fc.assert(
    fc.asyncProperty(fc.nat(), edits, fc.boolean(), async (seed, steps, syncsBetween) => {
      const { phone, tablet, clock } = await phoneAndTablet();
      await load(phone, await fileOf(diaryFor(seed, clock.now), "numbered sheets"));
      await logAttack(phone, {
        startAt: "2025-01-02T08:00:00-05:00",
        endAt: "2025-01-02T09:00:00-05:00",
      });
      for (const { name, which } of steps) {
        await EDITS[name](phone.database, await phone.diary(), (all) => all[which % all.length]);
      }
      await sync(phone, tablet);
      const before = unstamped(await recordsOn(phone));
      const zip = await exportZip(await phone.diary());

      clock.leap(1000);
      if (reach === "device") phone.sync.turnOff();
      phone.connection.isOnline = syncsBetween;
      await deleteAll(phone.database, reach);
      await drain();
      await sync(tablet);
      const ask = jest.fn();
      expect((await load(phone, zip, ask)).skipped).toEqual([]);
      expect(ask).not.toHaveBeenCalled();
      await sync(phone, tablet, phone);
      expect(unstamped(await recordsOn(phone))).toEqual(before);
      expect(unstamped(await recordsOn(tablet))).toEqual(before);
    }),
    { seed: 3, numRuns: 8 },
  ),
);
