import { DAY_MS, MINUTE_MS } from "@/domain/days";
import type { Diary } from "@/domain/records";
import { STARTER_TAGS } from "@/domain/tags";
import type { PipeCall, WireRequest } from "@/modules/diary-cloud/pipe";
import { addTag } from "@/services/database/diary/tagWrites";
import { Device, makeWorld, type World } from "@/testing/Device";
import { selectFrom } from "@/testing/sqlJs";
import { drain } from "@/testing/VirtualClock";
import { Refusal } from "@/utils/Refusal";

import { Actor, type Backup } from "./Actor";
import { demand } from "./oracle/facts";
import { Ledger } from "./oracle/Ledger";
import { judgePurged, judgeSave, judgeSettled, originOf, type Origin } from "./oracle/serverChecks";
import { SqlMishap } from "./scene";
import { USER_STEPS } from "./userSteps";
import { ACCOUNTS, WORLD_STEPS, randomMishap } from "./worldSteps";

const STEPS = 200;
/** Longer than any pause that sync or the stand-in may be in. */
const SETTLING_MS = 8 * MINUTE_MS;

const LEFT_OVER = "SELECT count(*) AS pages, (SELECT id FROM sent_versions) AS sent FROM inbox";

/** Part of a statement that runs only while a pull is being applied. */
const IN_A_PULL = "FROM sent_versions ORDER BY";

const BUILT_IN = new Map(
  STARTER_TAGS.map(({ id, kind, name, archived }) => [id, { kind, name, archived }]),
);

/** One random history on 2 to 4 devices. The same seed gives the same history. */
export class History {
  private readonly world: World;
  private readonly ledger = new Ledger(BUILT_IN);
  private readonly actors: Actor[] = [];
  private readonly exports: Diary[] = [];
  private readonly backups: [Backup, Actor][] = [];
  private readonly origins = new WeakMap<object, Origin>();
  /** The latest request for a page that each device has made. */
  private readonly pageRequests = new Map<Actor, WireRequest>();
  private mishapRate: number;
  private firstError: unknown;

  constructor(seed: number) {
    this.world = makeWorld(seed);
    this.mishapRate = this.world.random.pick([0, 0.05, 0.2]);
  }

  /** Returns the rare states that it reached, or rejects with the first violation. */
  async run() {
    try {
      await this.setUp();
      for (let step = 0; step < STEPS; step++) await this.step();
      await this.calmDown();
      await this.expectQuiet();
      await this.expectPurge();
      return this.ledger.reached;
    } finally {
      for (const { device } of this.actors) {
        device.kill();
        device.sqlite.close();
      }
    }
  }

  /** Checks run inside the app's own call stacks, where a throw would be taken for a fault. */
  private guard = (check: () => void) => {
    try {
      check();
    } catch (error) {
      this.firstError ??= error;
    }
  };

  private allowRefusal = (error: unknown) => {
    if (!(error instanceof Refusal || error instanceof SqlMishap)) this.firstError ??= error;
  };

  private async pass(ms: number) {
    await this.world.clock.advance(ms);
    for (const actor of this.actors.filter(({ homeAccount }) => homeAccount)) {
      actor.comeHome();
      const { connection } = actor.device;
      connection.changeAccount(connection.account, connection.status);
    }
    if (this.firstError) throw this.firstError;
  }

  private async setUp() {
    const { cloud, clock, random } = this.world;
    cloud.onSave = (account, request, before) =>
      this.guard(() =>
        judgeSave(this.ledger, this.origins.get(request)!, account, request, before, clock.now),
      );
    cloud.onPage = (request, zone) => {
      for (const [actor, latest] of this.pageRequests) {
        if (latest === request) actor.watch.heard = zone.records;
      }
    };
    for (let count = random.between(2, 4); count > 0; count--) {
      const actor = new Actor(
        await Device.install(this.world),
        this.world,
        this.ledger,
        this.guard,
      );
      actor.device.connection.mishap = (call, request) => this.meet(actor, call, request);
      actor.device.onStatement = (source) => this.atStatement(actor, source);
      actor.device.waitsForScreen = true;
      if (random.chance(0.8)) actor.turnOn();
      this.actors.push(actor);
    }
  }

  private saveOpenForm(actor: Actor) {
    const { saveOpenForm } = actor;
    actor.saveOpenForm = undefined;
    saveOpenForm?.().catch(this.allowRefusal);
  }

  /** What happens as a device runs an SQL statement. */
  private atStatement(actor: Actor, source: string) {
    const { trap, saveOpenForm, watch } = actor;
    if (source === "ROLLBACK") {
      if (actor.isSavingInPull && !trap) this.ledger.reached.add("a pull yielded to a save");
      return;
    }
    if (source === "COMMIT") actor.isSavingInPull = false;
    if (saveOpenForm && watch.heard && source.includes(IN_A_PULL)) {
      actor.isSavingInPull = true;
      this.saveOpenForm(actor);
    }
    if (trap && trap.statementsLeft-- === 0) trap.spring();
  }

  /** Counts what a pass finds left over from an earlier one. */
  private noteStart({ device, watch }: Actor) {
    const { reached } = this.ledger;
    const [left] = selectFrom<{ pages: number; sent: string | null }>(device.sqlite, LEFT_OVER);
    if (left!.pages > 0) reached.add("a pull went on from kept pages");
    const fact = watch.state.facts.get(String(left!.sent));
    if (fact && watch.met.has(fact.key)) reached.add("a push stored with its answer lost");
  }

  /** What happens as a device makes a call. */
  private meet(actor: Actor, call: PipeCall, request: WireRequest) {
    const { random } = this.world;
    // The other account stays for one page, and for the question of whose page that was.
    if (actor.homeAccount && call === "userId") return;
    actor.comeHome();
    if (call === "accountStatus") this.noteStart(actor);
    if (call === "fetchChanges") this.pageRequests.set(actor, request);
    if (call === "modifyRecords") {
      this.pageRequests.delete(actor);
      actor.watch.heard = null;
      this.origins.set(request, originOf(actor.watch));
      this.saveOpenForm(actor);
    }
    if (call === "fetchChanges" && random.chance(this.mishapRate)) {
      return void actor.strayTo(random.pick(ACCOUNTS));
    }
    return random.chance(this.mishapRate) ? randomMishap(random) : undefined;
  }

  private choose<Step>(steps: [number, Step][]) {
    let left = this.world.random.next() * steps.reduce((sum, [weight]) => sum + weight, 0);
    return steps.find(([weight]) => (left -= weight) < 0)![1];
  }

  private async step() {
    const { random } = this.world;
    const actor = random.pick(this.actors);
    if (random.chance(0.5)) {
      await drain();
      const { ledger, backups } = this;
      await this.choose(WORLD_STEPS)({ ...this.world, actor, ledger, backups });
    } else if (actor.device.isRunning) {
      // Not awaited: the app may be killed in the middle, and then the step never ends.
      actor.device
        .diary()
        .then((diary) => this.choose(USER_STEPS)({ actor, diary, random, exports: this.exports }))
        .catch(this.allowRefusal);
    } else {
      await actor.relaunch();
    }
    await this.pass(random.pick([0, 0, 500, 5_000, 35_000]));
    for (const each of this.actors) {
      each.file = undefined;
      each.isMeantToGo = undefined;
    }
  }

  /** The faults end, and nothing tells the devices: each must find that out by itself. */
  private async calmDown() {
    const { cloud } = this.world;
    this.mishapRate = 0;
    cloud.rejectedIds.clear();
    cloud.failingIds.clear();
    for (const account of ACCOUNTS) cloud.account(account).isFull = false;
    for (const actor of this.actors) {
      actor.trap = undefined;
      Object.assign(actor.device.connection, { isOnline: true, status: "available" });
      if (!actor.device.isRunning) await actor.relaunch();
      if (!actor.isInFront) actor.setInFront(true);
      if (!actor.isSyncOn) actor.turnOn();
    }
    await this.pass(SETTLING_MS);
    for (const { device } of this.actors) {
      const { state } = device.status;
      demand(state === "upToDate" || state === "question", "stuck", device.status);
    }
    // Coming to the front is what finds a replaced zone.
    for (const actor of this.actors) actor.setInFront(true);
    await this.expectSettled();
  }

  private async expectSettled() {
    for (let round = 0; round < 3; round++) {
      await this.pass(3_000);
      for (const actor of this.actors) actor.answerYes();
    }
    await this.pass(95_000);
    for (const actor of this.actors) {
      demand(actor.device.status.state === "upToDate", "not up to date", actor.device.status);
      judgeSettled(actor.watch, actor.serverRecords());
    }
  }

  private async expectQuiet() {
    for (const { device } of this.actors) {
      device.connection.calls.length = 0;
      device.onStatement = (source) =>
        this.guard(() =>
          demand(
            !/^\s*(INSERT|UPDATE|DELETE|REPLACE)/.test(source),
            "an idle poll wrote to the database",
          ),
        );
    }
    await this.pass(65_000);
    for (const { device } of this.actors) {
      device.onStatement = undefined;
      const calls = device.connection.calls.map(({ call }) => call);
      demand(calls.length > 0 && !calls.includes("modifyRecords"), "not a quiet poll", calls);
    }
  }

  private async expectPurge() {
    this.world.clock.leap(100 * DAY_MS);
    // A push is what moves the marker's date on.
    for (const { device } of this.actors) {
      await addTag(device.database, "symptom", this.world.random.uuid());
    }
    await this.expectSettled();
    for (const actor of this.actors) judgePurged(actor.serverRecords());
  }
}
