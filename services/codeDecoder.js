// iOS and Android decode with the system's reader and report bounds in the camera view's coordinates.
export function normalizeCameraResult(result) {
  return result;
}
