// Exports both phones' bundles as Hermes bytecode, as a release build does.
const { runExpo } = require("./run-expo");

// For Linux, the Hermes compiler is published only as an x64 program.
const hasCompiler = process.platform !== "linux" || process.arch === "x64";
if (!hasCompiler) console.warn("No Hermes compiler runs here, so the bundles stay JavaScript.");

const platforms = ["--platform", "ios", "--platform", "android"];
runExpo(
  "export",
  ...platforms,
  "--output-dir",
  ".cache/phones",
  ...(hasCompiler ? [] : ["--no-bytecode"]),
);
