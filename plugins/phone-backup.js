// Lets the wearer's history travel in the phone's own backup and transfer, which both systems would leave it out of.
const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

const { withResourceFiles } = require('./android-resources');

// Once a rule includes something, Android leaves out all else: the keystore's entries, which no other phone could
// decrypt, and Notifee's list of alarms, which no other phone has set.
/** AsyncStorage's database. */
const RECORDS = ['RKStorage', 'RKStorage-journal', 'RKStorage-wal'].map((name) => `domain="database" path="${name}"`);
/** Encrypted. They stay out of the cloud, where over 25 MB would stop the whole backup. */
const PHOTOS = 'domain="file" path="photos"';

const include = (places, condition = '') => places.map((place) => `<include ${place} ${condition}/>`).join('');

const RULES = {
  // Android 12 and later.
  'xml/transfer_rules.xml': `<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">${include(RECORDS)}</cloud-backup>
    <device-transfer>${include([...RECORDS, PHOTOS])}</device-transfer>
  </data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
    ${include(RECORDS, 'requireFlags="clientSideEncryption"')}
    ${include([...RECORDS, PHOTOS], 'requireFlags="deviceToDeviceTransfer"')}
  </full-backup-content>`,
  // Before Android 9 no backup is end-to-end encrypted, and a rule cannot tell a transfer from the cloud.
  'xml/backup_rules.xml': `<full-backup-content>
    ${['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => `<exclude domain="${domain}" path="."/>`).join('')}
  </full-backup-content>`,
};

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (android) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$, {
      'android:dataExtractionRules': '@xml/transfer_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    return android;
  });

/** The photos lie in Documents, which iOS backs up anyway. */
const withRecordsInIosBackup = (config) =>
  withInfoPlist(config, (ios) => {
    ios.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return ios;
  });

module.exports = (config) =>
  withPlugins(config, [[withResourceFiles, () => RULES], withRulesInManifest, withRecordsInIosBackup]);
