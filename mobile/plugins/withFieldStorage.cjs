const { withGradleProperties } = require('expo/config-plugins');

// A ceiling, in place of 6 MB. AsyncStorage's Room backend has none, but its Room 2.6 does not compile with KSP 2.
const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '4096' };

module.exports = (config) =>
  withGradleProperties(config, (project) => {
    project.modResults = [...project.modResults.filter(({ key }) => key !== SIZE.key), SIZE];
    return project;
  });
