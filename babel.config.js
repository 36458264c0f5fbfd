module.exports = (api) =>
  api.env('test')
    ? {
        // Tests mock the worklets' runtime, so compiling each worklet would be time lost.
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
        // Jest cannot run import(), which Metro handles in a build.
        plugins: ['dynamic-import-node'],
      }
    : { presets: ['babel-preset-expo'] };
