// Entry point of the development fallback's inference process: CenterNet, which knows only COCO's classes.
import { readFile } from 'node:fs/promises';

import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import tf from '@tensorflow/tfjs-core';

import { containsPoint, FULL_IMAGE_BOX, intersectBoxes } from '../../domain/boundingBoxes.js';
import { buildRows } from '../../server/detection/pipeline/buildRows.js';
import { cropImage, decodeImage } from '../../server/detection/pipeline/images.js';
import { serveScans } from '../../server/detection/serveScans.js';

const MODELS_URL = new URL('../models/', import.meta.resolve('@vladmandic/human'));
const INPUT_SIDE_PIXELS = 512;
const MIN_SCORE = 0.15;

// COCO's classes from index 24 on. A blank is a class that nobody keeps in a box, as are those before 24.
const FIRST_CLASS_INDEX = 24;
const CLASS_NAMES = `Backpack,Umbrella,Handbag,Tie,Suitcase,Frisbee,Skis,Snowboard,Ball,Kite,Baseball bat,
  Baseball glove,Skateboard,,Tennis racket,Bottle,Wine glass,Cup,Fork,Knife,Spoon,Bowl,Banana,Apple,,Orange,,
  Carrot,,,,,,,Plant,,,,TV,Laptop,Computer mouse,Remote control,Keyboard,Phone,Microwave,,Toaster,,,Book,Clock,
  Vase,Scissors,Teddy bear,Hair dryer,Toothbrush`.split(/,\s*/);

function toDetection([left, top, right, bottom, score, classIndex]) {
  const [x, y, width, height] = [left, top, right - left, bottom - top].map(
    (value) => value / INPUT_SIDE_PIXELS,
  );
  const name = CLASS_NAMES[classIndex - FIRST_CLASS_INDEX];
  return {
    name,
    generalName: name,
    alternatives: [],
    confidence: score,
    box: intersectBoxes({ x, y, width, height }, FULL_IMAGE_BOX),
  };
}

async function loadCenterNetScanner() {
  await tf.setBackend('wasm');
  const topology = JSON.parse(await readFile(new URL('centernet.json', MODELS_URL)));
  const weights = new Uint8Array(await readFile(new URL('centernet.bin', MODELS_URL)));
  const model = loadGraphModelSync([topology, weights.buffer]);

  return async function scanImage({ imageBuffer, point }) {
    const image = await decodeImage(imageBuffer);
    const pixels = await cropImage(image, FULL_IMAGE_BOX, { sidePixels: INPUT_SIDE_PIXELS, fit: 'fill' });
    const [outputs] = tf.tidy(() => {
      const input = tf.tensor(Float32Array.from(pixels), [1, INPUT_SIDE_PIXELS, INPUT_SIDE_PIXELS, 3]);
      return model.execute(input, 'tower_0/detections').arraySync();
    });
    const detections = outputs
      .map(toDetection)
      .filter(({ name, confidence }) => name && confidence >= MIN_SCORE);
    if (!point) return buildRows(detections);
    return buildRows(detections.filter(({ box }) => containsPoint(box, point))).slice(0, 1);
  };
}

await serveScans(loadCenterNetScanner);
