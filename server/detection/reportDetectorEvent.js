// Prints detector events for a terminal.
const PROGRESS_STEP_PERCENT = 10;

const REMEDY =
  'Everything else works, and the server keeps retrying. Without internet access, set MODEL_DIR to a ' +
  'directory that holds the model files, or MODEL_URL to a mirror (see docs/photo-scanning.md).';

function formatProgress({ fileName, receivedBytes, totalBytes }) {
  const stepCount = Math.floor((100 * receivedBytes) / totalBytes / PROGRESS_STEP_PERCENT);
  return `Downloading ${fileName} (${Math.round(totalBytes / 1e6)} MB): ${stepCount * PROGRESS_STEP_PERCENT}%`;
}

/** Returns an event handler that prints each progress step once, and one failure until the next success. */
export function createEventReporter(printLine) {
  const printedProgressLines = new Set();
  let isFailureReported = false;

  return function reportEvent(event) {
    if (event.type === 'progress') {
      const line = formatProgress(event);
      if (!printedProgressLines.has(line)) printLine(line);
      printedProgressLines.add(line);
    } else if (event.type === 'unavailable') {
      if (!isFailureReported) {
        printLine(`The photo scanning model is unavailable: ${event.error.message}\n${REMEDY}`);
      }
      isFailureReported = true;
    } else {
      printLine('Photo scanning is ready (SigLIP 2).');
      printedProgressLines.clear();
      isFailureReported = false;
    }
  };
}

export const reportDetectorEvent = createEventReporter((line) => console.log(line));
