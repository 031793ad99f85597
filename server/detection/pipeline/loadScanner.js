// Loads the models and the vocabulary, and joins them into one function from an upload to rows.
import { join } from 'node:path';

import { IMAGE_ENCODER_FILE, LOCALIZER_FILE } from '../modelFiles.js';
import { loadVocabulary } from '../vocabulary/vocabularyFiles.js';
import { decodeImage } from './images.js';
import { loadImageEncoder } from './loadImageEncoder.js';
import { loadLocalizer } from './loadLocalizer.js';
import { scanPhoto } from './scanPhoto.js';
import { scanPoint } from './scanPoint.js';

export async function loadModels(modelDirectory) {
  return {
    vocabulary: await loadVocabulary(),
    localizeObjects: await loadLocalizer(join(modelDirectory, LOCALIZER_FILE.fileName)),
    embedCrop: await loadImageEncoder(join(modelDirectory, IMAGE_ENCODER_FILE.fileName)),
  };
}

export async function loadScanner(modelDirectory) {
  const models = await loadModels(modelDirectory);

  return async function scanImage({ imageBuffer, point, signal }) {
    const scan = { image: await decodeImage(imageBuffer), models, signal };
    return point ? scanPoint(point, scan) : scanPhoto(scan);
  };
}
