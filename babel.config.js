module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which Metro handles in a build.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
