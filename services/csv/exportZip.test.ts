import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import JSZip from "jszip";

import { generateDiary } from "@/testing/generateDiary";

import { exportZip } from "./exportZip";
import { picked } from "./importing.test.support";
import { unpack } from "./unpack";

// As on a phone, where `setImmediate` is a microtask and gives the screen no turn.
beforeEach(() => jest.spyOn(globalThis, "setImmediate").mockImplementation(queueMicrotask));
afterEach(() => jest.restoreAllMocks());

const diaryWith = (shape) =>
  generateDiary(4, { days: 900, doses: 300, periods: 30, ...shape }, Date.UTC(2026, 5));

/** Runs `work`, and `onTurn` whenever timers, and with them the screen, get a turn. */
const watchingTurns = async (onTurn, work) => {
  let timer;
  const turn = () => {
    onTurn();
    timer = setTimeout(turn);
  };
  timer = setTimeout(turn);
  return work().finally(() => clearTimeout(timer));
};

test("the screen gets a turn all through a long export, and sees its progress grow", async () => {
  const diary = diaryWith({ attacks: 1500, noteLength: 2000 });
  let share = 0;
  const seen = [0];
  await watchingTurns(
    () => seen.push(share),
    () => exportZip(diary, (next) => (share = next)),
  );
  const steps = [...seen.slice(1), 1].map((each, index) => each - seen[index]);
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...steps)).toBeLessThan(0.1);
  expect(share).toBe(1);
});

test("the screen gets turns while a large zip is unpacked", async () => {
  const zip = await exportZip(diaryWith({ attacks: 1500, noteLength: 2000 }));
  const onTurn = jest.fn();
  await watchingTurns(onTurn, () => unpack(picked(zip)));
  expect(onTurn.mock.calls.length).toBeGreaterThan(5);
});

test("an emoji is exported whole, wherever in the file it falls", async () => {
  const diary = diaryWith({ attacks: 60 });
  const attacks = diary.attacks.map((each) => ({ ...each, notes: `${"🤕".repeat(900)}.` }));
  const zip = await JSZip.loadAsync(await exportZip({ ...diary, attacks }));
  const bytes = await zip.file("attacks.csv").async("nodebuffer");
  expect(bytes.toString().match(/🤕/gu)).toHaveLength(60 * 900);
});
