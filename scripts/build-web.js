// Exports the browser preview to dist/.
const { cpSync } = require("node:fs");

const { runExpo } = require("./run-expo");
const paths = require("../navigation/paths.json");

// Without live bindings the scripts are smaller, and default imports too run only when used.
// A library can depend on such an import running, so the phones, untested, keep Expo's default.
process.env.EXPO_UNSTABLE_LIVE_BINDINGS = "false";
runExpo("export", "--platform", "web");

// A plain static server has no fallback route, so each of the preview's paths gets the entry page.
for (const path of Object.values(paths).filter(Boolean)) {
  cpSync("dist/index.html", `dist/${path}/index.html`);
}
