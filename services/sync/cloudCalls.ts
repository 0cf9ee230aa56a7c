import {
  wireAnswer,
  type CloudPipe,
  type PipeCall,
  type WireAnswer,
  type WireRequest,
} from "@/modules/diary-cloud/pipe";

import { SyncFault, faultOf } from "./faults";
import type { Timers } from "./timers";

/** A little longer than the time limit that the native module gives CloudKit. */
const WATCHDOG_MS = 45_000;

export type CloudCall = (name: PipeCall, request?: WireRequest) => Promise<WireAnswer>;

type Surroundings = {
  timers: Timers;
  waitForQuiet(): Promise<void>;
  /** How often the system has said that the account changed. */
  accountChanges(): number;
};

/** Calls the pipe. The answer is validated, and any failure inside it is thrown as a `SyncFault`. */
export const cloudCalls =
  (pipe: CloudPipe, { timers, waitForQuiet, accountChanges }: Surroundings): CloudCall =>
  async (name, request = {}) => {
    const changesBefore = accountChanges();
    let answer: WireAnswer;
    try {
      const json = await new Promise<string>((resolve, reject) => {
        const cancel = timers.after(WATCHDOG_MS, reject);
        pipe[name](JSON.stringify(request)).then(resolve, reject).finally(cancel);
      });
      if (name === "fetchChanges") await waitForQuiet();
      answer = wireAnswer.parse(JSON.parse(json));
    } catch {
      throw new SyncFault("unreachable");
    }
    // If the account has changed and changed back, no later check could tell whose answer this is.
    if (accountChanges() !== changesBefore) throw new SyncFault("unreachable");
    // To a fetch, an unknown item is an answer: that record is not there.
    const failures = answer.failures.filter(
      ({ code, id }) => !(name === "fetchRecords" && code === "unknownItem" && id),
    );
    if (failures.length > 0) throw faultOf(failures, answer);
    return answer;
  };
