// The outlines that a review's rows have on a photo, and hit testing against them.
import { containsPoint, getArea } from '../../domain/boundingBoxes.js';

// As a fraction of the photo. It includes the number on an outline's corner.
const TOUCH_TOLERANCE = 0.03;
// A larger uncertain outline would intercept the taps on every missed object inside it.
const MAX_UNCERTAIN_TARGET_AREA = 0.5;

/** Returns `{ row, region }` for each outline on a photo, largest first. */
export function listOutlines(rows, photoId) {
  return rows
    .flatMap((row) => row.regions.map((region) => ({ row, region })))
    .filter(({ region }) => region.photoId === photoId)
    .sort((first, second) => getArea(second.region) - getArea(first.region));
}

/** Returns the row of the smallest outline that contains `point`, if there is one. */
export function findRowAtPoint(rows, photoId, point) {
  return listOutlines(rows, photoId)
    .filter(({ row, region }) => row.isLikely || getArea(region) <= MAX_UNCERTAIN_TARGET_AREA)
    .findLast(({ region }) => containsPoint(region, point, TOUCH_TOLERANCE))?.row;
}
