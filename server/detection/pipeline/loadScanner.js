// Loads the models and the vocabulary, and joins them into one function from an upload to rows.
import { join } from 'node:path';
import { IMAGE_ENCODER_FILE, LOCALIZER_FILE } from '../modelFiles.js';
import { loadVocabulary } from '../vocabulary/vocabularyFiles.js';
import { containsPoint } from './boxes.js';
import { buildRows } from './buildRows.js';
import { classifyEmbedding } from './classifyEmbedding.js';
import { decodeImage } from './images.js';
import { loadImageEncoder } from './loadImageEncoder.js';
import { loadLocalizer } from './loadLocalizer.js';
import { proposeBoxes } from './proposeBoxes.js';

const MAX_CROPS = 16;

export async function loadScanner(modelDirectory) {
  const vocabulary = await loadVocabulary();
  const localizeObjects = await loadLocalizer(join(modelDirectory, LOCALIZER_FILE.fileName));
  const embedCrop = await loadImageEncoder(join(modelDirectory, IMAGE_ENCODER_FILE.fileName));

  return async function scanImage({ imageBuffer, point, signal }) {
    const image = await decodeImage(imageBuffer);
    const proposals = await proposeBoxes((tile) => localizeObjects(image, tile));
    const detections = [];
    for (const { box, score } of proposals
      .filter((proposal) => !point || containsPoint(proposal.box, point))
      .slice(0, MAX_CROPS)) {
      signal?.throwIfAborted();
      const label = classifyEmbedding(await embedCrop(image, box), vocabulary);
      detections.push({ ...label, box, confidence: label.probability * Math.sqrt(score) });
    }
    const rows = buildRows(detections);
    return point ? rows.slice(0, 1) : rows;
  };
}
