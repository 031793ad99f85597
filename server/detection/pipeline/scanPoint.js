// Names the one thing at a point of a photo.
import { containsPoint } from './boxes.js';
import { buildRows, compareConfidences } from './buildRows.js';
import { nameProposal } from './nameProposal.js';
import { compareScores, proposeBoxes } from './proposeBoxes.js';
import { createBoxAround, createPointTiles } from './tiles.js';

const MAX_CROPS = 4;
// Plain crops around the point compete with weak proposals, for things that the localizer misses.
const FALLBACK_CROP_SIZES = [0.15, 0.3];
const FALLBACK_SCORE = 0.03;

/** 1 at the centre of `box`, falling to 0 at its edges. People tap the middle of what they mean. */
function computeCentrality(box, point) {
  const computeAlongAxis = (fraction) => 4 * fraction * (1 - fraction);
  return computeAlongAxis((point.x - box.x) / box.width) * computeAlongAxis((point.y - box.y) / box.height);
}

/** Returns one row, or none if every crop at `point` is background. */
export async function scanPoint(point, scan) {
  const proposals = await proposeBoxes(scan.image, createPointTiles(point), scan.models.localizeObjects);
  const candidates = [
    ...proposals
      .filter(({ box }) => containsPoint(box, point))
      .map(({ box, score }) => ({ box, score: score * computeCentrality(box, point) })),
    ...FALLBACK_CROP_SIZES.map((size) => ({ box: createBoxAround(point, size), score: FALLBACK_SCORE })),
  ];

  const detections = [];
  for (const candidate of candidates.sort(compareScores).slice(0, MAX_CROPS)) {
    detections.push(await nameProposal(candidate, scan));
  }
  const items = detections.filter((detection) => !detection.isBackground);
  return buildRows(items.sort(compareConfidences).slice(0, 1));
}
