// Places regions, which are bounding boxes in fractions of a photo, on the review screen.
import { createBoxAround } from '../../domain/boundingBoxes.js';

const POINT_REGION_SIDE = 0.16;

function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampPoint({ x, y }) {
  return { x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) };
}

/** Returns a small region inside the photo, as nearly centered on `point` as the edges allow. */
export function createRegionAround(point) {
  return createBoxAround(point, POINT_REGION_SIDE);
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
