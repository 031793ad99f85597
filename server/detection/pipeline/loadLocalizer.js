// The class-agnostic localizer: finds bounding boxes of objects in one tile of an image.
import { cropImage } from './images.js';
import { createSession, Tensor } from './onnxRuntime.js';

const SIDE_PIXELS = 192;

function transposePixels(pixels) {
  const transposed = new Uint8Array(pixels.length);
  for (let row = 0; row < SIDE_PIXELS; row += 1) {
    for (let column = 0; column < SIDE_PIXELS; column += 1) {
      for (let channel = 0; channel < 3; channel += 1) {
        transposed[3 * (row * SIDE_PIXELS + column) + channel] =
          pixels[3 * (column * SIDE_PIXELS + row) + channel];
      }
    }
  }
  return transposed;
}

const transposeBox = ({ x, y, width, height }) => ({ x: y, y: x, width: height, height: width });

/**
 * Returns `localizeObjects(image, tile)`, which gives `[{ box, score }]` in fractions of `tile.box`.
 * With `tile.isTransposed` the model sees the tile with its axes swapped, which gives a second opinion.
 */
export async function loadLocalizer(modelPath) {
  const session = await createSession(modelPath);

  return async function localizeObjects(image, tile) {
    const uprightPixels = await cropImage(image, tile.box, { sidePixels: SIDE_PIXELS, fit: 'fill' });
    const pixels = tile.isTransposed ? transposePixels(uprightPixels) : uprightPixels;
    const outputs = await session.run({
      normalized_input_image_tensor: new Tensor('uint8', pixels, [1, SIDE_PIXELS, SIDE_PIXELS, 3]),
    });
    const corners = outputs.TFLite_Detection_PostProcess.data;
    return Array.from(outputs['TFLite_Detection_PostProcess:2'].data, (score, index) => {
      const [top, left, bottom, right] = corners.subarray(4 * index, 4 * index + 4);
      const box = { x: left, y: top, width: right - left, height: bottom - top };
      return { box: tile.isTransposed ? transposeBox(box) : box, score };
    });
  };
}
