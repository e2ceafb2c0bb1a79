const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const domain = path.resolve(__dirname, '../domain');
const config = getDefaultConfig(__dirname);

config.watchFolders = [...config.watchFolders, domain];

config.resolver.resolveRequest = (context, name, platform) => {
  const origin = context.originModulePath;
  if (origin.includes('node_modules')) return context.resolveRequest(context, name, platform);
  // Imports name their ".js", as Node requires. Without it, Metro prefers a file's ".web.js" twin in a browser.
  if (name.startsWith('.')) return context.resolveRequest(context, name.replace(/\.js$/, ''), platform);
  // The shared rules take their packages from the app, so that the bundle holds one copy.
  const originModulePath = origin.startsWith(domain) ? __filename : origin;
  return context.resolveRequest({ ...context, originModulePath }, name, platform);
};

module.exports = config;
