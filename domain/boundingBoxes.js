// Geometry of bounding boxes. A box is { x, y, width, height } in fractions of the upright image.
export const FULL_IMAGE_BOX = { x: 0, y: 0, width: 1, height: 1 };

const INSIDE_CONTAINMENT = 0.7;

export const getArea = (box) => box.width * box.height;

export function intersectBoxes(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(first.x + first.width, second.x + second.width) - x),
    height: Math.max(0, Math.min(first.y + first.height, second.y + second.height) - y),
  };
}

/** Intersection over union. */
export function computeIou(first, second) {
  const intersectionArea = getArea(intersectBoxes(first, second));
  return intersectionArea / (getArea(first) + getArea(second) - intersectionArea);
}

/** The fraction of `inner` that lies within `outer`. */
export const computeContainment = (inner, outer) => getArea(intersectBoxes(inner, outer)) / getArea(inner);

/** Boxes are approximate, so `inner` may protrude a little. */
export const isInside = (inner, outer) => computeContainment(inner, outer) > INSIDE_CONTAINMENT;

/** The fraction of the smaller box that lies within the larger one. */
export const computeOverlap = (first, second) =>
  Math.max(computeContainment(first, second), computeContainment(second, first));

/** The distances from `box` to the left, top, right and bottom edges. */
export const getEdgeDistances = ({ x, y, width, height }) => [x, y, 1 - x - width, 1 - y - height];

export function containsPoint(box, point, tolerance = 0) {
  const isWithin = (value, start, length) =>
    value >= start - tolerance && value <= start + length + tolerance;
  return isWithin(point.x, box.x, box.width) && isWithin(point.y, box.y, box.height);
}

/** A box of `size` of each side, as close to centered on `point` as the image allows. */
export function createBoxAround(point, size) {
  const getOffset = (center) => Math.min(Math.max(center - size / 2, 0), 1 - size);
  return { x: getOffset(point.x), y: getOffset(point.y), width: size, height: size };
}

/** Grows each side by `marginFraction` of the box's size, within the image. */
export function expandBox({ x, y, width, height }, marginFraction) {
  const expandedBox = {
    x: x - marginFraction * width,
    y: y - marginFraction * height,
    width: (1 + 2 * marginFraction) * width,
    height: (1 + 2 * marginFraction) * height,
  };
  return intersectBoxes(expandedBox, FULL_IMAGE_BOX);
}
