import {
  PIPE_CALLS,
  type AccountStatus,
  type CloudPipe,
  type PipeCall,
  type WireAnswer,
  type WireRequest,
} from "@/modules/diary-cloud/pipe";

import { failure, type FakeCloudKit } from "./FakeCloudKit";

/** What goes wrong with one call. */
export type Mishap = {
  /** Before the request reaches the server, and before its answer gets back. */
  delayBefore?: number;
  delayAfter?: number;
  /** Answers with this code. With `afterCommit`, the server has done the work all the same. */
  code?: string;
  retryAfterSeconds?: number;
  neverSettles?: boolean;
  afterCommit?: boolean;
  /** One record of the answer comes back as a failure. */
  spoilsOneRecord?: boolean;
};

const REFUSALS: Record<Exclude<AccountStatus, "available">, string> = {
  noAccount: "notAuthenticated",
  couldNotDetermine: "notAuthenticated",
  restricted: "managedAccountRestricted",
  temporarilyUnavailable: "accountTemporarilyUnavailable",
};

/** One device's way to the fake CloudKit. It stands where the Swift module does. */
export class FakeConnection {
  isOnline = true;
  readonly calls: { call: PipeCall; request: WireRequest }[] = [];
  /** Asked before each call. */
  mishap: (call: PipeCall, request: WireRequest) => Mishap | undefined | void = () => undefined;
  onAnswer: (call: PipeCall, answer: Partial<WireAnswer>) => void = () => undefined;

  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly cloud: FakeCloudKit,
    private readonly after: (ms: number, action: () => void) => unknown,
    public account: string,
    public status: AccountStatus = "available",
  ) {}

  changeAccount(account: string, status: AccountStatus = "available") {
    Object.assign(this, { account, status });
    this.listeners.forEach((notify) => notify());
  }

  /** The next call of that name, and only that one, meets the mishap. */
  once(name: PipeCall, mishap: Mishap | (() => Mishap | void)) {
    this.mishap = (call) => {
      if (call !== name) return;
      this.mishap = () => undefined;
      return typeof mishap === "function" ? mishap() : mishap;
    };
  }

  /** Once `isAlive` is false the process is gone: it makes no calls and hears no answers. */
  pipe(isAlive = () => true): CloudPipe {
    const never = new Promise<string>(() => undefined);
    const calls = PIPE_CALLS.map((call) => [
      call,
      async (json: string) => {
        if (!isAlive()) return never;
        const answer = await this.send(call, JSON.parse(json));
        if (!answer || !isAlive()) return never;
        this.onAnswer(call, answer);
        return JSON.stringify({ failures: [], records: [], deletedIds: [], ...answer });
      },
    ]);
    return {
      ...Object.fromEntries(calls),
      addListener: (_event: string, listener: () => void) => {
        const notify = () => isAlive() && listener();
        this.listeners.add(notify);
        return { remove: () => this.listeners.delete(notify) };
      },
    };
  }

  private async send(call: PipeCall, request: WireRequest): Promise<Partial<WireAnswer> | null> {
    this.calls.push({ call, request });
    const mishap = this.mishap(call, request) ?? {};
    const { code, retryAfterSeconds, neverSettles } = mishap;
    await this.wait(mishap.delayBefore);
    const reachesServer = mishap.afterCommit || !(code || neverSettles);
    const answer: Partial<WireAnswer> = reachesServer ? this.serve(call, request) : {};
    await this.wait(mishap.delayAfter);
    if (neverSettles) return null;
    if (code) return failure(code, { retryAfterSeconds });
    const [spoiled, ...records] = answer.records ?? [];
    if (!mishap.spoilsOneRecord || !spoiled) return answer;
    const failures = [...(answer.failures ?? []), { code: "internalError", id: spoiled.id }];
    return { ...answer, records, failures };
  }

  private serve(call: PipeCall, request: WireRequest) {
    if (call === "accountStatus") return { status: this.status };
    if (!this.isOnline) return failure("networkUnavailable");
    if (this.status !== "available") return failure(REFUSALS[this.status]);
    return this.cloud.serve(this.account, call, request);
  }

  private async wait(ms = 0) {
    if (ms > 0) await new Promise<void>((resolve) => this.after(ms, resolve));
  }
}
