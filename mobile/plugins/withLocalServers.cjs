const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');
const { domains, ranges } = require('../api/localNetworks.cjs');

// Android cannot name a range of addresses, so there it is the app that refuses plain HTTP to a public host.
const onAndroid = (config) =>
  withAndroidManifest(config, (project) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults).$['android:usesCleartextTraffic'] = 'true';
    return project;
  });

const PLAIN_HTTP = { NSExceptionAllowsInsecureHTTPLoads: true };

// Among names, NSAllowsLocalNetworking covers only .local and those with no dot.
const onIos = (config) =>
  withInfoPlist(config, (project) => {
    project.modResults.NSAppTransportSecurity = {
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries([
        ...domains.map((domain) => [domain, { ...PLAIN_HTTP, NSIncludesSubdomains: true }]),
        ...ranges.map((range) => [range, PLAIN_HTTP]),
      ]),
    };
    return project;
  });

/** A server on the office network may have no certificate. */
module.exports = (config) => onIos(onAndroid(config));
