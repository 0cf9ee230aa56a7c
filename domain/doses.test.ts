import { expect, test } from "@jest/globals";

import {
  defaultDoseTime,
  describeDose,
  describeTimeSince,
  usualDoses,
  withMedicine,
} from "./doses";
import { at, attack } from "./examples.test.support";
import { listTags } from "./tags";

const NOW = at("04-21 12:00");
const tags = listTags(
  [
    ["s", "Sumatriptan"],
    ["s2", "sumatriptan"],
    ["i", "Ibuprofen"],
    ["n", "Naproxen"],
    ["old", "Aspirin"],
  ].map(([id, name]) => ({ id, name, kind: "medication", archived: id === "old" })),
);
const pair = (medicationId, dose = "") => ({ medicationId, dose });
const LATEST_FIRST = [
  pair("old", "500 mg"),
  pair("s", "100 mg"),
  pair("not yet synced"),
  pair("s2", "100 mg"),
  pair("i", "400 mg"),
  pair("s", "50 mg"),
  pair("i", "200 mg"),
];

test("the usual doses are the three latest pairs, without archived medicines, by name", () => {
  expect(usualDoses(LATEST_FIRST, tags).map((each) => describeDose(each, tags))).toEqual([
    "Ibuprofen 400 mg",
    "Sumatriptan 100 mg",
    "Sumatriptan 50 mg",
  ]);
});

test.each([
  ["fills in its last amount", pair(""), "i", "400 mg"],
  ["replaces another medicine's amount", pair("s", "50 mg"), "i", "400 mg"],
  ["never lends it another medicine's last amount", pair("s", "100 mg"), "n", ""],
  ["keeps an amount typed beforehand", pair("", "2 tablets"), "i", "2 tablets"],
])("choosing a medicine %s", (_, current, id, amount) => {
  expect(withMedicine(current, id, LATEST_FIRST, tags)).toEqual(pair(id, amount));
});

test.each([
  ["now on an ongoing attack", "04-21 08:00", null, "04-21 12:00"],
  ["the start of a finished one", "04-21 08:00", "04-21 11:00", "04-21 08:00"],
  ["the start of one whose end is unknown", "04-01 08:00", null, "04-01 08:00"],
])("a dose's time defaults to %s", (_, start, end, time) => {
  expect(defaultDoseTime(attack(at(start), end && at(end)), NOW)).toBe(at(time));
});

test("the second that orders a dose never shows in the time since", () => {
  expect(describeTimeSince("2026-04-21T10:00:01+00:00", NOW)).toBe("2 h ago");
  expect(describeTimeSince("2026-04-21T12:00:01+00:00", NOW)).toBe("just now");
});
