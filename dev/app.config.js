const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: production } = getConfig(path.dirname(__dirname), { isPublicConfig: true });

// Native builds use the root's configuration; this folder only serves their JavaScript.
const { name, slug, scheme, version, userInterfaceStyle, platforms } = production;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { output: 'single', favicon: path.join(__dirname, '../assets/icon.png') },
};
