// A free Apple ID's build stops opening when its provisioning profile ends, seven days after the profile was made.
// Xcode keeps using a profile until then, so one from Monday would still end a build made on Saturday two days later.
// Once the profile is gone, Xcode fetches a new one.
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { DAY, type Instant } from '@/lib/domain/time/units';

import { filesUnder } from '../project';

/** Xcode 16 and later use the first. */
const PROFILE_FOLDERS = ['Library/Developer/Xcode/UserData', 'Library/MobileDevice'];
/** Leaves today's free profile alone, and a paid account's until its last week. */
const ENOUGH_LEFT = 6 * DAY;

/** Removes the profiles that Xcode made for this app and its widgets, if they end soon. */
export function dropEndingProfiles(home: string, appId: string, now: Instant): void {
  const files = PROFILE_FOLDERS.flatMap((folder) => filesUnder(path.join(home, folder, 'Provisioning Profiles')));
  for (const file of files) {
    // A signature is wrapped around the profile, whose own text is plain XML.
    const text = readFileSync(file, 'latin1');
    const id = text.match(/<key>application-identifier<\/key>\s*<string>\w+\.(.*?)</)?.[1];
    const endsAt = Date.parse(text.match(/<key>ExpirationDate<\/key>\s*<date>(.*?)</)?.[1] ?? '');
    const isOurs = (id === appId || id === `${appId}.widgets`) && /<key>IsXcodeManaged<\/key>\s*<true\/>/.test(text);
    if (isOurs && endsAt - now < ENOUGH_LEFT) rmSync(file);
  }
}
