// Bundles a TypeScript entry point and runs it: node scripts/run-ts.js ENTRY [ARGUMENT...]
const { spawnSync } = require("node:child_process");

const { buildSync } = require("esbuild");

const [entry, ...rest] = process.argv.slice(2);
const outfile = `.cache/${entry.replace(/\.ts$/, ".js")}`;
buildSync({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: "node",
  sourcemap: "inline",
  external: ["sql.js", "@playwright/test", "sirv", "esbuild"],
});
const { status } = spawnSync(process.execPath, ["--enable-source-maps", outfile, ...rest], {
  stdio: "inherit",
});
process.exit(status ?? 1);
