import path from 'node:path';

import appConfig from '../app.config.js';

const { name, slug, version, scheme, userInterfaceStyle, extra } = appConfig;

export default {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: path.resolve('assets/icon.png') },
};
