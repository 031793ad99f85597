// The release app configuration, with paths relative to this directory.
import releaseConfig from '../app.config.js';

export default {
  ...releaseConfig,
  icon: '../assets/icon.png',
  android: { package: releaseConfig.android.package },
  web: { ...releaseConfig.web, favicon: '../assets/icon.png' },
  plugins: [],
};
