// What marks a build as this builder's. A phone takes an update, and keeps the app's data, only while it stays the same.
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { run } from '../project';

const KEY_ALIAS = 'aligner-tracker';

/** The file's text. The first call writes `fresh` there. */
function keptText(file: string, fresh: string): string {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  if (!existsSync(file)) writeFileSync(file, `${fresh}\n`, { mode: 0o600 });
  return readFileSync(file, 'utf8').trim();
}

/** Settings for app.config.js. Apple gives an app id to the first account that signs with it, so each builder needs their own. */
export function iosIdentity(folder: string): Record<string, string> {
  const fresh = `app.alignertracker.b${randomBytes(4).toString('hex')}`;
  return { IOS_APP_ID: keptText(path.join(folder, 'ios-app-id'), fresh) };
}

/** Settings for plugins/release-key.js. The first call makes the key, with the JDK's keytool. */
export function androidIdentity(folder: string): Record<string, string> {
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
