// What a phone build of release 1.0.0 left in the checkout. Prebuild replaces these folders, so they are read before it.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The file's text, unless it is missing or holds `laterSign`, which only later releases write. */
function textFromFirstRelease(file: string, laterSign: string): string | undefined {
  const text = existsSync(file) ? readFileSync(file, 'utf8') : undefined;
  return text?.includes(laterSign) ? undefined : text;
}

export function firstReleaseAppId(project: string): string | undefined {
  const file = path.join(project, 'ios/AlignerTracker.xcodeproj/project.pbxproj');
  return textFromFirstRelease(file, 'ExpoWidgetsTarget')?.match(/PRODUCT_BUNDLE_IDENTIFIER = "?([\w.-]+)/)?.[1];
}

export function firstReleaseKeystore(project: string): string | undefined {
  const app = path.join(project, 'android/app');
  return textFromFirstRelease(path.join(app, 'build.gradle'), 'ANDROID_KEYSTORE') && path.join(app, 'debug.keystore');
}
