// Draws a sample box photo: an open carton seen from above, with four objects in it.
import sharp from 'sharp';

const OBJECT_COLORS = ['#D9534A', '#2F7F9E', '#E9A93A', '#4E9466', '#7C62AE'];
const FLOOR_COLORS = ['#CFE0EA', '#D5E5D2', '#F0DDD2', '#DFD9EC'];
const DARK = '#39424E';
const STEEL = '#98A3AF';
const LIGHT = '#FFFDF7';

const drawPath = (d, color) => `<path d="${d}" fill="${color}" stroke="${color}" stroke-width="3"/>`;
const drawLine = (d, color, width) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
const drawCircle = (x, y, radius, color) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;

// Each shape maps its main color to SVG elements in a 100 x 100 area.
const SHAPES = {
  ball: (color) => [
    drawCircle(50, 50, 40, color),
    drawPath('M50 12Q14 50 50 88Q86 50 50 12', LIGHT),
    drawPath('M50 12Q40 50 50 88Q60 50 50 12', DARK),
  ],
  bauble: (color) => [
    drawLine('M44 14a6 6 0 1 1 12 0', STEEL, 3),
    drawPath('M42 15h16v10H42z', STEEL),
    drawCircle(50, 58, 35, color),
    drawLine('M22 61l9-7 10 8 9-8 9 8 10-8 9 7', LIGHT, 4),
  ],
  bear: () => [
    drawCircle(22, 26, 15, '#A5703F'),
    drawCircle(78, 26, 15, '#A5703F'),
    drawCircle(50, 54, 36, '#BC8550'),
    drawCircle(50, 66, 15, LIGHT),
    drawLine('M36 46h.1M64 46h.1M48 61h4', DARK, 8),
  ],
  book: (color) => [
    drawPath('M20 8h60v84H20z', color),
    drawLine('M28 85h50M42 28h24M46 39h16', LIGHT, 5),
    drawLine('M28 9v68', DARK, 2),
  ],
  brush: (color) => [
    drawLine('M50 12v36', color, 13),
    drawPath('M30 64h40v26H30z', DARK),
    drawPath('M30 48h40v16H30z', STEEL),
  ],
  bucket: (color) => [
    drawLine('M22 38a28 28 0 0 1 56 0', STEEL, 4),
    drawPath('M19 38h62l-9 52H28z', color),
    drawLine('M30 54h40', LIGHT, 5),
  ],
  cable: (color) => [
    drawLine('M14 84h36a32 32 0 1 0-32-32 24 24 0 0 0 52 4 17 17 0 0 0-34-6', color, 6),
    drawPath('M6 78h16v12H6zM30 46h12v16H30z', DARK),
  ],
  camera: (color) => [
    drawPath('M8 30h24l6-10h24l6 10h24v50H8z', DARK),
    drawCircle(50, 54, 20, LIGHT),
    drawCircle(50, 54, 14, color),
    drawCircle(81, 40, 4, LIGHT),
  ],
  candle: (color) => [
    drawPath('M34 40h32v50H34z', color),
    drawPath('M50 8q16 22 0 24-16-2 0-24', '#F5B53D'),
    drawLine('M38 62l24-10M38 80l24-10', LIGHT, 4),
  ],
  die: (color) => [
    drawPath('M30 18h40q12 0 12 12v40q0 12-12 12H30q-12 0-12-12V30q0-12 12-12', color),
    drawLine('M34 34h.1M66 34h.1M50 50h.1M34 66h.1M66 66h.1', LIGHT, 12),
  ],
  flashlight: (color) => [
    drawPath('M30 18h40L60 40v52H40V40z', color),
    drawPath('M30 8h40v10H30z', DARK),
    drawLine('M50 52v10', LIGHT, 7),
  ],
  hammer: (color) => [
    drawLine('M52 30v56', color, 13),
    drawPath('M14 34q8-22 34-22h34v20H44q-16-6-30 2', DARK),
  ],
  hat: (color) => [
    drawCircle(50, 18, 11, LIGHT),
    drawPath('M18 68q0-42 32-42t32 42z', color),
    drawPath('M15 68h70v17H15z', LIGHT),
    drawLine('M26 72v9m12-9v9m12-9v9m12-9v9m12-9v9', color, 3),
  ],
  headphones: (color) => [
    drawLine('M18 60V48a32 32 0 0 1 64 0v12', DARK, 7),
    drawLine('M22 62v14M78 62v14', color, 21),
  ],
  mug: (color) => [
    drawLine('M68 36a17 17 0 0 1 0 34', color, 8),
    drawPath('M16 22h52v48q0 14-14 14H30q-14 0-14-14z', color),
    drawLine('M24 34h36', LIGHT, 5),
  ],
  plate: (color) => [
    drawCircle(50, 50, 44, LIGHT),
    drawCircle(50, 50, 38, color),
    drawCircle(50, 50, 33, LIGHT),
    drawCircle(50, 50, 22, '#EFE9DC'),
  ],
  screwdriver: (color) => [
    drawLine('M50 50l32-34', STEEL, 6),
    drawLine('M22 80l24-26', color, 19),
    drawLine('M24 78l16-18', LIGHT, 3),
  ],
  socks: (color) => [
    drawLine('M40 22v36L20 76M76 26v36L56 80', color, 21),
    drawPath('M30 10h20v12H30zM66 14h20v12H66z', LIGHT),
  ],
  star: (color) => [drawPath('M50 8l12 29 31 3-24 20 8 31-27-17-27 17 8-31L7 40l31-3z', color)],
  sweater: (color) => [
    drawPath('M36 14q14 12 28 0l20 8 12 48-13 3-9-30v45H26V43l-9 30-13-3 12-48z', color),
    drawLine('M30 44l7-6 6 6 7-6 7 6 6-6 7 6M30 80h40', LIGHT, 3),
  ],
  tape: (color) => [drawLine('M46 78a27 27 0 1 1 1 0', color, 18), drawPath('M46 71h44l-4 7 4 7H46z', color)],
  tent: (color) => [
    drawPath('M50 16l44 66H6z', color),
    drawPath('M50 44l16 38H34z', DARK),
    drawLine('M44 8l6 9 6-9', DARK, 3),
  ],
};

const CARTON_ELEMENTS = [
  drawPath('M66 34l8-26h252l8 26zM66 266l8 26h252l8-26z', '#DDB27C'),
  drawPath('M64 36l-42 8v212l42 8zM336 36l42 8v212l-42 8z', '#D2A369'),
  drawPath('M64 34h272v232H64z', '#B58349'),
  drawPath('M74 44h252v212H74z', '#EBD3AC'),
];

const OBJECT_TRANSFORMS = [
  'translate(92 50) rotate(-8 50 50)',
  'translate(208 50) rotate(9 50 50)',
  'translate(94 151) rotate(6 50 50)',
  'translate(206 151) rotate(-7 50 50)',
];

/** Resolves to a JPEG. `variantIndex` selects the colors. */
export function drawBoxPicture(shapeNames, variantIndex) {
  const objects = shapeNames.map((name, index) => {
    const color = OBJECT_COLORS[(variantIndex + index) % OBJECT_COLORS.length];
    return `<g transform="${OBJECT_TRANSFORMS[index]}">${SHAPES[name](color).join('')}</g>`;
  });
  const floor = drawPath('M0 0h400v300H0z', FLOOR_COLORS[variantIndex % FLOOR_COLORS.length]);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300"
      stroke-linecap="round" stroke-linejoin="round">
      ${[floor, ...CARTON_ELEMENTS, ...objects].join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
