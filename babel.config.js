module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // Jest cannot run import(), which Metro handles in a build.
    ...(api.env('test') ? ['dynamic-import-node'] : []),
    ...(api.caller((caller) => caller?.platform === 'web') ? ['./web/babel-direct-imports'] : []),
  ],
});
