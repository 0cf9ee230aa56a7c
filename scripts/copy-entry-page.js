// A plain static server has no fallback route, so each of the preview's paths gets the entry page.
const { cpSync } = require("node:fs");

const paths = require("../navigation/paths.json");

for (const path of Object.values(paths).filter(Boolean)) {
  cpSync("dist/index.html", `dist/${path}/index.html`);
}
