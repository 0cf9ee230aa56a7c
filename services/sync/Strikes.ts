import { isFault } from "./faults";
import { MARKER_ID } from "./payload";

const MAX_STRIKES = 3;

/** The records that a failure blames, where iCloud itself answered and asked for no delay. */
export const blamedIds = (error: unknown) => {
  if (!isFault(error, "unreachable", "rejected") || error.details.retryAfterMs) return [];
  const { ids = [] } = error.details;
  return ids.includes(MARKER_ID) ? [] : ids;
};

/** Tells a record that keeps failing from one that failed once. */
export class Strikes {
  private readonly counts = new Map<string, number>();

  /** Counts the failure. True once each record that it blames has failed several times. */
  isLasting(error: unknown) {
    const ids = blamedIds(error);
    for (const id of ids) this.counts.set(id, (this.counts.get(id) ?? 0) + 1);
    return ids.length > 0 && ids.every((id) => this.counts.get(id)! >= MAX_STRIKES);
  }
}
