// Geometry of regions: rectangles `{ x, y, width, height }` in fractions of a photo.
const POINT_REGION_SIDE = 0.16;
const CROP_MARGIN_RATIO = 1.1;

function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampPoint({ x, y }) {
  return { x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) };
}

export function getArea(region) {
  return region.width * region.height;
}

export function containsPoint(region, { x, y }) {
  return x >= region.x && x <= region.x + region.width && y >= region.y && y <= region.y + region.height;
}

export function getIntersectionOverUnion(first, second) {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  const intersectionArea = Math.max(width, 0) * Math.max(height, 0);
  return intersectionArea / (getArea(first) + getArea(second) - intersectionArea);
}

/** Returns a small region inside the photo, as nearly centred on `point` as the edges allow. */
export function createRegionAround(point) {
  const getStart = (center) => clampValue(center - POINT_REGION_SIDE / 2, 0, 1 - POINT_REGION_SIDE);
  return { x: getStart(point.x), y: getStart(point.y), width: POINT_REGION_SIDE, height: POINT_REGION_SIDE };
}

/** Returns the size and offset of `photo` that show `region` in a square frame with sides of `frameSize`. */
export function getCropLayout(photo, region, frameSize) {
  const regionSide = Math.max(region.width * photo.width, region.height * photo.height);
  const scale = frameSize / Math.min(regionSide * CROP_MARGIN_RATIO, photo.width, photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    width,
    height,
    left: clampValue(frameSize / 2 - (region.x + region.width / 2) * width, frameSize - width, 0),
    top: clampValue(frameSize / 2 - (region.y + region.height / 2) * height, frameSize - height, 0),
  };
}
