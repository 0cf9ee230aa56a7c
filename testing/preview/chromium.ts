import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = String(process.env.PATH)
  .split(delimiter)
  .flatMap((folder) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => join(folder, name)),
  )
  .find((path) => existsSync(path));

/** With no browser named or on the PATH, Playwright uses its own download. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM ?? onPath,
  // The charts need WebGL, which a machine without a GPU has only in software.
  args: ["--enable-unsafe-swiftshader", "--disable-background-networking"],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/Berlin",
};
