import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { MINUTE_MS, timestampAfter } from "@/domain/days";
import { at, attack } from "@/domain/examples.test.support";
import { DOSE, logAttack } from "@/testing/cloudKit/scenario";
import { Device, makeWorld } from "@/testing/Device";
import { queryPlans } from "@/testing/queryPlans";

import { deleteAttack } from "./attackWrites";
import { readDosePairs } from "./dosePairs";

const anyPair = fc.record({
  medicationId: fc.constantFrom("a", "b", "c"),
  dose: fc.constantFrom("", "5", "5.0", "10", "50 mg", "50 MG", "½ tablet", "it's 2"),
});

test("every pair ever taken is found once, the most recent first", async () => {
  const device = await Device.install(makeWorld());
  const property = fc.asyncProperty(
    fc.array(anyPair, { maxLength: 40, size: "max" }),
    async (taken) => {
      const doses = taken.map((pair, index) => ({
        ...DOSE,
        ...pair,
        takenAt: timestampAfter(at("05-10 12:00"), -index * MINUTE_MS),
      }));
      const id = await logAttack(device, attack(at("05-10 08:00"), at("05-11"), { doses }));
      const key = ({ medicationId, dose }) => JSON.stringify([medicationId, dose]);
      const pairs = await device.database.read(readDosePairs);
      await deleteAttack(device.database, id);
      expect(pairs.map(key)).toEqual([...new Set(taken.map(key))]);
    },
  );
  await fc.assert(property, { seed: 14, numRuns: 100 });
});

test("each hop is a search of the index, however many doses lie between", async () => {
  const { database } = await Device.install(makeWorld());
  const [plan] = await queryPlans(database, readDosePairs);
  expect(plan).toEqual(
    expect.arrayContaining([
      expect.stringContaining("dose_pairs (<expr>=? AND <expr><?)"),
      expect.stringContaining("dose_pairs (<expr><?)"),
    ]),
  );
});
