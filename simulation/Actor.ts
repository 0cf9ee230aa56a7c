import { purgeIfNeverSynced } from "@/services/database/replication/outbox";
import type { Device, World } from "@/testing/Device";

import { DeviceWatch, type Memory } from "./oracle/DeviceWatch";
import { factsOnServer, type Fact } from "./oracle/facts";
import type { Ledger } from "./oracle/Ledger";

export type Backup = { bytes: Uint8Array; memory: Memory };

/** A device, its user's choices, and the oracle's watch over both. */
export class Actor {
  readonly watch: DeviceWatch;
  isSyncOn = false;
  /** The stamps in the file that is being imported. */
  file?: Map<string, number | null>;
  /** Saves the form that the user has left open. */
  saveOpenForm?: () => Promise<unknown>;
  /** The account to return to, while another is signed in for a moment. */
  homeAccount?: string;

  constructor(
    readonly device: Device,
    private readonly world: World,
    ledger: Ledger,
    private readonly guard: (check: () => void) => void,
  ) {
    this.watch = new DeviceWatch(() => device.sqlite, ledger);
    this.observe();
  }

  serverRecords() {
    return this.world.cloud.account(this.device.connection.account).zone?.records ?? new Map();
  }

  turnOn() {
    if (!this.watch.bound) this.watch.agreedAccounts.add(this.device.connection.account);
    this.isSyncOn = true;
    this.device.sync.turnOn();
  }

  turnOff() {
    this.isSyncOn = false;
    this.device.sync.turnOff();
  }

  answerYes() {
    if (this.device.status.state !== "question") return;
    this.watch.agreedAccounts.add(this.device.connection.account);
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
    this.device.onStatement = undefined;
    this.saveOpenForm = undefined;
    await this.device.launch();
    await purgeIfNeverSynced(this.device.database);
    this.guard(() => this.watch.afterLaunch(this.device.now()));
    this.observe();
    if (this.isSyncOn) this.device.sync.resume();
  }

  backUp(): Backup {
    return { bytes: this.device.backup(), memory: structuredClone(this.watch.memory) };
  }

  async restore({ bytes, memory }: Backup, from: Actor) {
    await this.device.restore(bytes);
    this.watch.reset(memory);
    for (const notes of from.watch.notesShown) this.watch.notesShown.add(notes);
    for (const id of from.watch.everDeleted) this.watch.everDeleted.add(id);
    await this.relaunch();
  }

  /** Runs a delete that is meant to take every live row that `isMeant` picks. */
  async delete(isMeant: (fact: Fact) => boolean, action: () => Promise<unknown>) {
    const doomed = [...this.watch.facts.values()].filter((fact) => fact.fields && isMeant(fact));
    await action();
    this.watch.afterDeleting(doomed);
  }

  /** An import is a request to have these rows, whatever iCloud has deleted so far. */
  noteImported(ids: readonly string[]) {
    const { diaryId, facts } = factsOnServer(this.serverRecords());
    const isOwn = this.watch.bound === `${this.device.connection.account} ${diaryId}`;
    for (const id of ids) {
      if (!this.watch.facts.get(id)?.fields) continue;
      this.watch.memory.claims.add(id);
      const onServer = facts.get(id);
      if (isOwn && onServer && !onServer.fields) this.watch.memory.overruled.set(id, onServer.key);
    }
  }

  private observe() {
    this.device.database.onCommit(({ origin }) =>
      this.guard(() =>
        origin === "user" ? this.watch.afterUserCommit(this.file) : this.watch.afterSyncCommit(),
      ),
    );
  }
}
