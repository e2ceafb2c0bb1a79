const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_useNextStorage';

/** Lifts the 6 MB that Android's AsyncStorage otherwise allows in all. */
module.exports = (config) =>
  withGradleProperties(config, (project) => {
    const others = project.modResults.filter(({ key }) => key !== KEY);
    project.modResults = [...others, { type: 'property', key: KEY, value: 'true' }];
    return project;
  });
