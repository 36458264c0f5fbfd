// Compiles each file that jest loads. On a fresh clone, Babel alone would take longer than the tests.
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const compiledByBabel = new Map();

/** The second platform takes the first one's result, unless the source asks which platform it is on. */
function withBabel(babel, source, file, options) {
  const key = `${file} ${source}`;
  const result = compiledByBabel.get(key) ?? babel.process(source, file, options);
  if (!source.includes('EXPO_OS')) compiledByBabel.set(key, result);
  return result;
}

function withEsbuild(platform, source, file) {
  return esbuild.transformSync(source, {
    sourcefile: file,
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    supported: { 'dynamic-import': false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
}

/** The project's own code goes through Babel, as in a build. So do Flow and jest's mocks, which esbuild cannot read. */
const needsBabel = (source, file) => !file.includes('node_modules') || /@(no)?flow|jest\.mock/.test(source);

exports.createTransformer = ({ platform }) => {
  // Naming the phones' engine compiles the code as a build does, and with far fewer of Babel's plugins.
  const babel = babelJest.createTransformer({ caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } });
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, file, options) =>
      needsBabel(source, file) ? withBabel(babel, source, file, options) : withEsbuild(platform, source, file),
  };
};
