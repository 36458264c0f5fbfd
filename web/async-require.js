// What import() calls in a web release. It adds one step to Expo's: fetching the chunk that screens share.
const asyncRequire = require('expo/internal/async-require-module');

const sharedChunk = document.querySelector('meta[name=shared-chunk]')?.content;

module.exports = Object.assign(async (moduleId, paths, name) => {
  asyncRequire.prefetch(moduleId, paths);
  if (sharedChunk) await globalThis.__loadBundleAsync(sharedChunk);
  return asyncRequire(moduleId, paths, name);
}, asyncRequire);
