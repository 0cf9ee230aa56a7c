import { RECORD_KINDS } from "@/domain/records";
import { deleteAll } from "@/services/database/diary/deleteAll";
import { purgeIfNeverSynced } from "@/services/database/replication/outbox";
import type { Device, World } from "@/testing/Device";
import { selectFrom } from "@/testing/sqlJs";

import type { RawState } from "./oracle/deviceState";
import { DeviceWatch } from "./oracle/DeviceWatch";
import { factsOnServer, type Fact } from "./oracle/facts";
import type { Ledger } from "./oracle/Ledger";
import type { Memory } from "./oracle/memory";
import type { File } from "./oracle/userChecks";

export type Backup = { bytes: Uint8Array; memory: Memory };

/** A device, its user's choices, and the oracle's watch over both. */
export class Actor {
  readonly watch: DeviceWatch;
  isSyncOn = false;
  isInFront = true;
  /** What is being imported. */
  file?: File;
  /** Picks the rows that she has just asked to delete. */
  isMeantToGo?: (fact: Fact) => boolean;
  /** Saves the form that the user has left open. */
  saveOpenForm?: () => Promise<unknown>;
  isSavingInPull = false;
  /** The account to return to, while another is signed in for a moment. */
  homeAccount?: string;
  /** Something that happens at one of the coming SQL statements. */
  trap?: { statementsLeft: number; spring(): void };
  /** What the last Delete all's confirmation said. */
  private isDeletingEverywhere = false;

  constructor(
    readonly device: Device,
    private readonly world: World,
    ledger: Ledger,
    private readonly guard: (check: () => void) => void,
  ) {
    this.watch = new DeviceWatch(
      (source) => selectFrom<RawState>(device.sqlite, source)[0]!,
      ledger,
    );
    this.observe();
  }

  serverRecords() {
    return this.world.cloud.account(this.device.connection.account).zone?.records ?? new Map();
  }

  turnOn() {
    if (!this.watch.state.bound) this.noteConsent();
    this.isSyncOn = true;
    this.device.sync.turnOn();
  }

  turnOff() {
    this.isSyncOn = false;
    this.device.sync.turnOff();
  }

  setInFront(isInFront: boolean) {
    this.isInFront = isInFront;
    this.device.sync.setInFront(isInFront);
  }

  answerYes() {
    if (this.device.status.state !== "question") return;
    this.noteConsent();
    this.device.sync.agree();
  }

  /** Another account signs in, and no event says so. */
  strayTo(account: string) {
    this.homeAccount = this.device.connection.account;
    this.device.connection.account = account;
  }

  comeHome() {
    this.device.connection.account = this.homeAccount ?? this.device.connection.account;
    this.homeAccount = undefined;
  }

  async relaunch() {
    this.device.kill();
    this.trap = undefined;
    this.saveOpenForm = undefined;
    this.isInFront = true;
    await this.device.launch();
    await purgeIfNeverSynced(this.device.database);
    this.guard(() => this.watch.afterLaunch(this.device.now()));
    this.observe();
    if (this.isSyncOn) this.device.sync.resume();
  }

  backUp(): Backup {
    return { memory: this.watch.backUp(), bytes: this.device.backup() };
  }

  async restore({ bytes, memory }: Backup, from: Actor) {
    await this.device.restore(bytes);
    this.watch.reset(memory);
    for (const key of from.watch.met) this.watch.met.add(key);
    await this.relaunch();
  }

  /** Runs a delete that is meant to take every live row that `isMeant` picks. */
  async delete(isMeant: (fact: Fact) => boolean, action: () => Promise<unknown>) {
    const doomed = [...this.watch.state.facts.values()].filter(
      (fact) => fact.fields && isMeant(fact),
    );
    this.isMeantToGo = isMeant;
    await action();
    this.watch.afterDeleting(doomed);
  }

  deleteAll() {
    this.isDeletingEverywhere = this.isSyncOn && this.watch.state.bound !== "";
    return deleteAll(this.device.database, this.isDeletingEverywhere ? "everywhere" : "device");
  }

  /** An import is a request to have these rows, whatever iCloud has deleted so far. */
  noteImported(ids: readonly string[]) {
    const { state, memory } = this.watch;
    const { diaryId, facts } = factsOnServer(this.serverRecords());
    const isOwn = state.bound === `${this.device.connection.account} ${diaryId}`;
    for (const id of ids) {
      if (!state.facts.get(id)?.fields) continue;
      memory.imported.add(id);
      memory.claims.add(id);
      const onServer = facts.get(id);
      if (isOwn && onServer && !onServer.fields) memory.overruled.set(id, onServer.key);
    }
  }

  /** She agrees to the account that she knows of, never to one that is signed in for a moment. */
  private noteConsent() {
    this.watch.agreedAccounts.add(this.homeAccount ?? this.device.connection.account);
  }

  private observe() {
    const { device, watch } = this;
    device.database.onCommit(({ origin, topics }) =>
      this.guard(() => {
        if (origin === "sync") return watch.afterSyncCommit();
        // Nothing else that she does touches every kind at once.
        if (!RECORD_KINDS.every((kind) => topics.has(kind))) {
          return watch.afterUserCommit(this.file, this.isMeantToGo);
        }
        watch.afterDeleteAll(this.isDeletingEverywhere ? device.now() : null);
      }),
    );
  }
}
