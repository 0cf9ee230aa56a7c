const { spawnSync } = require("node:child_process");

/** Runs the Expo CLI without its telemetry, account and version look-ups. A failure ends the script. */
exports.runExpo = (...args) => {
  const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  });
  if (status !== 0) process.exit(status ?? 1);
};
