// Reduces the camera's stream of one-code events to a single selection of the code that the user aims at.
import { findBestCode, locateCode } from './codeGeometry.js';

/** How long events are batched before a decision. No code can be nearer than one that covers the center. */
export const BATCH_DURATIONS_MS = { center: 0, frame: 150, outside: 400 };

/** A selected code can be selected again once the running camera has reported nothing for this long. */
export const IDLE_TIMEOUT_MS = 2500;

// Distances from the center, in code sides. Within the first, no other label fits nearer the center. Within the
// second, about 15 cm, the center is taken to be on the label's own box.
const UNAMBIGUOUS_DISTANCE = 0.75;
const SAME_BOX_DISTANCE = 4;

function isLabelWithin(code, sideCount) {
  return code.boxId !== null && code.distance <= sideCount * code.side;
}

export function createCodeSelector() {
  const selectedKeys = new Set();
  const codesByKey = new Map();
  let options = null;
  let batch = null;
  let previousBestKey = null;
  let idleTimer = null;

  const getBestCode = () => findBestCode(codesByKey.values());

  function storeResult(result) {
    const code = locateCode(result, options.viewSize);
    codesByKey.set(code.key, code);
    return code;
  }

  function clearBatch() {
    clearTimeout(batch?.timer);
    batch = null;
    codesByKey.clear();
  }

  function clearSelection() {
    selectedKeys.clear();
    previousBestKey = null;
    options?.onCandidateChange(null);
  }

  function markLabelSelected(boxId) {
    selectedKeys.clear();
    selectedKeys.add(boxId);
  }

  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(clearSelection, IDLE_TIMEOUT_MS);
  }

  // A label outside the frame must be the only label, be near the center and last for two batches.
  function isAimedAt(code) {
    if (!code.boxId || code.zone !== 'outside') return true;
    const labelCount = [...codesByKey.values()].filter(({ boxId }) => boxId).length;
    return labelCount === 1 && isLabelWithin(code, SAME_BOX_DISTANCE) && code.key === previousBestKey;
  }

  function selectBestCode() {
    const code = getBestCode();
    const isSelectable = isAimedAt(code) && !selectedKeys.has(code.key);
    previousBestKey = code.key;
    clearBatch();

    options.onCandidateChange(isSelectable ? null : code);
    if (!isSelectable) return;
    // A foreign code keeps the selection, so a label that is missing from one batch does not open twice.
    if (code.boxId) markLabelSelected(code.boxId);
    else selectedKeys.add(code.key);
    options.onSelect(code);
  }

  async function finishBatch() {
    if (options.captureResults && !isLabelWithin(getBestCode(), UNAMBIGUOUS_DISTANCE)) {
      const capturingBatch = batch;
      const results = await options.captureResults();
      if (batch !== capturingBatch) return;
      results.forEach(storeResult);
    }
    selectBestCode();
  }

  return {
    /**
     * `nextOptions` is `{ viewSize, onSelect(code), onCandidateChange(code | null), captureResults? }`. The
     * candidate is the best code in view when it is not selected. `captureResults` resolves to every code in
     * view, for a camera whose events omit some.
     */
    start(nextOptions) {
      options = nextOptions;
      restartIdleTimer();
    },

    /** Ignores results until the next `start`. The selection is kept, however long that takes. */
    stop() {
      clearBatch();
      clearTimeout(idleTimer);
      previousBestKey = null;
      options?.onCandidateChange(null);
      options = null;
    },

    addResult(result) {
      if (!options) return;
      restartIdleTimer();
      const code = storeResult(result);
      const durationMs = BATCH_DURATIONS_MS[code.boxId ? code.zone : 'outside'];
      if (batch && batch.durationMs <= durationMs) return;
      clearTimeout(batch?.timer);
      batch = { durationMs, timer: setTimeout(finishBatch, durationMs) };
    },

    clearSelection,
    markLabelSelected,
  };
}
