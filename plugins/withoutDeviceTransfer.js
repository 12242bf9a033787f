const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

const RESOURCE_NAME = 'data_extraction_rules';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * From Android 12, `allowBackup="false"` does not stop device-to-device transfer. A transfer would
 * copy the data without the Keystore key of its lock record, leaving it impossible to unlock.
 */
module.exports = function withoutDeviceTransfer(config) {
  const configWithRules = withAndroidSourceFile(
    config,
    `main/res/xml/${RESOURCE_NAME}.xml`,
    EXTRACTION_RULES
  );
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
