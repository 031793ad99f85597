// Geometry of regions: rectangles `{ x, y, width, height }` in fractions of a photo.
const POINT_REGION_SIDE = 0.16;

function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampPoint({ x, y }) {
  return { x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) };
}

export function getArea(region) {
  return region.width * region.height;
}

export function containsPoint(region, point, tolerance = 0) {
  const isWithin = (value, start, length) =>
    value >= start - tolerance && value <= start + length + tolerance;
  return isWithin(point.x, region.x, region.width) && isWithin(point.y, region.y, region.height);
}

function getIntersectionArea(first, second) {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

/** Returns the fraction of the smaller region that lies inside the larger. */
export function getContainment(first, second) {
  return getIntersectionArea(first, second) / Math.min(getArea(first), getArea(second));
}

export function getIntersectionOverUnion(first, second) {
  const intersectionArea = getIntersectionArea(first, second);
  return intersectionArea / (getArea(first) + getArea(second) - intersectionArea);
}

/** Returns a small region inside the photo, as nearly centered on `point` as the edges allow. */
export function createRegionAround(point) {
  const getStart = (center) => clampValue(center - POINT_REGION_SIDE / 2, 0, 1 - POINT_REGION_SIDE);
  return { x: getStart(point.x), y: getStart(point.y), width: POINT_REGION_SIDE, height: POINT_REGION_SIDE };
}

/** Returns the position and size of `region` on a photo that is drawn at `size`. */
export function getRegionFrame(region, size) {
  return {
    left: region.x * size.width,
    top: region.y * size.height,
    width: region.width * size.width,
    height: region.height * size.height,
  };
}

/** Returns the size and offset of `photo` that show `region` in a square frame with sides of `frameSize`. */
export function getCropLayout(photo, region, frameSize) {
  const regionSide = Math.max(region.width * photo.width, region.height * photo.height);
  const scale = frameSize / Math.min(regionSide, photo.width, photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    width,
    height,
    left: clampValue(frameSize / 2 - (region.x + region.width / 2) * width, frameSize - width, 0),
    top: clampValue(frameSize / 2 - (region.y + region.height / 2) * height, frameSize - height, 0),
  };
}
