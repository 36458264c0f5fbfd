import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

const BUNDLE = 'node_modules/expo-widgets/bundle';
/** As in the library's Metro config, which takes far longer to run. */
const STUBS = {
  expo: 'expo',
  'expo-modules-core': 'expo-modules-core',
  react: 'react',
  'react/jsx-runtime': 'jsx-runtime',
  'react-native': 'react-native',
  'react-native/Libraries/Components/TextInput/TextInputState': 'react-native',
  'react-native-reanimated': 'react-native',
  'react-native-worklets': 'react-native',
};

const esbuild = (...options) =>
  execFileSync('node_modules/.bin/esbuild', ['--log-level=error', ...options], { encoding: 'utf8' });

function startExtension() {
  const folder = mkdtempSync(path.join(tmpdir(), 'widget-stubs-'));
  // The stubs lack much that @expo/ui imports, which esbuild allows only of CommonJS.
  esbuild(`${BUNDLE}/*-stub.ts`, '--format=cjs', `--outdir=${folder}`);
  const aliases = Object.entries(STUBS).map(([name, stub]) => `--alias:${name}=${folder}/${stub}-stub.js`);
  const code = esbuild(`${BUNDLE}/index.ts`, '--bundle', '--jsx=automatic', ...aliases);
  rmSync(folder, { recursive: true });
  const context = createContext({ __DEV__: false });
  runInContext(code, context);
  return context;
}

let extension;

/** Runs a layout as the iOS widget extension does: from its text, in expo-widgets' own runtime, with nothing of the app's. */
export function renderInExtension(layout, props, environment) {
  const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
  return JSON.parse(
    runInContext(`__expoWidgetLayout = (${layout}); JSON.stringify(${call})`, (extension ??= startExtension())),
  );
}
