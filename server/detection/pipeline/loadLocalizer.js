// The class-agnostic localizer: finds bounding boxes of objects in one tile of an image.
import { cropImage } from './images.js';
import { createSession, Tensor } from './onnxRuntime.js';

const INPUT_SIDE_PIXELS = 192;

/** Returns `localizeObjects(image, tile)`, which gives `[{ box, score }]` in tile fractions, best first. */
export async function loadLocalizer(modelPath) {
  const session = await createSession(modelPath);

  return async function localizeObjects(image, tile) {
    const pixels = await cropImage(image, tile, { sidePixels: INPUT_SIDE_PIXELS, fit: 'fill' });
    const outputs = await session.run({
      normalized_input_image_tensor: new Tensor('uint8', pixels, [
        1,
        INPUT_SIDE_PIXELS,
        INPUT_SIDE_PIXELS,
        3,
      ]),
    });
    const corners = outputs.TFLite_Detection_PostProcess.data;
    return Array.from(outputs['TFLite_Detection_PostProcess:2'].data, (score, index) => {
      const [top, left, bottom, right] = corners.subarray(4 * index, 4 * index + 4);
      return { box: { x: left, y: top, width: right - left, height: bottom - top }, score };
    });
  };
}
