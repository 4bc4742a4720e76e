const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');
const { join } = require('node:path');

const RULES = 'data_extraction_rules';
const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
const nothing = { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, `allowBackup: false` no longer stops the copy to a new phone. These rules do. */
module.exports = function withNoBackup(config) {
  const withRulesFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });
};
