// Fails if a release bundle lacks the real sync store, or holds the CloudKit stand-in.
const assert = require("node:assert");
const { readFileSync, readdirSync } = require("node:fs");

// Property names survive minification, and stand as text in Hermes bytecode.
const OF_THE_STORE = "expectAccount";
const OF_THE_STAND_IN = ["believesOldTokens", "neverSettles"];

const textIn = (folder) =>
  readdirSync(folder)
    .map((name) => readFileSync(`${folder}/${name}`, "utf8"))
    .join();

const standIn = textIn("testing/cloudKit");
for (const folder of [
  ".cache/phones/_expo/static/js/ios",
  ".cache/phones/_expo/static/js/android",
  "dist/_expo/static/js/web",
]) {
  const code = textIn(folder);
  assert(code.includes(OF_THE_STORE), `${folder} lacks the sync store`);
  for (const name of OF_THE_STAND_IN) {
    assert(standIn.includes(name), `The stand-in no longer has ${name}: choose another name`);
    assert(!code.includes(name), `${folder} holds the stand-in`);
  }
}
console.log("The three bundles hold the sync store and not its stand-in.");
