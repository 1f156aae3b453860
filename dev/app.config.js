const { expo } = require('../app.json');

// The dev entry runs inside the root project's development build, so it needs no native settings.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
