import { expect, test } from "@jest/globals";

import { TYPICAL, at, attack, range } from "@/domain/examples.test.support";
import { addAttack } from "@/services/database/diary/attackWrites";
import { Device, makeWorld } from "@/testing/Device";

import { reportHtml } from "./reportHtml";

const report = async (options) => {
  const { database } = await Device.install(makeWorld());
  await addAttack(
    database,
    attack(at("03-31 20:00"), at("04-01 06:00"), { doses: [], notes: "<b>private" }),
  );
  return reportHtml(database, {
    range: range("03-09", "04-30"),
    now: at("06-01"),
    typical: TYPICAL,
    ...options,
  });
};

test("an empty range says so", async () => {
  expect(await report({ range: range("05-01", "05-31") })).toContain("No attacks recorded");
});

test("notes appear only on request, escaped", async () => {
  expect(await report({ withNotes: false })).not.toContain("private");
  expect(await report({ withNotes: true })).toContain("&lt;b&gt;private");
});

test("with tracking off, the page says nothing of cycles", async () => {
  expect(await report()).toContain("No cycle recorded");
  expect((await report({ typical: null })).split("<body>")[1]).not.toMatch(/cycle|period|phase/i);
});
