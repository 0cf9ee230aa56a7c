import { parseArgs } from "node:util";

import { History } from "./History";
import { STATES } from "./oracle/Ledger";

const { values } = parseArgs({
  options: { from: { type: "string", default: "1" }, seeds: { type: "string", default: "100" } },
});
const [from, seeds] = [Number(values.from), Number(values.seeds)];

const main = async () => {
  if (!Number.isInteger(from) || !Number.isInteger(seeds) || seeds < 1) {
    console.error("Usage: npm run simulate -- --from SEED --seeds N, with whole numbers.");
    return 2;
  }
  const counts = new Map(STATES.map((state) => [state, 0]));
  let violations = 0;
  for (let seed = from; seed < from + seeds; seed++) {
    try {
      for (const state of await new History(seed).run()) counts.set(state, counts.get(state)! + 1);
    } catch (error) {
      violations++;
      console.error(error);
      console.error(`Replay with: npm run simulate -- --from ${seed} --seeds 1`);
    }
  }
  console.log("Histories that reached each state:");
  for (const [state, count] of counts) console.log(`${String(count).padStart(7)}  ${state}`);
  console.log(`${violations || "No"} violations in ${seeds} histories from seed ${from}.`);
  return violations > 0 ? 1 : 0;
};

// A history that hangs empties the event loop, and must not pass for a success.
process.exitCode = 1;
void main().then((code) => (process.exitCode = code));
