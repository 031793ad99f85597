// Turns detections into the rows of a scan result: one row per name, counted, best first.
import { computeContainment, computeOverlap, getArea } from './boxes.js';
import { computeDotProduct } from './vectors.js';

export const CONFIDENCE = {
  // A row starts selected.
  likely: 0.22,
  // A further detection of the same name adds to the quantity.
  countable: 0.35,
  // A detection is taken to be one whole object.
  certain: 0.5,
};
const MAX_UNLIKELY_ROWS = 6;
const MAX_ALTERNATIVES = 3;
const DUPLICATE_OVERLAP = 0.4;
const MEMBER_CONTAINMENT = 0.8;
const PAIR_SIMILARITY = 0.85;

export const compareConfidences = (first, second) => second.confidence - first.confidence;

/** A bin full of toys is itself named "Toy", and would hide the toys as its duplicates. */
function isGroup({ box, generalName }, detections) {
  const members = detections.filter(
    (member) =>
      member.generalName === generalName &&
      member.confidence > CONFIDENCE.certain &&
      getArea(member.box) < getArea(box) / 2 &&
      computeContainment(member.box, box) > MEMBER_CONTAINMENT,
  );
  return members.length >= 2;
}

const isDuplicate = (first, second) =>
  first.generalName === second.generalName && computeOverlap(first.box, second.box) > DUPLICATE_OVERLAP;

function selectDistinctItems(detections) {
  const items = [];
  for (const detection of detections.toSorted(compareConfidences)) {
    if (detection.isBackground || isGroup(detection, detections)) continue;
    if (!items.some((item) => isDuplicate(item, detection))) items.push(detection);
  }
  return items;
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
  // A crop's runners-up are often its neighbours, which have rows of their own.
  const isUnlisted = (name) => !rows.some((row) => row.name === name);
  return rows.map((row) => ({
    ...row,
    alternatives: row.alternatives.filter(isUnlisted).slice(0, MAX_ALTERNATIVES),
  }));
}
