import { DAY_MS } from "@/domain/days";
import type { Diary } from "@/domain/records";
import type { PipeCall, WireRequest } from "@/modules/diary-cloud/pipe";
import { addTag } from "@/services/database/diary/tagWrites";
import { Device, makeWorld, type World } from "@/testing/Device";
import { drain } from "@/testing/VirtualClock";
import { Refusal } from "@/utils/Refusal";

import { Actor, type Backup } from "./Actor";
import { demand } from "./oracle/facts";
import { Ledger } from "./oracle/Ledger";
import { judgePurged, judgeSave, judgeSettled, type Origin } from "./oracle/serverChecks";
import { USER_STEPS } from "./userSteps";
import { ACCOUNTS, WORLD_STEPS, randomMishap } from "./worldSteps";

const STEPS = 200;

/** One random history on 2 to 4 devices. The same seed gives the same history. */
export class History {
  private readonly world: World;
  private readonly ledger = new Ledger();
  private readonly actors: Actor[] = [];
  private readonly exports: Diary[] = [];
  private readonly backups: [Backup, Actor][] = [];
  private readonly origins = new WeakMap<object, Origin>();
  private mishapRate: number;
  private firstError: unknown;

  constructor(seed: number) {
    this.world = makeWorld(seed);
    this.mishapRate = this.world.random.pick([0, 0.05, 0.2]);
  }

  /** Rejects with the first violation. */
  async run() {
    try {
      await this.setUp();
      for (let step = 0; step < STEPS; step++) await this.step();
      await this.calmDown();
      await this.expectQuiet();
      await this.expectPurge();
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
    if (!(error instanceof Refusal)) this.firstError ??= error;
  };

  private async pass(ms: number) {
    await this.world.clock.advance(ms);
    for (const actor of this.actors) actor.comeHome();
    if (this.firstError) throw this.firstError;
  }

  private async setUp() {
    const { cloud, clock, random } = this.world;
    cloud.onSave = (account, request, before) =>
      this.guard(() =>
        judgeSave(this.ledger, this.origins.get(request)!, account, request, before, clock.now),
      );
    for (let count = random.between(2, 4); count > 0; count--) {
      const actor = new Actor(
        await Device.install(this.world),
        this.world,
        this.ledger,
        this.guard,
      );
      actor.device.connection.mishap = (call, request) => this.meet(actor, call, request);
      if (random.chance(0.8)) actor.turnOn();
      this.actors.push(actor);
    }
  }

  /** What happens as a device makes a call. */
  private meet(actor: Actor, call: PipeCall, request: WireRequest) {
    const { random } = this.world;
    const { watch, saveOpenForm } = actor;
    // The other account stays for one page, and for the question of whose page that was.
    if (actor.homeAccount && call === "userId") return;
    actor.comeHome();
    if (call === "modifyRecords") {
      const claims = new Set(watch.memory.claims);
      this.origins.set(request, { watch, bound: watch.bound, claims });
      actor.saveOpenForm = undefined;
      saveOpenForm?.().catch(this.allowRefusal);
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
      const { status, isRunning } = each.device;
      const isDone = isRunning && status.state === "upToDate" && status.refused === 0;
      if (isDone && this.mishapRate === 0) each.watch.afterSendingAll();
    }
  }

  private async calmDown() {
    const { cloud } = this.world;
    this.mishapRate = 0;
    cloud.rejectedIds.clear();
    for (const account of ACCOUNTS) cloud.account(account).isFull = false;
    await this.pass(125_000);
    for (const actor of this.actors) {
      const { device } = actor;
      device.connection.isOnline = true;
      device.connection.changeAccount(device.connection.account);
      await actor.relaunch();
      actor.turnOn();
    }
    await this.editEverywhere();
  }

  /** A push is what finds a replaced zone, and what moves the marker's date on. */
  private async editEverywhere() {
    for (const actor of this.actors) {
      await addTag(actor.device.database, "symptom", this.world.random.uuid());
      for (let round = 0; round < 3; round++) {
        await this.pass(1_000);
        actor.answerYes();
      }
    }
    await this.pass(125_000);
    for (const actor of this.actors) {
      demand(actor.device.status.state === "upToDate", "not up to date", actor.device.status);
      judgeSettled(actor.watch, actor.serverRecords());
    }
  }

  private async expectQuiet() {
    for (const { device } of this.actors) {
      device.connection.calls.length = 0;
      device.onStatement = (source) =>
        this.guard(() => demand(source !== "BEGIN", "an idle poll wrote to the database"));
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
    await this.editEverywhere();
    for (const actor of this.actors) judgePurged(actor.serverRecords());
  }
}
