// Turns named boxes into the rows of a scan result.
import { computeContainment } from './boxes.js';

const LIKELY_CONFIDENCE = 0.3;
const MAX_UNLIKELY_ROWS = 6;
const NESTED_CONTAINMENT = 0.7;
const NESTED_PENALTY = 0.6;

const compareConfidence = (first, second) => second.confidence - first.confidence;
const areNested = (first, second) =>
  Math.max(computeContainment(first, second), computeContainment(second, first)) > NESTED_CONTAINMENT;

export function buildRows(detections) {
  const kept = [];
  for (const detection of detections.filter(({ isBackground }) => !isBackground).sort(compareConfidence)) {
    const nested = kept.filter(({ box }) => areNested(box, detection.box));
    if (nested.some(({ name, alternatives }) => [name, alternatives[0]].includes(detection.name))) continue;
    kept.push({ ...detection, confidence: detection.confidence * (nested.length > 0 ? NESTED_PENALTY : 1) });
  }
  const rowsByName = new Map();
  for (const { name, alternatives, box, confidence } of kept.sort(compareConfidence)) {
    const isLikely = confidence > LIKELY_CONFIDENCE;
    if (!rowsByName.has(name)) rowsByName.set(name, { name, isLikely, alternatives, regions: [box] });
    else if (isLikely) rowsByName.get(name).regions.push(box);
  }
  const rows = [...rowsByName.values()].map((row) => ({ ...row, quantity: row.regions.length }));
  return rows.slice(0, rows.filter((row) => row.isLikely).length + MAX_UNLIKELY_ROWS);
}
