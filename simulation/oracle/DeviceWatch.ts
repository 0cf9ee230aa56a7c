import { isDeepStrictEqual } from "node:util";

import type { Database } from "sql.js";

import {
  NINETY_DAYS_MS,
  demand,
  factsOnDevice,
  rawRows,
  type Fact,
  type Facts,
  type Fields,
} from "./facts";
import type { Ledger } from "./Ledger";

/** What the oracle knows of a device and must roll back together with its backup. */
export type Memory = {
  /** Ids that the device has a reason to send. */
  claims: Set<string>;
  /** Imported ids, with the iCloud tombstone that the import overruled. */
  overruled: Map<string, string>;
  /** The notes that the user last typed into each attack. */
  typed: Map<string, unknown>;
};

/** Judges every commit on one device by comparing its rows before and after. */
export class DeviceWatch {
  facts: Facts = new Map();
  /** The account and diary that the device is bound to. */
  bound = "";
  memory: Memory = { claims: new Set(), overruled: new Map(), typed: new Map() };
  readonly agreedAccounts = new Set<string>();
  /** Notes that the user could read here, on an attack or on a replaced edit. */
  readonly notesShown = new Set<unknown>();
  readonly everDeleted = new Set<string>();
  /** Notes that are being saved from a form on which nothing else was changed. */
  readonly loneEdits = new Set<unknown>();

  constructor(
    private readonly sqlite: () => Database,
    private readonly ledger: Ledger,
  ) {}

  /** Takes the database as it is, after a restore. */
  reset(memory: Memory) {
    this.memory = structuredClone(memory);
    this.facts = factsOnDevice(this.sqlite());
    this.bound = this.readBinding();
  }

  /** `file` holds the stamp of each row that is being imported, or null. */
  afterUserCommit(file?: Map<string, number | null>) {
    for (const [before, after] of this.changes()) {
      demand(after, "an edit removed a row outright", before);
      demand(!before || after.stamp > before.stamp, "an edit does not outrank", before, after);
      const own = file?.get(after.id);
      demand(before || !own || after.stamp === own, "an import was given a new stamp", after);
      if (before?.fields && after.fields) this.judgeEdit(before.fields, after.fields);
      this.loneEdits.delete(after.fields?.notes);
      this.memory.claims.add(after.id);
      if (!after.fields) {
        this.ledger.deletedByUser.add(after.id);
        this.memory.overruled.delete(after.id);
      }
      if (file || !after.fields) this.memory.typed.delete(after.id);
      else if (after.fields.notes !== before?.fields?.notes) {
        this.memory.typed.set(after.id, after.fields.notes);
      }
    }
  }

  /** `doomed` is what the user asked to delete, as it was then. */
  afterDeleting(doomed: readonly Fact[]) {
    const left = doomed.filter(({ id, key }) => this.facts.get(id)?.key === key);
    demand(left.length === 0, "a delete left rows behind", left);
  }

  /** `now` is the device's own clock. */
  afterLaunch(now: number) {
    for (const [before, after] of this.changes()) {
      const isOldTombstone = before && !before.fields && now - before.stamp >= NINETY_DAYS_MS;
      demand(!this.bound && !after && isOldTombstone, "a launch changed a row", before, after);
    }
  }

  /** Only an edit to an attack in a later format may still be waiting. */
  afterSendingAll() {
    const { claims } = this.memory;
    for (const id of claims) if (!this.ledger.everUnreadable.has(id)) claims.delete(id);
  }

  afterSyncCommit() {
    const bound = this.readBinding();
    const isRebound = bound !== this.bound;
    if (isRebound) {
      const [account = ""] = bound.split(" ");
      demand(this.agreedAccounts.delete(account), "bound without consent", bound);
      this.bound = bound;
      this.memory.claims = new Set(this.facts.keys());
      this.memory.overruled.clear();
    }
    for (const [before, after] of this.changes()) {
      // A new diary cannot be sent an attack that this release never read, so nor can its doses.
      const attackId = String(before?.fields?.attackId);
      const isUnread =
        this.ledger.everUnreadable.has(attackId) && !this.facts.get(attackId)?.fields;
      if (!(isRebound && !after && isUnread)) this.judgeSyncChange(before, after);
    }
  }

  private judgeEdit(before: Fields, after: Fields) {
    const lost = Object.keys(before).filter((field) => !(field in after));
    demand(lost.length === 0, "an edit dropped a field", lost);
    if (!this.loneEdits.has(after.notes)) return;
    const isSame = isDeepStrictEqual({ ...before, notes: after.notes }, after);
    demand(isSame, "a form wrote a field that it had not changed", before, after);
  }

  private judgeSyncChange(before: Fact | undefined, after: Fact | undefined) {
    const { held, purged } = this.ledger.diary(this.bound);
    const wasUnsent = before && !held.has(before.key);
    if (!after) {
      // A tombstone gives way to a later version, also to one that this release cannot read.
      if (before && !before.fields && this.ledger.everUnreadable.has(before.id)) {
        const isLater = ({ id, stamp }: Fact) => id === before.id && stamp >= before.stamp;
        if (!wasUnsent || [...held.values()].some(isLater)) return;
      }
      demand(before && !wasUnsent && purged.has(before.id), "a row vanished", before);
      this.memory.typed.delete(before.id);
      return;
    }
    if (!held.has(after.key)) return this.judgeOwnMaking(before, after);
    // Two devices that tidy away the same orphaned dose make the very same tombstone.
    const isTidied = (fact?: Fact) => fact?.id === after.id && fact.stamp === after.stamp - 1;
    if (after.kind === "dose" && !after.fields && [before, ...held.values()].some(isTidied)) {
      this.memory.claims.add(after.id);
    }

    demand(!wasUnsent || after.stamp >= before.stamp, "a newer edit was lost", before, after);
    // Once that tombstone is purged, its like can only come from a new deletion.
    const overruled = !purged.has(after.id) && this.memory.overruled.get(after.id);
    demand(overruled !== after.key || !before?.fields, "an import was undone", before);
    const typed = this.memory.typed.get(after.id);
    if (wasUnsent && typed && after.fields && after.fields.notes !== typed) {
      const reachedICloud = [...held.values()].some(({ fields }) => fields?.notes === typed);
      demand(
        reachedICloud || this.notesKept().includes(typed),
        "typed notes left no trace",
        before,
      );
    }
    this.memory.typed.delete(after.id);
  }

  /** Sync itself may only delete a dose whose attack was deleted, or raise an imported row. */
  private judgeOwnMaking(before: Fact | undefined, after: Fact) {
    this.memory.claims.add(after.id);
    if (after.fields) {
      const isSame = JSON.stringify(before?.fields) === JSON.stringify(after.fields);
      demand(isSame, "a row came from outside the bound diary", after);
      return;
    }
    const versions = [before, ...this.ledger.diary(this.bound).held.values()];
    const attackId = versions.find((fact) => fact?.id === after.id && fact.fields)?.fields
      ?.attackId;
    demand(this.ledger.deletedByUser.has(String(attackId)), "deleted by nobody", before, after);
  }

  private changes() {
    const [before, after] = [this.facts, factsOnDevice(this.sqlite())];
    this.facts = after;
    for (const notes of this.notesKept()) this.notesShown.add(notes);
    for (const { id, fields } of after.values()) {
      if (fields) this.notesShown.add(fields.notes);
      else this.everDeleted.add(id);
    }
    return [...new Set([...before.keys(), ...after.keys()])]
      .map((id) => [before.get(id), after.get(id)] as const)
      .filter(([was, is]) => was?.key !== is?.key);
  }

  private notesKept(): unknown[] {
    const source = `SELECT version ->> 'notes' FROM replaced_edits WHERE changed LIKE '%notes%'`;
    return rawRows(this.sqlite(), source).flat();
  }

  private readBinding() {
    return rawRows(this.sqlite(), "SELECT account, diary_id FROM binding")[0]?.join(" ") ?? "";
  }
}
