import { DAY_MS, HOUR_MS, MINUTE_MS, dateOf, timestampAfter, timestampAt } from "@/domain/days";
import type { Attack, Diary, Dose, Period, Tag } from "@/domain/records";
import { type TagKind, STARTER_TAGS } from "@/domain/tags";

import { seededRandom } from "./random";

export type DiaryShape = {
  days: number;
  attacks: number;
  doses: number;
  periods: number;
  tags?: number;
  noteLength?: number;
  /** The share of attacks that start close to a period. */
  menstrualShare?: number;
};

const NAMES: Record<TagKind, string[]> = {
  symptom: ["sound sensitivity", "neck pain", "dizziness"],
  trigger: ["weather", "skipped meal", "screens"],
  medication: ["Sumatriptan", "Ibuprofen", "Naproxen"],
};
const WORDS = "woke with pain behind the left eye lay down in the dark better after rest".split(
  " ",
);

/** A made-up diary that ends the day before `now`. The same seed gives the same diary. */
export const generateDiary = (seed: number, shape: DiaryShape, now: number): Diary => {
  const random = seededRandom(seed);
  const { days, noteLength = 60, menstrualShare = 0.3 } = shape;
  const first = Math.floor(now / DAY_MS) - days - 2;
  const stored = () => ({ id: random.uuid(), updatedAt: now - random.between(1, 300) * HOUR_MS });

  const tags = Array.from({ length: shape.tags ?? 9 }, (_, index): Tag => {
    const kind = (["symptom", "trigger", "medication"] as const)[index % 3]!;
    const name = NAMES[kind][Math.floor(index / 3)] ?? `${kind} ${index}`;
    return { ...stored(), kind, name, archived: false };
  }).concat(STARTER_TAGS);
  const idsOf = (kind: TagKind) => tags.filter((tag) => tag.kind === kind).map(({ id }) => id);
  const [symptoms, triggers, medicines] = [idsOf("symptom"), idsOf("trigger"), idsOf("medication")];
  const some = (ids: string[]) => [
    ...new Set(Array.from({ length: random.between(0, 3) }, () => random.pick(ids))),
  ];

  const starts = Array.from(
    { length: shape.periods },
    (_, index) => first + Math.floor((index * days) / shape.periods) + random.between(0, 3),
  );
  const periods = starts.map((start): Period => ({
    ...stored(),
    startDate: dateOf(start),
    endDate: random.chance(0.7) ? dateOf(start + random.between(3, 5)) : null,
  }));

  const attacks = Array.from({ length: shape.attacks }, (): Attack => {
    const isNearPeriod = starts.length > 0 && random.chance(menstrualShare);
    const day = isNearPeriod
      ? random.pick(starts) + random.between(-2, 2)
      : first + random.between(0, days - 1);
    const startAt = timestampAt(day * DAY_MS + random.between(0, 1439) * MINUTE_MS);
    const notes = Array.from({ length: Math.ceil(noteLength / 4) }, () => random.pick(WORDS));
    return {
      ...stored(),
      startAt,
      endAt: timestampAfter(startAt, random.between(30, 1400) * MINUTE_MS),
      severity: random.between(1, 10),
      symptomIds: some(symptoms),
      triggerIds: some(triggers),
      notes: notes.join(" ").slice(0, noteLength).trim(),
      createdAt: new Date(startAt).toISOString(),
    };
  });

  const doses = Array.from({ length: shape.doses }, (): Dose => {
    const { id: attackId, startAt } = random.pick(attacks);
    return {
      ...stored(),
      attackId,
      medicationId: random.pick(medicines),
      dose: random.pick(["50 mg", "400 mg", ""]),
      takenAt: timestampAfter(startAt, random.between(0, 30) * MINUTE_MS),
      relief: random.pick([null, 0, 1, 2, 3]),
    };
  });

  return { attacks, doses, periods, tags };
};
