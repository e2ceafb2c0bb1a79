const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A server on the office network has no certificate. The app itself refuses plain HTTP to a public host. */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults).$['android:usesCleartextTraffic'] = 'true';
    return project;
  });
