import { draftOf, type AttackDraft } from "@/domain/attackDraft";
import type { DoseFields } from "@/domain/records";
import { listTags } from "@/domain/tags";
import { addAttack, updateAttack } from "@/services/database/diary/attackWrites";
import { readAttack, readDosesOf } from "@/services/database/diary/queries";
import { readBacklog } from "@/services/database/replication/outbox";
import { readReplacedEdits } from "@/services/database/replication/replacedEdits";
import { MARKER_ID } from "@/services/sync/payload";
import { Device, makeWorld, type World } from "@/testing/Device";
import { generateDiary } from "@/testing/generateDiary";
import { drain } from "@/testing/VirtualClock";

// The steps that sync tests share. Each lets sync go as far as it can without time passing.

export const syncingDevice = async (world: World, account = "own") => {
  const device = await Device.install(world, account);
  device.sync.turnOn();
  await drain();
  return device;
};

export const phoneAndTablet = async () => {
  const world = makeWorld();
  return { ...world, world, phone: await syncingDevice(world), tablet: await syncingDevice(world) };
};

/** Each device in turn goes online and makes one pass. */
export const sync = async (...devices: Device[]) => {
  for (const device of devices) {
    device.connection.isOnline = true;
    device.sync.request();
    await drain();
  }
};

export const goOffline = (...devices: Device[]) =>
  devices.forEach(({ connection }) => (connection.isOnline = false));

export const relaunch = async (device: Device) => {
  device.kill();
  await device.launch();
  device.sync.resume();
  await drain();
};

export const ATTACK = {
  startAt: "2026-06-01T08:00:00+00:00",
  endAt: "2026-06-01T10:00:00+00:00",
  severity: 5,
  symptomIds: [],
  triggerIds: [],
  notes: "",
  createdAt: "2026-06-01T08:00:00.000Z",
};

export const DOSE = { medicationId: "pill", dose: "50 mg", takenAt: ATTACK.startAt, relief: null };

export const logAttack = async (device: Device, fields: Partial<AttackDraft> = {}) => {
  const id = await addAttack(device.database, { ...ATTACK, doses: [], ...fields });
  await drain();
  return id;
};

/** A phone and a tablet that both hold the attack `id`. */
export const sharedAttack = async (fields: Partial<AttackDraft> = {}) => {
  const scene = await phoneAndTablet();
  const id = await logAttack(scene.phone, fields);
  await sync(scene.tablet);
  return { ...scene, id };
};

export const attackOn = (device: Device, id: string) =>
  device.database.read((sql) => readAttack(sql, id));

export const editAttack = async (device: Device, id: string, changes: Partial<AttackDraft>) => {
  const doses = await device.database.read((sql) => readDosesOf(sql, [id]));
  const base = draftOf((await attackOn(device, id))!, doses);
  await updateAttack(device.database, id, base, { ...base, ...changes });
  await drain();
};

export const notesOn = async (device: Device) =>
  (await device.diary()).attacks.map(({ notes }) => notes).sort();

export const tagsOn = async (device: Device) => listTags((await device.diary()).tags).all;

export const backlogOf = (device: Device) => device.database.read(readBacklog);

/** Every record in the order of its id, so that two devices can be compared. */
export const recordsOn = async (device: Device) =>
  Object.values(await device.diary())
    .flat()
    .sort((a, b) => (a.id < b.id ? -1 : 1));

/** Attacks and doses that make exactly that many records. */
export const manyRecords = ({ clock }: World, attacks: number, doses = 0) => {
  const diary = generateDiary(99, { days: 900, attacks, doses, periods: 0 }, clock.now);
  return { attacks: diary.attacks, doses: diary.doses };
};

export const zoneOf = ({ cloud }: World, account = "own") => cloud.account(account).zone!;

/** The account's payloads by id, without the marker. */
export const inCloud = ({ cloud }: World, account = "own") =>
  Object.fromEntries(
    [...(cloud.account(account).zone?.records ?? [])]
      .filter(([id]) => id !== MARKER_ID)
      .map(([id, { payload }]) => [id, JSON.parse(payload!)]),
  );

export const callsDuring = async ({ connection }: Device, action: () => unknown) => {
  const before = connection.calls.length;
  await action();
  await drain();
  return connection.calls.slice(before);
};

/** The records of each push among the calls, without the marker. */
export const pushesIn = (calls: Device["connection"]["calls"]) =>
  calls
    .filter(({ call }) => call === "modifyRecords")
    .map(({ request }) => (request.save ?? []).filter(({ id }) => id !== MARKER_ID));

export const replacedOn = (device: Device) => device.database.read(readReplacedEdits);

export const editDose = async (device: Device, attackId: string, changes: Partial<DoseFields>) => {
  const doses = await device.database.read((sql) => readDosesOf(sql, [attackId]));
  await editAttack(device, attackId, { doses: doses.map((dose) => ({ ...dose, ...changes })) });
};

/** Both edit while offline, the tablet first. Then they sync, in the order given. */
export const editApart = async (
  { clock, phone, tablet }: Awaited<ReturnType<typeof phoneAndTablet>>,
  edits: Record<"tablet" | "phone", (device: Device) => Promise<unknown>>,
  firstToSync: "tablet" | "phone" = "phone",
) => {
  await sync(phone, tablet, phone);
  goOffline(phone, tablet);
  clock.leap(1000);
  await edits.tablet(tablet);
  clock.leap(1000);
  await edits.phone(phone);
  clock.leap(1000);
  await drain();
  await (firstToSync === "phone" ? sync(phone, tablet, phone) : sync(tablet, phone, tablet));
};
