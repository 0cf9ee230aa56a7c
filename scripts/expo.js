// Runs the Expo CLI without its telemetry, account and version look-ups.
const { spawnSync } = require("node:child_process");

const { status } = spawnSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), ...process.argv.slice(2)],
  { stdio: "inherit", env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" } },
);
process.exit(status ?? 1);
