import {
  STATE_QUERY,
  changesBetween,
  stateOf,
  type DeviceState,
  type RawState,
} from "./deviceState";
import {
  NINETY_DAYS_MS,
  attackOf,
  demand,
  factsOnServer,
  type Fact,
  type ServerRecords,
} from "./facts";
import type { Ledger } from "./Ledger";
import { newMemory, type Memory } from "./memory";
import { judgePull } from "./pullChecks";
import { judgeUserCommit, type Commit, type File } from "./userChecks";

/** Judges every commit on one device by comparing its rows before and after. */
export class DeviceWatch {
  private readonly knownRows = new Map<string, Fact>();
  state: DeviceState;
  memory = newMemory();
  /** Outlasts a Delete all on this device, as a push that is on its way does. */
  lastBound = "";
  /** iCloud as it gave this device its latest page. Null once the device has gone on to push. */
  heard: ServerRecords | null = null;
  readonly agreedAccounts = new Set<string>();
  /** The keys of the versions that this device has pulled or sent. */
  readonly met = new Set<string>();

  constructor(
    private readonly query: (source: string) => RawState,
    private readonly ledger: Ledger,
  ) {
    this.state = this.read();
  }

  /** A copy of the device can take its receipts with it, so neither can be sure of them after. */
  backUp() {
    for (const id of this.read().inDoubt) this.memory.inDoubt.add(id);
    return structuredClone(this.memory);
  }

  /** Takes the database as it is, after a restore. */
  reset(memory: Memory) {
    this.memory = structuredClone(memory);
    this.state = this.read();
    this.lastBound = this.state.bound;
  }

  afterUserCommit(file?: File, isMeantToGo?: (fact: Fact) => boolean) {
    const commit = this.takeCommit();
    const { facts } = commit.after;
    for (const [was, is] of changesBetween(commit.before.facts, facts)) {
      if (!was?.fields || is?.fields) continue;
      const attackId = attackOf(was);
      const isTidied = file && attackId && !facts.get(attackId)?.fields;
      demand(isTidied || isMeantToGo?.(was), "a delete took more than she meant", was);
    }
    judgeUserCommit(commit, file);
  }

  /** `erasedAt` is null where the confirmation spoke of this device alone. */
  afterDeleteAll(erasedAt: number | null) {
    const commit = this.takeCommit();
    const { facts, bound, notices } = commit.after;
    demand(notices.length === 0, "Delete all left a notice", notices);
    if (erasedAt === null) {
      demand(
        facts.size === 0 && !bound,
        "Delete all on one device left a trace",
        [...facts],
        bound,
      );
      this.memory = { ...newMemory(), claims: this.memory.claims };
      return void this.ledger.reached.add("Delete all on one device");
    }
    demand(![...facts.values()].some(({ fields }) => fields), "Delete all left a row", [...facts]);
    judgeUserCommit(commit);
    this.memory.erasedAt = Math.max(erasedAt, (this.memory.erasedAt ?? 0) + 1);
    for (const id of this.ledger.everUnreadable)
      if (facts.has(id)) this.memory.erasedUnread.add(id);
  }

  /** `doomed` is what the user asked to delete, as it was then. */
  afterDeleting(doomed: readonly Fact[]) {
    const left = doomed.filter(({ id, key }) => this.state.facts.get(id)?.key === key);
    demand(left.length === 0, "a delete left rows behind", left);
  }

  /** `now` is the device's own clock. */
  afterLaunch(now: number) {
    const { before, after } = this.takeCommit();
    for (const [was, is] of changesBetween(before.facts, after.facts)) {
      const isOldTombstone = was && !was.fields && now - was.stamp >= NINETY_DAYS_MS;
      demand(!after.bound && !is && isOldTombstone, "a launch changed a row", was, is);
    }
  }

  afterSyncCommit() {
    const commit = this.takeCommit();
    const { before, after } = commit;
    if (after.bound !== before.bound) {
      this.judgeBinding(commit);
    } else if (this.heard) {
      const { facts } = factsOnServer(this.heard);
      judgePull(commit, facts);
      for (const { id, key } of facts.values()) if (!after.unfetched.has(id)) this.met.add(key);
    } else {
      const changes = changesBetween(before.facts, after.facts);
      const arePurges = changes.every(([was, is]) => !is && !was!.fields);
      demand(arePurges, "an acknowledgement changed a row", changes);
    }
    for (const id of this.memory.inDoubt) {
      if (after.queued.has(id)) continue;
      this.memory.inDoubt.delete(id);
      this.memory.began.delete(id);
    }
  }

  private judgeBinding({ before, after }: Commit) {
    const [account = ""] = after.bound.split(" ");
    demand(this.agreedAccounts.delete(account), "bound without consent", after.bound);
    for (const [was, is] of changesBetween(before.facts, after.facts)) {
      // A new diary cannot be sent an attack that this release never read, so nor can its doses.
      const attackId = attackOf(was);
      const isUnsendable = attackId && !after.facts.get(attackId)?.fields;
      const isOwnAffair = !before.bound && !was?.fields;
      demand(!is && (isUnsendable || isOwnAffair), "a binding changed a row", was, is);
    }
    const { began, imported, provisional, storedUnheard, inDoubt, wentWith, leftOut } = this.memory;
    const kept = [...after.facts.values()].filter(({ fields }) => fields || before.bound);
    this.lastBound = after.bound;
    this.memory = {
      ...newMemory(),
      claims: new Set(kept.map(({ id }) => id)),
      // No other device shares the beginning of a record that was made here and never synced.
      began: new Map(
        [...began].filter(
          ([id]) => before.bound || imported.has(id) || after.facts.get(id)?.kind === "tag",
        ),
      ),
      inDoubt: new Set([...inDoubt, ...after.inDoubt]),
      provisional,
      storedUnheard,
      leftOut,
      wentWith: before.bound ? wentWith : new Map(),
    };
  }

  private takeCommit(): Commit {
    const [before, after] = [this.state, this.read()];
    this.state = after;
    return { ledger: this.ledger, memory: this.memory, before, after };
  }

  private read() {
    return stateOf(this.query(STATE_QUERY), this.knownRows);
  }
}
