// Names the one thing at a point of a photo.
import { containsPoint, createBoxAround, getArea } from '../../../domain/boundingBoxes.js';
import { buildRows, selectDistinctItems } from './buildRows.js';
import { nameProposal } from './nameProposal.js';
import { compareScores, proposeBoxes } from './proposeBoxes.js';
import { createPointTiles } from './tiles.js';

const MAX_CROPS = 3;
// A plain crop around the point competes as a weak proposal, for things that the localizer misses.
const FALLBACK_CROP_SIZE = 0.2;
const FALLBACK_SCORE = 0.1;

/** 1 at the center of `box`, falling to 0 at its edges. People tap the middle of what they mean. */
function computeCentrality(box, point) {
  const computeAlongAxis = (fraction) => 4 * fraction * (1 - fraction);
  return computeAlongAxis((point.x - box.x) / box.width) * computeAlongAxis((point.y - box.y) / box.height);
}

/** Falls steeply with area, because the container's box includes every point and scores highest. */
const computeSizeWeight = (box) => Math.exp(-3 * getArea(box));

/** Returns one row, or none if every crop at `point` is background. */
export async function scanPoint(point, scan) {
  const proposals = await proposeBoxes(scan.image, createPointTiles(point), scan.models.localizeObjects);
  const candidates = proposals
    .filter(({ box }) => containsPoint(box, point))
    .map(({ box, score }) => ({ box, score: score * computeCentrality(box, point) * computeSizeWeight(box) }))
    .concat({ box: createBoxAround(point, FALLBACK_CROP_SIZE), score: FALLBACK_SCORE });

  const detections = [];
  for (const candidate of candidates.sort(compareScores).slice(0, MAX_CROPS)) {
    detections.push(await nameProposal(candidate, scan));
  }
  const [bestItem, ...otherItems] = selectDistinctItems(detections);
  if (!bestItem) return [];
  const alternatives = [...new Set([...otherItems.map((item) => item.name), ...bestItem.alternatives])];
  return buildRows([{ ...bestItem, alternatives }]);
}
