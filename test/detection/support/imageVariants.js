// The ways in which cameras and editors save one picture. Each encodes an upright image buffer.
import sharp from 'sharp';

// For each EXIF orientation from 1 to 8: how upright pixels are stored (mirrored first, then rotated).
const STORED_TRANSFORMS = [
  { isMirrored: false, degrees: 0 },
  { isMirrored: true, degrees: 0 },
  { isMirrored: false, degrees: 180 },
  { isMirrored: true, degrees: 180 },
  { isMirrored: true, degrees: 270 },
  { isMirrored: false, degrees: 270 },
  { isMirrored: true, degrees: 90 },
  { isMirrored: false, degrees: 90 },
];

export const IMAGE_VARIANTS = [
  ...STORED_TRANSFORMS.map(({ isMirrored, degrees }, index) => [
    `JPEG with EXIF orientation ${index + 1}`,
    (image) =>
      image
        .flop(isMirrored)
        .rotate(degrees)
        .withMetadata({ orientation: index + 1 })
        .jpeg(),
  ]),
  ['WebP with EXIF orientation 6', (image) => image.rotate(270).withMetadata({ orientation: 6 }).webp()],
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
  ['grayscale JPEG', (image) => image.toColourspace('b-w').jpeg()],
  ['PNG with alpha', (image) => image.ensureAlpha().png()],
  ['grayscale PNG with alpha', (image) => image.ensureAlpha().toColourspace('b-w').png()],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  ['16-bit grayscale PNG', (image) => image.toColourspace('grey16').png()],
  ['palette PNG', (image) => image.png({ palette: true })],
].map(([description, applyFormat]) => ({
  description,
  encodeImage: (uprightBuffer) => applyFormat(sharp(uprightBuffer)).toBuffer(),
}));
