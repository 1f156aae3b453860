const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.join(__dirname, '..'), {
  skipPlugins: true,
}).exp;

// The dev entry runs inside the root project's development build, so it needs no native settings.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
