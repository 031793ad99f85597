// Encodes a label's payload as SVG path data.
import QRCode from 'qrcode';

// Most of the encoder's time goes to scoring all eight masks. Box ids are random, so this fixed mask
// decodes as reliably as the best-scoring one.
const MASK_PATTERN = 2;

/** Returns `{ pathData, moduleCount }`. The path has one rectangle for each run of dark modules, 1 unit high. */
export function buildQrPath(payload, errorCorrectionLevel) {
  const { modules } = QRCode.create([{ data: payload, mode: 'byte' }], {
    errorCorrectionLevel,
    maskPattern: MASK_PATTERN,
  });
  const { size: moduleCount, data } = modules;

  let pathData = '';
  for (let row = 0; row < moduleCount; row += 1) {
    let runLength = 0;
    for (let column = 0; column <= moduleCount; column += 1) {
      if (column < moduleCount && data[row * moduleCount + column]) {
        runLength += 1;
      } else if (runLength > 0) {
        pathData += `M${column} ${row}v1h-${runLength}v-1z`;
        runLength = 0;
      }
    }
  }
  return { pathData, moduleCount };
}
