// What marks a build as this builder's. A phone takes an update, and keeps the app's data, only while it stays the same.
import { randomBytes } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { run } from '../project';

const KEY_ALIAS = 'aligner-tracker';
const PUBLIC_DEBUG_KEY = { ANDROID_KEY_ALIAS: 'androiddebugkey', ANDROID_KEY_PASSWORD: 'android' };

function privatePath(folder: string, name: string): string {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return path.join(folder, name);
}

/** The file's text. The first call writes `fresh` there. */
function keptText(file: string, fresh: string): string {
  if (!existsSync(file)) writeFileSync(file, `${fresh}\n`, { mode: 0o600 });
  return readFileSync(file, 'utf8').trim();
}

/**
 * Settings for app.config.js. Apple gives an app id to the first account that signs with it, so each builder needs their
 * own. A `knownId` is kept for later builds too.
 */
export function iosIdentity(folder: string, knownId?: string): Record<string, string> {
  const file = privatePath(folder, 'ios-app-id');
  if (knownId) writeFileSync(file, `${knownId}\n`);
  return { IOS_APP_ID: keptText(file, `app.alignertracker.b${randomBytes(4).toString('hex')}`) };
}

/** Settings for plugins/android-build.js. The first call makes the key with the JDK's keytool, unless it is given 1.0.0's. */
export function androidIdentity(folder: string, firstReleaseKeystore?: string): Record<string, string> {
  const inherited = privatePath(folder, 'android-1.0.0.keystore');
  if (firstReleaseKeystore) copyFileSync(firstReleaseKeystore, inherited);
  if (existsSync(inherited)) {
    console.warn(
      'Signing with the key of release 1.0.0, so that the installed app keeps its data. That key is public.\n' +
        `To move to your own: save a backup in the app, uninstall it, delete ${inherited}, build again and restore.`,
    );
    return { ANDROID_KEYSTORE: inherited, ...PUBLIC_DEBUG_KEY };
  }

  const keystore = path.join(folder, 'android.keystore');
  const passwordFile = path.join(folder, 'android-password');
  const password = keptText(passwordFile, randomBytes(24).toString('hex'));
  if (!existsSync(keystore)) {
    const jdk = process.env.JAVA_HOME;
    run(jdk ? path.join(jdk, 'bin', 'keytool') : 'keytool', [
      ...['-genkeypair', '-keystore', keystore, '-storetype', 'PKCS12', '-storepass:file', passwordFile],
      ...['-alias', KEY_ALIAS, '-keyalg', 'RSA', '-keysize', '3072', '-validity', '36500'],
      ...['-dname', 'CN=Aligner Tracker'],
    ]);
    console.log(`Made your signing key. Keep a copy of ${folder}: the installed app takes updates only from this key.`);
  }
  return { ANDROID_KEYSTORE: keystore, ANDROID_KEY_ALIAS: KEY_ALIAS, ANDROID_KEY_PASSWORD: password };
}
