import { useRef, useState } from "react";

import { faultCause } from "@/utils/faultCause";
import { Refusal } from "@/utils/Refusal";
import { reportFault } from "@/utils/reportFault";

const NOT_SAVED = "That could not be saved, and nothing you entered is lost.";

/** Runs actions and keeps the last failure for display. `failure` says what did not happen. */
export const useAction = (failure = NOT_SAVED) => {
  const isRunning = useRef(false);
  const [problem, setProblem] = useState<string>();

  const clear = () => setProblem(undefined);

  /** For an action that is safe to repeat, so that no tap need be dropped. */
  const attempt = async (action: () => unknown) => {
    clear();
    try {
      await action();
    } catch (error) {
      if (!(error instanceof Refusal)) reportFault("action", error);
      setProblem(error instanceof Refusal ? error.message : `${failure} ${faultCause(error)}`);
    }
  };

  /** Does nothing while the last action is still under way. */
  const run = async (action: () => unknown) => {
    if (isRunning.current) return;
    isRunning.current = true;
    await attempt(action);
    isRunning.current = false;
  };

  return { run, attempt, problem, clear };
};
