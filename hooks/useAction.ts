import { useCallback, useRef, useState } from "react";

import { faultCause } from "@/utils/faultCause";
import { Refusal } from "@/utils/Refusal";
import { reportFault } from "@/utils/reportFault";

const NOT_SAVED = "That could not be saved, and nothing you entered is lost.";

/**
 * Runs one action at a time, so that a double tap acts once, and keeps its failure for display.
 * `failure` says what did not happen; the cause is added to it.
 */
export const useAction = (failure = NOT_SAVED) => {
  const isRunning = useRef(false);
  const [problem, setProblem] = useState<string>();

  const run = useCallback(
    async (action: () => unknown) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setProblem(undefined);
      try {
        await action();
      } catch (error) {
        if (!(error instanceof Refusal)) reportFault("action", error);
        setProblem(error instanceof Refusal ? error.message : `${failure} ${faultCause(error)}`);
      } finally {
        isRunning.current = false;
      }
    },
    [failure],
  );

  return { run, problem };
};
