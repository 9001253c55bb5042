const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const envFilePath = path.join(__dirname, '.env');
if (fs.existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so cached modules are valid for one value only.
  cacheVersion: `API_URL=${process.env.API_URL}`,
});
