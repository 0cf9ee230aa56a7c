import { isDeepStrictEqual } from "node:util";

import { draftOf } from "@/domain/attackDraft";
import { blankAttack } from "@/domain/attacks";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  dateOf,
  dayOf,
  timestampAfter,
  timestampAt,
} from "@/domain/days";
import { joinPeriods } from "@/domain/periods";
import type { DoseFields } from "@/domain/records";
import { listTags } from "@/domain/tags";
import {
  addAttack,
  deleteAttack,
  endAttack,
  updateAttack,
} from "@/services/database/diary/attackWrites";
import { takeDose } from "@/services/database/diary/doseWrites";
import { addPeriod, deletePeriod, updatePeriod } from "@/services/database/diary/periodWrites";
import { addTag, renameTag, setTagArchived } from "@/services/database/diary/tagWrites";
import {
  dismissReplacedEdit,
  readReplacedEdits,
  restoreReplacedEdit,
} from "@/services/database/replication/replacedEdits";

import { exportFile, importExport, importLongDiary, importSheet } from "./fileSteps";
import { demand } from "./oracle/facts";
import type { UserScene, UserStep as Step } from "./scene";

const toggled = (ids: string[], id: string) =>
  ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];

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
  const eachDose = (changes: Partial<DoseFields>) => ({
    doses: base.doses.map((dose) => ({ ...dose, ...changes })),
  });
  const change = random.pick([
    { notes: random.uuid() },
    { notes: random.uuid() },
    { severity: random.between(0, 10) },
    { symptomIds: toggled(base.symptomIds, random.pick(["a", "b", "c"])) },
    { triggerIds: toggled(base.triggerIds, random.pick(["a", "b", "c"])) },
    { startAt: timestampAfter(base.startAt, random.pick([-50, 50]) * MINUTE_MS) },
    { endAt: timestampAfter(base.startAt, random.between(1, 90) * MINUTE_MS) },
    { doses: [...base.doses, newDose(scene)] },
    { doses: base.doses.slice(1) },
    eachDose({ medicationId: random.uuid() }),
    eachDose({ dose: random.uuid() }),
    eachDose({ takenAt: timestampAfter(base.startAt, random.between(1, 90) * MINUTE_MS) }),
    eachDose({ relief: random.between(0, 3) }),
  ]);
  const draft = { ...base, ...change };
  const isIn = ({ doses }: typeof base, id: string) => doses.some((dose) => dose.id === id);
  actor.isMeantToGo = ({ id }) => isIn(base, id) && !isIn(draft, id);
  return updateAttack(actor.device.database, attack.id, base, draft);
};

const tapDose: Step = async ({ actor: { device }, diary, random }) => {
  const attack = random.pick(diary.attacks.slice(-2));
  return attack && takeDose(device.database, attack.id, { medicationId: "pill", dose: "1 tablet" });
};

/** The form is saved while some later push or pull is under way, by when the attack may have changed. */
const leaveFormOpen: Step = async ({ actor, diary, random }) => {
  const attack = random.pick(diary.attacks.slice(0, 3));
  if (!attack) return;
  const { database } = actor.device;
  const [base, notes] = [draftOf(attack), random.uuid()];
  actor.saveOpenForm = async () => {
    let before = actor.watch.state;
    // The queue runs this just before the save.
    void database.read(async () => (before = actor.watch.state));
    await updateAttack(database, attack.id, base, { ...base, notes });
    const was = before.facts.get(attack.id)?.fields;
    const is = actor.watch.state.facts.get(attack.id)?.fields;
    const isSame = !was || isDeepStrictEqual({ ...was, notes }, is);
    demand(isSame, "a form wrote a field that it had not changed", was, is);
  };
  // An edit just before it makes that push likely to carry this very attack.
  const severity = random.between(0, 10);
  if (random.chance(0.5)) await updateAttack(database, attack.id, base, { ...base, severity });
};

const removeAttack: Step = async ({ actor, diary, random }) => {
  const attack = random.pick(random.chance(0.5) ? diary.attacks.slice(0, 3) : diary.attacks);
  if (!attack) return;
  await actor.delete(
    ({ id, fields }) => id === attack.id || fields?.attackId === attack.id,
    () => deleteAttack(actor.device.database, attack.id),
  );
};

const changePeriod: Step = ({ actor, diary, random }) => {
  const { device } = actor;
  const day = Math.floor(device.now() / DAY_MS) - random.between(0, 90);
  const fields = { startDate: dateOf(day), endDate: null };
  const period = random.pick(joinPeriods(diary.periods).slice(0, 2));
  if (!period || random.chance(0.4)) return addPeriod(device.database, fields);
  const { startDate, endDate } = diary.periods.find(({ id }) => id === period.ids[0])!;
  const moved = dateOf(dayOf(startDate) + random.between(-1, 4));
  const changes = random.pick([{ startDate: moved }, { endDate: moved }]);
  return random.chance(0.8)
    ? updatePeriod(device.database, period.ids, { startDate, endDate, ...changes }, changes)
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

/** Each step with its weight. */
export const USER_STEPS: [number, Step][] = [
  [8, logAttack],
  [26, editAttack],
  [2, tapDose],
  [5, leaveFormOpen],
  [5, removeAttack],
  [4, changePeriod],
  [4, changeTag],
  [2, settleReplacedEdit],
  [3, exportFile],
  [3, importExport],
  [1.5, importSheet],
  [0.02, importLongDiary],
  [1, ({ actor }) => actor.deleteAll()],
];
