const { withGradleProperties } = require('expo/config-plugins');

const PROPERTIES = {
  // Lifts the 6 MB that Android's AsyncStorage otherwise allows in all.
  AsyncStorage_useNextStorage: 'true',
  // AsyncStorage knows no KSP for Kotlin 2. This is the one that Expo pairs with React Native's Kotlin 2.1.20.
  AsyncStorage_next_kspVersion: '2.1.20-2.0.1',
};

module.exports = (config) =>
  withGradleProperties(config, (project) => {
    const others = project.modResults.filter(({ key }) => !(key in PROPERTIES));
    const own = Object.entries(PROPERTIES).map(([key, value]) => ({ type: 'property', key, value }));
    project.modResults = [...others, ...own];
    return project;
  });
