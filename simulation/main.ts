import { parseArgs } from "node:util";

import { History } from "./History";

const { values } = parseArgs({
  options: { from: { type: "string", default: "1" }, seeds: { type: "string", default: "100" } },
});
const [from, seeds] = [Number(values.from), Number(values.seeds)];

const main = async () => {
  if (!Number.isInteger(from) || !Number.isInteger(seeds) || seeds < 1) {
    console.error("Usage: npm run simulate -- --from SEED --seeds N, with whole numbers.");
    return 2;
  }
  for (let seed = from; seed < from + seeds; seed++) {
    try {
      await new History(seed).run();
    } catch (error) {
      console.error(error);
      console.error(`Replay with: npm run simulate -- --from ${seed} --seeds 1`);
      return 1;
    }
  }
  console.log(`No violation in ${seeds} histories from seed ${from}.`);
  return 0;
};

// A history that hangs empties the event loop, and must not pass for a success.
process.exitCode = 1;
void main().then((code) => (process.exitCode = code));
