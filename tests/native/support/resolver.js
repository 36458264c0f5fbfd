const resolve = require(require('jest-expo/jest-preset').resolver);

const found = new Map();

/** Remembers each answer. Jest looks an `@/` import up on disk every time, and the alert tests load the app 200 times. */
module.exports = (request, options) => {
  const key = [request, options.basedir, options.extensions, options.conditions].join('\n');
  if (!found.has(key)) found.set(key, resolve(request, options));
  return found.get(key);
};
