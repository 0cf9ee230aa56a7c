type Timer = { at: number; action: () => void };

/** Lets every promise that can settle do so. */
export const drain = () => new Promise<void>((resolve) => setImmediate(resolve));

/** Time that passes only when told to. */
export class VirtualClock {
  private readonly timers = new Set<Timer>();

  constructor(public now = Date.parse("2026-06-01T12:00:00Z")) {}

  after(ms: number, action: () => void) {
    const timer = { at: this.now + Math.ceil(ms), action };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  async advance(ms: number) {
    const end = this.now + ms;
    await drain();
    for (let timer = this.nextBy(end); timer; timer = this.nextBy(end)) {
      this.timers.delete(timer);
      this.now = Math.max(this.now, timer.at);
      timer.action();
      await drain();
    }
    this.now = end;
  }

  /** Moves on without the polls in between, as when every app is suspended. */
  leap(ms: number) {
    this.now += ms;
  }

  private nextBy(end: number) {
    let next: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.at <= end && (!next || timer.at < next.at)) next = timer;
    }
    return next;
  }
}
