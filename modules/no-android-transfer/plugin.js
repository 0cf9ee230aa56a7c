// From Android 12 on, `allowBackup: false` no longer stops the transfer to a new phone.
const { mkdirSync, writeFileSync } = require("node:fs");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const NOTHING = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join("");
const RULES = `<data-extraction-rules>
  <cloud-backup>${NOTHING}</cloud-backup>
  <device-transfer>${NOTHING}</device-transfer>
</data-extraction-rules>
`;

const nameRules = (config) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = "@xml/no_transfer";
  return config;
};

const writeRules = (config) => {
  const folder = `${config.modRequest.platformProjectRoot}/app/src/main/res/xml`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/no_transfer.xml`, RULES);
  return config;
};

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameRules), ["android", writeRules]);
