// Scans a whole photo. Encoder calls dominate the time, so this decides which proposals deserve one.
import { computeContainment, FULL_IMAGE_BOX, getEdgeDistances } from './boxes.js';
import { buildRows, CONFIDENCE } from './buildRows.js';
import { nameProposal } from './nameProposal.js';
import { proposeBoxes } from './proposeBoxes.js';
import { PHOTO_TILES } from './tiles.js';

const MIN_SCORE = 0.1;
const STRONG_SCORE = 0.2;
const MAX_CROPS = 32;
const IMAGE_EDGE_MARGIN = 0.015;
const MIN_CONTAINMENT = 0.7;

function isWorthNaming({ box, score }, detections) {
  const items = detections.filter((detection) => !detection.isBackground);
  const enclosedItems = items.filter(
    (item) => item.confidence > CONFIDENCE.countable && computeContainment(item.box, box) > MIN_CONTAINMENT,
  );
  if (score >= STRONG_SCORE) return enclosedItems.length < 2;

  const isPartOfItem = items.some(
    (item) => item.confidence > CONFIDENCE.certain && computeContainment(box, item.box) > MIN_CONTAINMENT,
  );
  const isAtImageEdge = Math.min(...getEdgeDistances(box)) < IMAGE_EDGE_MARGIN;
  return enclosedItems.length === 0 && !isPartOfItem && !isAtImageEdge;
}

export async function scanPhoto(scan) {
  const allProposals = await proposeBoxes(scan.image, PHOTO_TILES, scan.models.localizeObjects);
  const proposals = allProposals.filter(({ score }) => score >= MIN_SCORE);
  if (!proposals.some(({ score }) => score >= STRONG_SCORE))
    proposals.unshift({ box: FULL_IMAGE_BOX, score: STRONG_SCORE });

  const detections = [];
  for (const proposal of proposals) {
    if (detections.length === MAX_CROPS) break;
    if (isWorthNaming(proposal, detections)) detections.push(await nameProposal(proposal, scan));
  }
  return buildRows(detections);
}
