// Renders assets/logo.svg as the splash and adaptive-icon image, and as the opaque app icon.
import sharp from 'sharp';

import appConfig from '../app.config.js';

const ICON_SIZE = 1024;
// The logo has the margin that Android's adaptive icon mask needs; the opaque icon crops it.
const ICON_DENSITY = 144;
const ICON_CROP = { left: 304, top: 304, width: 1440, height: 1440 };

await sharp('assets/logo.svg').toFile('assets/logo.png');
await sharp('assets/logo.svg', { density: ICON_DENSITY })
  .extract(ICON_CROP)
  .resize(ICON_SIZE)
  .flatten({ background: appConfig.android.adaptiveIcon.backgroundColor })
  .toFile('assets/icon.png');
