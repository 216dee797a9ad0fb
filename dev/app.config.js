const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });
const { name, slug, version, scheme, userInterfaceStyle, extra } = exp;

// Native projects are always built from the root configuration. This one only serves JavaScript.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
};
