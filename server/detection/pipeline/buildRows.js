// Turns detections into the rows of a scan result: one row per name, counted, best first.
import { computeOverlap, getArea, isInside } from '../../../domain/boundingBoxes.js';
import { computeDotProduct } from './vectors.js';

export const CONFIDENCE = {
  // A detection is offered at all.
  possible: 0.04,
  // A row starts selected.
  likely: 0.23,
  // A further detection of the same name adds to the quantity.
  countable: 0.35,
  // A detection is taken to be one whole object.
  certain: 0.5,
};
const MAX_UNLIKELY_ROWS = 6;
const MAX_ALTERNATIVES = 3;
const DUPLICATE_OVERLAP = 0.4;
const PAIR_SIMILARITY = 0.85;

const compareConfidences = (first, second) => second.confidence - first.confidence;

/**
 * A box around two or more convincing items is their container or a heap of them. A bin full of toys is
 * itself named "Toy", and would otherwise hide the toys as its duplicates.
 */
function isGroup({ box, confidence }, items) {
  const minMemberConfidence = Math.min(Math.max(confidence, CONFIDENCE.countable), CONFIDENCE.certain);
  const members = items.filter(
    (item) =>
      item.confidence > minMemberConfidence &&
      getArea(item.box) < getArea(box) / 2 &&
      isInside(item.box, box),
  );
  return members.length >= 2;
}

const isDuplicate = (first, second) =>
  first.generalName === second.generalName && computeOverlap(first.box, second.box) > DUPLICATE_OVERLAP;

/** Returns the detections that are not background, groups or duplicates, most confident first. */
export function selectDistinctItems(detections) {
  const items = detections
    .filter(({ isBackground, confidence }) => !isBackground && confidence > CONFIDENCE.possible)
    .sort(compareConfidences);
  const distinctItems = [];
  for (const item of items) {
    if (!isGroup(item, items) && !distinctItems.some((other) => isDuplicate(other, item))) {
      distinctItems.push(item);
    }
  }
  return distinctItems;
}

const isPair = (first, second) =>
  first.isPaired &&
  first.generalName === second.generalName &&
  computeDotProduct(first.embedding, second.embedding) > PAIR_SIMILARITY;

/** Gives each item its `boxes`: its own, or two when it is merged with the other half of a pair. */
function mergePairs(items) {
  const mergedItems = [];
  for (const item of items) {
    const otherHalf = mergedItems.find((other) => other.boxes.length === 1 && isPair(other, item));
    if (otherHalf) otherHalf.boxes.push(item.box);
    else mergedItems.push({ ...item, boxes: [item.box] });
  }
  return mergedItems;
}

function groupByName(items) {
  const rowsByName = new Map();
  for (const { name, alternatives, boxes, confidence } of items) {
    const row = rowsByName.get(name);
    if (!row) {
      const isLikely = confidence > CONFIDENCE.likely;
      rowsByName.set(name, { name, quantity: 1, isLikely, alternatives, regions: boxes });
    } else if (confidence > CONFIDENCE.countable) {
      row.quantity += 1;
      row.regions.push(...boxes);
    }
  }
  return [...rowsByName.values()];
}

/** Returns `[{ name, quantity, isLikely, alternatives, regions }]`. */
export function buildRows(detections) {
  const allRows = groupByName(mergePairs(selectDistinctItems(detections)));
  const rows = allRows.slice(0, allRows.filter((row) => row.isLikely).length + MAX_UNLIKELY_ROWS);
  // A crop's runners-up are often its neighbors, which have rows of their own.
  const isUnlisted = (name) => !rows.some((row) => row.name === name);
  return rows.map((row) => ({
    ...row,
    alternatives: row.alternatives.filter(isUnlisted).slice(0, MAX_ALTERNATIVES),
  }));
}
