// Scans a whole photo. Encoder calls dominate the time, so this decides which proposals get one.
import { FULL_IMAGE_BOX, getEdgeDistances, isInside } from '../../../domain/boundingBoxes.js';
import { buildRows, CONFIDENCE, selectDistinctItems } from './buildRows.js';
import { nameProposal } from './nameProposal.js';
import { proposeBoxes } from './proposeBoxes.js';
import { PHOTO_TILES } from './tiles.js';

export const MAX_CROPS = 32;
const MIN_SCORE = 0.11;
const STRONG_SCORE = 0.2;
const IMAGE_EDGE_MARGIN = 0.015;

const isStrong = (proposal) => proposal.score >= STRONG_SCORE;

/** A strong proposal is skipped only if it groups known items. A weak one must cover unexplained pixels. */
function shouldNameProposal(proposal, items) {
  const { box } = proposal;
  const enclosedItems = items.filter(
    (item) => item.confidence > CONFIDENCE.countable && isInside(item.box, box),
  );
  if (isStrong(proposal)) return enclosedItems.length < 2;

  const isPartOfItem = items.some((item) => item.confidence > CONFIDENCE.certain && isInside(box, item.box));
  const isAtImageEdge = Math.min(...getEdgeDistances(box)) < IMAGE_EDGE_MARGIN;
  return enclosedItems.length === 0 && !isPartOfItem && !isAtImageEdge;
}

/** `scan` is `{ image, models, signal }`. */
export async function scanPhoto(scan) {
  const proposals = await proposeBoxes(scan.image, PHOTO_TILES, scan.models.localizeObjects);
  // One thing that fills the frame has no outline for the localizer to find.
  if (!proposals.some(isStrong)) proposals.unshift({ box: FULL_IMAGE_BOX, score: STRONG_SCORE });

  const detections = [];
  for (const proposal of proposals) {
    if (proposal.score < MIN_SCORE || detections.length === MAX_CROPS) break;
    if (shouldNameProposal(proposal, selectDistinctItems(detections))) {
      detections.push(await nameProposal(proposal, scan));
    }
  }
  return buildRows(detections);
}
