const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, which a large logbook outgrows.
const DATABASE_MB = '1024';

module.exports = (config) =>
  withGradleProperties(config, (project) => {
    project.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_MB,
    );
    return project;
  });
