// The tools of a native build, and what to ask of them. A build fails late and seldom says why, so what is known to
// break one is checked before it starts.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** React Native asks for 17. From 24 on, Java warns about native access, which the C++ step takes for a failure. */
const JDK = { oldest: 17, newest: 23 };
/** Where Android Studio puts the SDK, under the home folder. */
const SDK_FOLDERS = ['Library/Android/sdk', 'Android/Sdk', 'Android/sdk', 'AppData/Local/Android/Sdk'];
const PROCESSORS = ['arm64-v8a', 'armeabi-v7a', 'x86_64', 'x86'];

interface Computer {
  project: string;
  home: string;
  system: NodeJS.Platform;
  env: NodeJS.ProcessEnv;
}

/** All that the program prints, or null if it is missing or fails. */
function outputOf({ env }: Computer, program: string, ...args: string[]): string | null {
  const { status, stdout, stderr } = spawnSync(program, args, { env, encoding: 'utf8' });
  return status === 0 ? stdout + stderr : null;
}

function jdkProblem(computer: Computer): string | false {
  const { JAVA_HOME } = computer.env;
  const compiler = JAVA_HOME ? path.join(JAVA_HOME, 'bin', 'javac') : 'javac';
  const version = Number(outputOf(computer, compiler, '-version')?.match(/javac (?:1\.)?(\d+)/)?.[1]);
  const remedy = `Install JDK ${JDK.oldest} and set JAVA_HOME to its folder.`;
  if (!version) return `There is no JDK ${JAVA_HOME ? `in JAVA_HOME (${JAVA_HOME})` : 'on the PATH'}. ${remedy}`;
  const fits = version >= JDK.oldest && version <= JDK.newest;
  return !fits && `JDK ${version} cannot build the app, which needs ${JDK.oldest} to ${JDK.newest}. ${remedy}`;
}

export function androidSdk({ env, home }: Computer): string | undefined {
  const named = env.ANDROID_HOME || env.ANDROID_SDK_ROOT;
  const folders = named ? [named] : SDK_FOLDERS.map((folder) => path.join(home, folder));
  return folders.find((folder) => existsSync(path.join(folder, 'platform-tools')));
}

function adb(computer: Computer, ...args: string[]): string {
  const sdk = androidSdk(computer);
  return (sdk && outputOf(computer, path.join(sdk, 'platform-tools', 'adb'), ...args)) ?? '';
}

/** The serial numbers of the connected phones that are in this state. */
function phones(computer: Computer, state: 'device' | 'unauthorized'): string[] {
  return adb(computer, 'devices').match(new RegExp(`^.+(?=\\t${state}\\b)`, 'gm')) ?? [];
}

function androidPhoneProblem(computer: Computer): string | false {
  if (phones(computer, 'device').length > 0) return false;
  return phones(computer, 'unauthorized').length > 0
    ? 'The phone does not trust this computer yet. Unlock it and allow USB debugging.'
    : 'No phone is connected. Plug it in, and turn on USB debugging in its Developer options.';
}

function androidProblems(computer: Computer, needsPhone: boolean): (string | false)[] {
  const keystore = computer.env.ANDROID_KEYSTORE;
  // A relative path starts from android/app, which prebuild has yet to write.
  const isKeyMissing = keystore !== undefined && path.isAbsolute(keystore) && !existsSync(keystore);
  return [
    jdkProblem(computer),
    androidSdk(computer)
      ? needsPhone && androidPhoneProblem(computer)
      : 'The Android SDK was not found. Install it with Android Studio, or set ANDROID_HOME to its folder.',
    isKeyMissing && `ANDROID_KEYSTORE names "${keystore}", and there is no such file.`,
  ];
}

function iosProblems(computer: Computer, needsPhone: boolean): (string | false)[] {
  if (computer.system !== 'darwin')
    return ['An iPhone build needs a Mac. Without one, add the web app to the Home Screen from Safari.'];
  const certificates = outputOf(computer, 'security', 'find-identity', '-v', '-p', 'codesigning') ?? '';
  return [
    outputOf(computer, 'xcodebuild', '-checkFirstLaunchStatus') === null &&
      'Xcode is not ready. Install it, open it once, and choose it under Settings, Locations, Command Line Tools.',
    outputOf(computer, 'pod', '--version') === null &&
      'CocoaPods is missing. Install it with "brew install cocoapods".',
    needsPhone &&
      !/Develop(ment|er):/.test(certificates) &&
      'There is no signing certificate. Add your Apple ID in Xcode under Settings, Accounts, and create an Apple Development certificate there.',
  ];
}

/** Each thing that would stop the build, with its remedy. `needsPhone` is false where an emulator may be meant. */
export function buildProblems(platform: string, computer: Computer, needsPhone: boolean): string[] {
  return [
    /\s/.test(computer.project) &&
      `The project's path has a space, which breaks the native build scripts. Move it out of "${computer.project}".`,
    ...(platform === 'ios' ? iosProblems : androidProblems)(computer, needsPhone),
  ].filter((problem) => problem !== false);
}

/** Has Gradle compile the C++ only for the connected phones. For a release, Expo would compile it for all four processors. */
export function processorSettings(computer: Computer): Record<string, string> {
  const used = phones(computer, 'device').map((serial) =>
    adb(computer, '-s', serial, 'shell', 'getprop', 'ro.product.cpu.abi').trim(),
  );
  if (used.length === 0 || !used.every((processor) => PROCESSORS.includes(processor))) return {};
  return { ORG_GRADLE_PROJECT_reactNativeArchitectures: [...new Set(used)].join() };
}

/** What to ask of `expo run`. Left alone it makes a debug build, which stops working away from the computer. */
export function runArguments(platform: string, options: string[]): string[] {
  const command = `run:${platform}`;
  if (options.includes('--debug')) return [command, ...options.filter((option) => option !== '--debug')];

  const release = platform === 'ios' ? ['--configuration', 'Release'] : ['--variant', 'release'];
  // With no name, `--device` lists the phones to choose from. Without it, iOS would take a simulator.
  const device = options.some((option) => /^(--device|-d)\b/.test(option)) ? [] : ['--device'];
  return [command, ...release, '--no-bundler', ...options, ...device];
}
