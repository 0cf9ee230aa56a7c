import { DAY_MS, HOUR_MS } from "@/domain/days";
import { ACCOUNT_STATUSES } from "@/modules/diary-cloud/pipe";
import { ZONE_LOSSES } from "@/testing/cloudKit/FakeCloudKit";
import type { Mishap } from "@/testing/cloudKit/FakeConnection";
import type { Random } from "@/testing/random";

import { writeAsNewerRelease } from "./newerRelease";
import { factsOnServer } from "./oracle/facts";
import { SqlMishap, type WorldScene } from "./scene";

export const ACCOUNTS = ["own", "other"];

type Step = (scene: WorldScene) => unknown;

const PASSING_CODES = [
  "networkFailure",
  "serverResponseLost",
  "operationCancelled",
  "internalError",
  "zoneBusy",
  "limitExceeded",
  "notAuthenticated",
  "serverRecordChanged",
  "aFutureCode",
  "serverRejectedRequest",
  "badContainer",
];

export const randomMishap = (random: Random): Mishap =>
  random.pick<Mishap>([
    { delayBefore: random.between(1, 20_000) },
    { delayAfter: random.between(1, 20_000) },
    { delayBefore: random.between(1, 5_000), delayAfter: random.between(1, 5_000) },
    { delayBefore: random.between(40_000, 120_000) },
    { code: random.pick(PASSING_CODES) },
    { code: "serverResponseLost", afterCommit: true },
    { code: "requestRateLimited", retryAfterSeconds: random.between(1, 60) },
    { neverSettles: true, afterCommit: random.chance(0.5) },
    { spoilsOneRecord: true },
  ]);

const killSoon: Step = ({ actor, random }) => {
  actor.trap = { statementsLeft: random.between(0, 40), spring: () => actor.device.kill() };
};

const failSqlSoon: Step = ({ actor, ledger, random }) => {
  const spring = () => {
    ledger.reached.add("an SQL error");
    throw new SqlMishap("database is locked");
  };
  actor.trap = { statementsLeft: random.between(0, 40), spring };
};

const damageRecord: Step = ({ actor, ledger, cloud, clock, random }) => {
  const { facts } = factsOnServer(actor.serverRecords());
  const record = random.pick([...facts.values()].filter(({ fields }) => fields));
  if (!record) return;
  cloud.account(actor.device.connection.account).zone!.put(record.id, "{cut off", clock.now);
  ledger.everUnreadable.add(record.id);
};

const changeAccount: Step = ({ actor, random }) =>
  actor.device.connection.changeAccount(
    random.chance(0.7) ? "own" : "other",
    random.chance(0.7) ? "available" : random.pick(ACCOUNT_STATUSES),
  );

const toggleNetwork: Step = ({ actor: { device }, random }) => {
  device.connection.isOnline = random.chance(0.6);
  if (device.connection.isOnline && device.isRunning) device.sync.request();
};

const changeServer: Step = ({ cloud, random, actor }) => {
  cloud.pageStyle = random.pick(["full", "ragged", "ragged", "single"] as const);
  cloud.maxItems = random.pick([400, 400, 8, 3]);
  cloud.believesOldTokens = random.chance(0.5);
  cloud.account(random.pick(ACCOUNTS)).isFull = random.chance(0.15);
  for (const ids of [cloud.rejectedIds, cloud.failingIds]) {
    ids.clear();
    if (random.chance(0.3)) ids.add(random.pick([...actor.watch.state.facts.keys()]));
  }
};

const restoreBackup: Step = ({ actor, backups, random }) =>
  backups.length > 0 && actor.restore(...random.pick(backups));

/** Steps that need a running app. */
const inApp =
  (step: Step): Step =>
  (scene) =>
    scene.actor.device.isRunning ? step(scene) : scene.actor.relaunch();

export const WORLD_STEPS: [number, Step][] = [
  [8, toggleNetwork],
  [4, changeServer],
  [3, killSoon],
  [2, failSqlSoon],
  [0.5, damageRecord],
  [2, ({ actor }) => actor.device.kill()],
  [3, ({ actor }) => actor.relaunch()],
  [2, changeAccount],
  [8, inApp(({ actor }) => (actor.isSyncOn ? actor.answerYes() : actor.turnOn()))],
  [1, inApp(({ actor }) => actor.turnOff())],
  [3, inApp(({ actor }) => actor.device.sync.syncNow())],
  [2, inApp(({ actor, random }) => actor.setInFront(random.chance(0.7)))],
  [2, ({ actor, random }) => (actor.device.clockSkewMs = random.between(-48, 48) * HOUR_MS)],
  [1.5, ({ clock }) => clock.leap(100 * DAY_MS)],
  [1.5, ({ cloud, random }) => cloud.account(random.pick(ACCOUNTS)).zone?.expireTokens()],
  [0.4, ({ cloud, random }) => cloud.loseZone(random.pick(ACCOUNTS), random.pick(ZONE_LOSSES))],
  [1.5, ({ actor, backups }) => backups.push([actor.backUp(), actor])],
  [1, restoreBackup],
  [2, writeAsNewerRelease],
];
