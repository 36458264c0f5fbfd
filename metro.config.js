const { getDefaultConfig } = require('expo/metro-config');

const { expo } = require('./app.json');

const config = getDefaultConfig(__dirname);

// Babel writes these into modules, but Metro's cache, which the whole machine shares, does not count them as inputs.
config.cacheVersion = JSON.stringify([
  expo.slug,
  expo.version,
  expo.plugins.find(([name]) => name === 'expo-router'),
  process.env.EXPO_PUBLIC_API_URL,
]);

module.exports = config;
