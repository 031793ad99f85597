// The SigLIP 2 image encoder: turns one crop into a unit-length embedding.
import { expandBox } from '../../../domain/boundingBoxes.js';
import { cropImage } from './images.js';
import { createSession, Tensor } from './onnxRuntime.js';

const INPUT_SIDE_PIXELS = 224;
const CROP_MARGIN_FRACTION = 0.06;

/** Interleaved RGB bytes to planar floats from -1 to 1. */
function toInputTensor(pixels) {
  const planeSize = INPUT_SIDE_PIXELS ** 2;
  const values = new Float32Array(3 * planeSize);
  for (let channel = 0; channel < 3; channel += 1) {
    for (let index = 0; index < planeSize; index += 1) {
      values[channel * planeSize + index] = pixels[3 * index + channel] / 127.5 - 1;
    }
  }
  return new Tensor('float32', values, [1, 3, INPUT_SIDE_PIXELS, INPUT_SIDE_PIXELS]);
}

/** Returns `embedCrop(image, box)`. */
export async function loadImageEncoder(modelPath) {
  const session = await createSession(modelPath);

  // One crop per call: quantization is dynamic, so a batch would make each result depend on the others.
  return async function embedCrop(image, box) {
    const cropBox = expandBox(box, CROP_MARGIN_FRACTION);
    const pixels = await cropImage(image, cropBox, { sidePixels: INPUT_SIDE_PIXELS, fit: 'contain' });
    const { embedding } = await session.run({ pixels: toInputTensor(pixels) });
    return embedding.data;
  };
}
