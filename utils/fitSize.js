// Scales a size to the largest whole-number size within `bounds` that has the same aspect ratio.
export function fitSize({ width, height }, bounds) {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: Math.max(Math.round(width * scale), 1), height: Math.max(Math.round(height * scale), 1) };
}
