// Converts a magnification to expo-camera's `zoom`, a value from 0 to 1 whose scale differs by platform.
export const MIN_MAGNIFICATION = 1;
export const ONE_TAP_MAGNIFICATION = 2.5;
const MAX_MAGNIFICATION = 8;

// expo-camera does not report a device's maximum, so these are typical values and a magnification is nominal.
const IOS_MAX_ZOOM_FACTOR = 100;
const ANDROID_MAX_ZOOM_RATIO = 8;

export function clampMagnification(magnification) {
  return Math.min(MAX_MAGNIFICATION, Math.max(MIN_MAGNIFICATION, magnification));
}

/** iOS magnifies by `maximum ** zoom`, and Android by `maximum * zoom`. */
export function getCameraZoom(magnification, platform) {
  if (magnification === MIN_MAGNIFICATION) return 0;
  if (platform === 'ios') return Math.log(magnification) / Math.log(IOS_MAX_ZOOM_FACTOR);
  return magnification / ANDROID_MAX_ZOOM_RATIO;
}
