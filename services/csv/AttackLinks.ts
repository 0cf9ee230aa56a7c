import { dayOf, instantOf, type Timestamp } from "@/domain/days";
import { MAX_ATTACK_DAYS } from "@/domain/limits";
import type { Attack, AttackFields } from "@/domain/records";
import type { Aliases } from "@/services/database/diary/aliases";

import { BadCell } from "./BadRow";
import { firstReleaseId, numberIn, numberKey, uuidIn } from "./sheetIds";

/** The days that an attack can have begun before its dose, the likeliest first. */
const DAYS_BEFORE_DOSE = [...Array(MAX_ATTACK_DAYS + 2).keys(), -1];

const nameOf = (cell: string) => uuidIn(cell) ?? numberIn(cell);

/** Finds the attack that a dose's `attackId` names: in this import, or else in the diary. */
export class AttackLinks {
  private readonly attacks: Map<string, AttackFields>;
  private readonly idsByNumber = new Map<string, string[]>();
  private readonly imported = new Set<string>();
  private readonly skipped = new Set<string>();

  constructor(
    stored: readonly Attack[],
    private readonly aliases: Aliases,
  ) {
    this.attacks = new Map(stored.map((attack) => [attack.id, attack]));
  }

  add(id: string, fields: AttackFields, alias?: string) {
    this.attacks.set(id, fields);
    if (alias) this.idsByNumber.set(alias, [...(this.idsByNumber.get(alias) ?? []), id]);
    this.imported.add(id);
  }

  skip(cell: string) {
    this.skipped.add(nameOf(cell));
  }

  idFor(cell: string, takenAt: Timestamp) {
    // The quick way, which every dose of an export takes.
    if (this.imported.has(cell.toLowerCase())) return cell.toLowerCase();
    const uuid = uuidIn(cell);
    const name = nameOf(cell);
    const days = DAYS_BEFORE_DOSE.map((before) => dayOf(takenAt) - before);
    const inImport = days.flatMap((day) => this.idsByNumber.get(numberKey(name, day)) ?? []);
    if (inImport.length > 0) return this.nearest(inImport, takenAt);
    if (this.skipped.has(name)) throw new BadCell("attackId", cell, "Its attack was skipped.");
    const id = uuid ?? this.importedEarlier(name, days);
    if (id && this.attacks.has(id)) return id;
    const which = uuid ? "No attack" : "No attack around this dose’s date";
    throw new BadCell("attackId", cell, `${which} has this id. Import the attacks first.`);
  }

  fieldsOf(id: string) {
    return this.attacks.get(id)!;
  }

  private nearest(ids: string[], takenAt: Timestamp) {
    const gapTo = (id: string) =>
      Math.abs(instantOf(takenAt) - instantOf(this.fieldsOf(id).startAt));
    return ids.reduce((best, id) => (gapTo(id) < gapTo(best) ? id : best));
  }

  private importedEarlier(number: string, days: number[]) {
    for (const day of days) {
      const id = this.aliases.recordOf("attack", numberKey(number, day));
      if (id) return id;
    }
    const id = firstReleaseId("attack", number);
    const attack = this.attacks.get(id);
    return attack && days.includes(dayOf(attack.startAt)) ? id : undefined;
  }
}
