const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Notifications are raised on the phone, but expo-notifications asks for Apple's push service, which a free developer
 * account cannot sign. Plugins act in reverse order, so this one is listed before it.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
