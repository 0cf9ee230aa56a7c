import { expect, test } from "@jest/globals";

import { STARTER_TAGS, listTags, tagKey, tagNames, tagsToOffer, withStarters } from "./tags";

const tag = (id, name, archived = false) => ({ id, kind: "trigger", name, archived });

test.each([
  [" Stress ", "stress"],
  ["Cafe\u0301", "CAFÉ"],
  ["Süßes", "SÜSSES"],
  ["ｗｉｎｅ", "wine"],
])("%j and %j are one name", (a, b) => {
  expect(tagKey("trigger", a)).toBe(tagKey("trigger", b));
});

test("accents and lists keep names apart", () => {
  expect(tagKey("trigger", "rose")).not.toBe(tagKey("trigger", "rosé"));
  expect(tagKey("trigger", "nausea")).not.toBe(tagKey("symptom", "nausea"));
});

test("an edited starter takes the place of the built-in one", () => {
  const names = withStarters([{ ...STARTER_TAGS[0], name: "queasy" }]).map(({ name }) => name);
  expect(names).toEqual(["aura", "light sensitivity", "stress", "sleep", "alcohol", "queasy"]);
});

test("rows with one name read as one tag, archived only if all are", () => {
  const tags = listTags([tag("b", "WINE"), tag("a", "wine", true)]);
  expect(tags.all).toEqual([{ ...tag("a", "wine"), ids: ["a", "b"] }]);
  expect(tagNames(["b", "a", "not yet synced"], tags)).toEqual(["wine"]);
});

test("an archived tag is offered only on a record that has it", () => {
  const tags = listTags([tag("a", "wine", true), tag("b", "heat")]);
  const offered = (kept) => tagsToOffer("trigger", kept, tags).map(({ name }) => name);
  expect(offered([])).toEqual(["heat"]);
  expect(offered(["a"])).toEqual(["heat", "wine"]);
});
