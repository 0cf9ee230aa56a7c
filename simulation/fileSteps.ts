import { blankAttack } from "@/domain/attacks";
import { DAY_MS, HOUR_MS, timestampAfter } from "@/domain/days";
import type { RecordKind } from "@/domain/records";
import { importRecords, type Imported } from "@/services/database/diary/importRecords";

import type { UserScene, UserStep } from "./scene";

const runImport = async ({ actor, random }: UserScene, records: Imported[]) => {
  const now = actor.device.now();
  // A stamp in the future is read as now.
  actor.file = new Map(
    records.map(({ id, updatedAt }) => [id, updatedAt && Math.min(updatedAt, now)]),
  );
  const choice = random.pick(["keep", "replace"] as const);
  await importRecords(actor.device.database, records, choice);
  actor.noteImported(records.map(({ id }) => id));
  actor.file = undefined;
};

export const exportFile: UserStep = async ({ diary, exports }) => exports.push(diary);

export const importExport: UserStep = async (scene) => {
  const { random, exports } = scene;
  const diary = random.pick(exports);
  if (!diary) return;
  const files: [RecordKind, { id: string; updatedAt: number }[]][] = [
    ["tag", diary.tags],
    ["attack", diary.attacks],
    // As in a real import, a dose whose attack is not in the file is skipped.
    ["dose", diary.doses.filter(({ attackId }) => diary.attacks.some(({ id }) => id === attackId))],
    ["period", diary.periods],
  ];
  for (const [kind, rows] of files) {
    const records = rows.map(({ id, updatedAt, ...data }): Imported => {
      const isHandEdited = kind === "attack" && random.chance(0.1);
      return { id, kind, updatedAt, data: isHandEdited ? { ...data, severity: 1 } : data };
    });
    await runImport(scene, records);
  }
};

const pastAttack = (daysFrom: string, day: number) => {
  const startAt = timestampAfter(daysFrom, day * DAY_MS);
  return { ...blankAttack(startAt, startAt), endAt: timestampAfter(startAt, HOUR_MS) };
};

/** The same sheet on every device. It has neither ids nor stamps. */
export const importSheet: UserStep = (scene) => {
  const { diary, random } = scene;
  const rows = [0, 1]
    .map((day) => pastAttack("2020-01-01T12:00:00+00:00", day))
    .filter((row) => !diary.attacks.some(({ createdAt }) => createdAt === row.createdAt));
  return runImport(
    scene,
    rows.map((data) => ({
      id: random.uuid(),
      kind: "attack",
      updatedAt: null,
      data,
      isProvisional: true,
    })),
  );
};

/** More records than one push takes. */
export const importLongDiary: UserStep = (scene) =>
  runImport(
    scene,
    Array.from({ length: 110 }, (_, day) => ({
      id: scene.random.uuid(),
      kind: "attack",
      updatedAt: scene.actor.device.now(),
      data: pastAttack("2030-01-01T12:00:00+00:00", day),
    })),
  );
