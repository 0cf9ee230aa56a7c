import { expect, test } from "@jest/globals";

import { faultCause, faultKind } from "./faultCause";
import { Refusal } from "./Refusal";

const rejected = "Call to function 'NativeStatement.runAsync' has been rejected.\n→ Caused by:";

test.each([
  ["full", "Error code 13: database or disk is full"],
  // Android writes the code as a character.
  ["full", `${rejected} Error code \r: database or disk is full`],
  ["full", "write failed: ENOSPC (No space left on device)"],
  ["full", "QuotaExceededError: No space available for this operation"],
  ["damaged", `${rejected} Error code \v: database disk image is malformed`],
  ["damaged", "Error: Error code 26: file is not a database"],
  ["busy", "Error code 5: database is locked"],
  ["unreachable", "Error code 10: disk I/O error"],
  ["unknown", "undefined is not a function"],
])("%s: %j", (kind, message) => {
  expect(faultKind(new Error(message))).toBe(kind);
  expect(/free some space/i.test(faultCause(new Error(message)))).toBe(kind === "full");
});

test("a refusal is shown as written, and no other message is ever quoted", () => {
  expect(faultCause(new Refusal("Type a name."))).toBe("Type a name.");
  expect(faultCause(new Error("bad note: aura at work"))).not.toContain("aura");
});
