import { create } from "zustand";

export type Outcome = { headline: string; lines: string[] };

type TransferState = {
  /** The import or export that is under way. */
  running: { job: "import" | "export"; percent: number } | null;
  /** What the last import did, or why it was refused. */
  outcome: Outcome | null;
};

/** Kept outside Settings, so that she can leave during an import and still read its outcome. */
export const useTransfer = create<TransferState>(() => ({ running: null, outcome: null }));

export const setOutcome = (outcome: Outcome | null) => useTransfer.setState({ outcome });

/** Each new figure draws the card again, which takes time from the work itself. */
const PERCENT_STEP = 10;

export const withProgress = async <Result>(
  job: "import" | "export",
  work: (onProgress: (share: number) => void) => Promise<Result>,
) => {
  const onProgress = (share: number) => {
    const percent = Math.floor((share * 100) / PERCENT_STEP) * PERCENT_STEP;
    if (percent > (useTransfer.getState().running?.percent ?? -1)) {
      useTransfer.setState({ running: { job, percent } });
    }
  };
  onProgress(0);
  try {
    return await work(onProgress);
  } finally {
    useTransfer.setState({ running: null });
  }
};
