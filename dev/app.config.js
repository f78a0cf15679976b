const { expo: baseConfig } = require('../app.json');

module.exports = {
  name: baseConfig.name,
  slug: baseConfig.slug,
  version: baseConfig.version,
  orientation: baseConfig.orientation,
  userInterfaceStyle: baseConfig.userInterfaceStyle,
  platforms: [...baseConfig.platforms, 'web'],
};
