import type { SyncStatus } from "./status";
import type { PassResult, SyncEngine } from "./SyncEngine";
import type { Cancel, Timers } from "./timers";

const POLL_MS = 30_000;
const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;
/** How long a refused record, a fault in iCloud or an open question rests before it is tried again. */
const REST_MS = 2 * 60_000;
const FULL_PAUSE_MS = 5 * 60_000;

/** Decides when the engine runs: one pass at a time, and never inside a delay that iCloud set. */
export class SyncSchedule {
  private status: SyncStatus = { state: "off" };
  private isEnabled = false;
  private isInFront = true;
  private isRunning = false;
  private isRequested = false;
  private isHeld = false;
  private failures = 0;
  private cancelNext: Cancel | null = null;
  private cancelRefusedRest: Cancel | null = null;
  private fullPause: { cancel: Cancel; setByServer: boolean } | null = null;

  constructor(
    private readonly engine: SyncEngine,
    private readonly timers: Timers,
    private readonly onStatus: (status: SyncStatus) => void,
  ) {}

  /** At launch, where sync was left on. */
  resume() {
    this.isEnabled = true;
    this.engine.doubtMarker();
    this.report({ state: "syncing" });
    this.request();
  }

  turnOn() {
    this.engine.consent.giveByTurningOn();
    this.resume();
  }

  turnOff() {
    this.isEnabled = false;
    this.engine.consent.withdraw();
    this.cancelNext?.();
    this.report({ state: "off" });
  }

  /** The user's yes to the question that the status holds. */
  agree() {
    this.engine.consent.giveByAnswering();
    this.resume();
  }

  accountChanged() {
    this.engine.consent.withdraw();
    this.request();
  }

  setInFront(isInFront: boolean) {
    this.isInFront = isInFront;
    if (!isInFront) return this.cancelNext?.();
    this.engine.doubtMarker();
    this.request();
  }

  syncNow() {
    this.engine.doubtMarker();
    this.retryRefused();
    if (this.fullPause?.setByServer === false) {
      this.fullPause.cancel();
      this.fullPause = null;
    }
    if (this.isEnabled && !this.isHeld) this.report({ state: "syncing" });
    this.request();
  }

  /** After a save or a reconnect. A question or a pause stays on show until it is known to be over. */
  request() {
    if (!this.isEnabled) return;
    if (this.status.state === "upToDate") this.report({ state: "syncing" });
    void this.run();
  }

  private async run() {
    this.isRequested = true;
    if (this.isRunning) return;
    this.isRunning = true;
    while (this.isRequested && this.isEnabled && !this.isHeld) {
      this.isRequested = false;
      this.cancelNext?.();
      this.settle(
        await this.engine.pass({ maySend: !this.fullPause, isWanted: () => this.isEnabled }),
      );
    }
    this.isRunning = false;
  }

  private settle({ status, retryAfterMs }: PassResult) {
    if (status.state === "paused" && status.cause === "full") this.pauseSending(retryAfterMs);
    else if (retryAfterMs) this.hold(retryAfterMs);
    if (!this.isEnabled) return;

    const hasFailed = status.state === "waiting" || status.state === "deviceFault";
    this.failures = hasFailed ? this.failures + 1 : 0;
    if (this.engine.sender.refusedCount > 0) {
      this.cancelRefusedRest ??= this.timers.after(REST_MS, () => this.retryRefused());
    }
    const isOutdated = this.isRequested && (status.state === "upToDate" || status.state === "off");
    if (!isOutdated) this.report(status);

    if (!this.isInFront) return;
    // A poll shows no "Syncing", so the status line does not blink twice a minute.
    this.cancelNext = this.timers.after(this.nextDelay(status), () => void this.run());
  }

  private retryRefused() {
    this.cancelRefusedRest?.();
    this.cancelRefusedRest = null;
    this.engine.sender.retryRefused();
  }

  private nextDelay({ state }: SyncStatus) {
    if (state === "question" || state === "fault") return REST_MS;
    if (this.failures === 0) return POLL_MS;
    const ceiling = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (this.failures - 1));
    return ceiling * (0.5 + this.timers.random() / 2);
  }

  private hold(ms: number) {
    this.isHeld = true;
    this.timers.after(ms, () => {
      this.isHeld = false;
      if (this.isInFront) void this.run();
    });
  }

  private pauseSending(retryAfterMs: number | undefined) {
    this.fullPause ??= {
      cancel: this.timers.after(retryAfterMs ?? FULL_PAUSE_MS, () => (this.fullPause = null)),
      setByServer: retryAfterMs !== undefined,
    };
  }

  private report(status: SyncStatus) {
    this.status = status;
    this.onStatus(status);
  }
}
