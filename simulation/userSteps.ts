import { draftOf } from "@/domain/attackDraft";
import { blankAttack } from "@/domain/attacks";
import { DAY_MS, HOUR_MS, dateOf, timestampAfter, timestampAt } from "@/domain/days";
import { joinPeriods } from "@/domain/periods";
import type { Diary, RecordKind } from "@/domain/records";
import { listTags } from "@/domain/tags";
import {
  addAttack,
  deleteAttack,
  endAttack,
  updateAttack,
} from "@/services/database/diary/attackWrites";
import { deleteAll } from "@/services/database/diary/deleteAll";
import { importRecords, type Imported } from "@/services/database/diary/importRecords";
import { addPeriod, deletePeriod, updatePeriod } from "@/services/database/diary/periodWrites";
import { addTag, renameTag, setTagArchived } from "@/services/database/diary/tagWrites";
import {
  dismissReplacedEdit,
  readReplacedEdits,
  restoreReplacedEdit,
} from "@/services/database/replication/replacedEdits";
import type { Random } from "@/testing/random";

import type { Actor } from "./Actor";

export type UserScene = { actor: Actor; diary: Diary; random: Random; exports: Diary[] };
type Step = (scene: UserScene) => Promise<unknown>;

const newDose = ({ actor, random }: UserScene) => ({
  id: random.uuid(),
  medicationId: random.uuid(),
  dose: `${random.between(1, 9)} tablets`,
  takenAt: timestampAt(actor.device.now()),
  relief: null,
});

const logAttack: Step = (scene) => {
  const { actor, random } = scene;
  const now = timestampAt(actor.device.now());
  const startAt = timestampAfter(now, -random.between(2, 200) * HOUR_MS);
  const endAt = random.chance(0.7) ? timestampAfter(startAt, HOUR_MS) : null;
  const doses = Array.from({ length: random.between(0, 2) }, () => newDose(scene));
  const fields = { ...blankAttack(startAt, now), endAt, notes: random.uuid() };
  return addAttack(actor.device.database, draftOf(fields, doses));
};

const editAttack: Step = async (scene) => {
  const { actor, diary, random } = scene;
  // The same few attacks are edited everywhere, so that edits meet.
  const attack = random.pick(diary.attacks.slice(0, 3));
  if (!attack) return;
  if (attack.endAt === null && random.chance(0.5)) {
    const endAt = timestampAfter(attack.startAt, HOUR_MS);
    return endAttack(actor.device.database, { id: attack.id, endAt });
  }
  const base = draftOf(
    attack,
    diary.doses.filter(({ attackId }) => attackId === attack.id),
  );
  const change = random.pick([
    { notes: random.uuid() },
    { notes: random.uuid() },
    { severity: random.between(0, 10) },
    { doses: [...base.doses, newDose(scene)] },
    { doses: base.doses.slice(1) },
    { doses: base.doses.map((dose) => ({ ...dose, relief: random.between(0, 3) })) },
  ]);
  return updateAttack(actor.device.database, attack.id, base, { ...base, ...change });
};

/** The form is saved while some later push is in flight, by when the attack may have changed. */
const leaveFormOpen: Step = async ({ actor, diary, random }) => {
  const attack = random.pick(diary.attacks.slice(0, 3));
  if (!attack) return;
  const { database } = actor.device;
  const [base, notes] = [draftOf(attack), random.uuid()];
  actor.saveOpenForm = () => {
    actor.watch.loneEdits.add(notes);
    return updateAttack(database, attack.id, base, { ...base, notes });
  };
  // An edit just before it makes that push likely to carry this very attack.
  const severity = random.between(0, 10);
  if (random.chance(0.5)) await updateAttack(database, attack.id, base, { ...base, severity });
};

const removeAttack: Step = async ({ actor, diary, random }) => {
  const attack = random.pick(diary.attacks);
  if (!attack) return;
  await actor.delete(
    ({ id, fields }) => id === attack.id || fields?.attackId === attack.id,
    () => deleteAttack(actor.device.database, attack.id),
  );
};

const removeAll: Step = ({ actor }) =>
  actor.delete(
    () => true,
    () => deleteAll(actor.device.database, "everywhere"),
  );

const changePeriod: Step = ({ actor, diary, random }) => {
  const { device } = actor;
  const day = Math.floor(device.now() / DAY_MS) - random.between(0, 90);
  const fields = { startDate: dateOf(day), endDate: null };
  const period = random.pick(joinPeriods(diary.periods));
  if (!period || random.chance(0.4)) return addPeriod(device.database, fields);
  return random.chance(0.5)
    ? updatePeriod(device.database, period.ids, fields)
    : actor.delete(
        ({ id }) => period.ids.includes(id),
        () => deletePeriod(device.database, period.ids),
      );
};

const changeTag: Step = ({ actor: { device }, diary, random }) => {
  const tag = random.pick(listTags(diary.tags).all);
  const name = `name ${random.between(1, 5)}`;
  if (random.chance(0.3)) return addTag(device.database, "trigger", name);
  return random.chance(0.5)
    ? renameTag(device.database, tag, name)
    : setTagArchived(device.database, tag, !tag.archived);
};

const settleReplacedEdit: Step = async ({ actor: { device }, random }) => {
  const edit = random.pick(await device.database.read(readReplacedEdits));
  return edit && random.pick([restoreReplacedEdit, dismissReplacedEdit])(device.database, edit);
};

const importFile: Step = async ({ actor, random, exports }) => {
  const diary = random.pick(exports);
  if (!diary) return;
  const olderRows = random.pick(["keep", "replace"] as const);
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
    // A stamp in the future is read as now.
    const now = actor.device.now();
    actor.file = new Map(rows.map(({ id, updatedAt }) => [id, Math.min(updatedAt, now)]));
    await importRecords(actor.device.database, records, olderRows);
    actor.noteImported([...actor.file.keys()]);
  }
};

/** Each step with its weight. */
export const USER_STEPS: [number, Step][] = [
  [10, logAttack],
  [20, editAttack],
  [5, leaveFormOpen],
  [5, removeAttack],
  [4, changePeriod],
  [4, changeTag],
  [2, settleReplacedEdit],
  [3, async ({ diary, exports }) => exports.push(diary)],
  [3, importFile],
  [1, removeAll],
];
