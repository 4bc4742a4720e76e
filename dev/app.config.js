const { expo } = require('../app.json');

// Native builds come from the root project, so the settings that name its files are left out.
const { name, slug, version, orientation, userInterfaceStyle, primaryColor } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  primaryColor,
  ios: { bundleIdentifier: expo.ios.bundleIdentifier, supportsTablet: expo.ios.supportsTablet },
  android: { package: expo.android.package },
  web: { favicon: `../${expo.web.favicon}` },
};
