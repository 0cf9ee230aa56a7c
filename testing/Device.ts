import type { Database } from "sql.js";

import { readDiary } from "@/services/database/diary/queries";
import { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { connectSync } from "@/services/sync/connectSync";
import type { SyncStatus } from "@/services/sync/status";

import { FakeCloudKit } from "./cloudKit/FakeCloudKit";
import { FakeConnection } from "./cloudKit/FakeConnection";
import { seededRandom } from "./random";
import { exportFile, openSqlite, sqlOver } from "./sqlJs";
import { VirtualClock } from "./VirtualClock";

/** One clock and one iCloud for several devices. */
export const makeWorld = (seed = 1) => {
  const clock = new VirtualClock();
  const random = seededRandom(seed);
  return { clock, random, cloud: new FakeCloudKit(() => clock.now, random) };
};
export type World = ReturnType<typeof makeWorld>;

/** The app without its screens: the real database and the real sync, in a process that can die. */
export class Device {
  database!: DiaryDatabase;
  sync!: ReturnType<typeof connectSync>;
  status: SyncStatus = { state: "off" };
  clockSkewMs = 0;
  /** Whether sync's hold after a save takes its time. Otherwise a test need not move the clock. */
  waitsForScreen = false;
  /** Sees each SQL statement first. */
  onStatement?: (source: string) => unknown;
  readonly connection: FakeConnection;

  private process = { isAlive: false };

  private constructor(
    private readonly world: World,
    public sqlite: Database,
    account: string,
  ) {
    const after = (ms: number, action: () => void) => world.clock.after(ms, action);
    this.connection = new FakeConnection(world.cloud, after, account);
  }

  static async install(world: World, account = "own", backup?: Uint8Array) {
    const device = new Device(world, await openSqlite(backup), account);
    await device.launch();
    return device;
  }

  get isRunning() {
    return this.process.isAlive;
  }

  now() {
    return this.world.clock.now + this.clockSkewMs;
  }

  diary() {
    return this.database.read(readDiary);
  }

  async launch() {
    const process = (this.process = { isAlive: true });
    const { clock, random } = this.world;
    const sql = sqlOver(this.sqlite, (source) => {
      const held = process.isAlive && this.onStatement?.(source);
      return process.isAlive ? held : new Promise(() => undefined);
    });
    this.database = await DiaryDatabase.open(sql, { now: () => this.now(), newId: random.uuid });
    this.status = { state: "off" };
    this.sync = connectSync(
      this.database,
      this.connection.pipe(() => process.isAlive),
      {
        after: (ms, action) => clock.after(ms, () => process.isAlive && action()),
        random: random.next,
        yieldToScreen: async (ms) => {
          if (ms && this.waitsForScreen) await new Promise<void>((done) => clock.after(ms, done));
        },
      },
      (status) => process.isAlive && (this.status = status),
    );
  }

  /** Whatever was not committed is lost. */
  kill() {
    this.process.isAlive = false;
    try {
      this.sqlite.run("ROLLBACK");
    } catch {
      // No transaction was open.
    }
  }

  /** The database file. Exporting reopens the connection, which forgets its settings. */
  backup() {
    const bytes = exportFile(this.sqlite);
    this.sqlite.run("PRAGMA secure_delete = ON");
    return bytes;
  }

  async restore(backup: Uint8Array) {
    this.kill();
    this.sqlite.close();
    this.sqlite = await openSqlite(backup);
  }
}
