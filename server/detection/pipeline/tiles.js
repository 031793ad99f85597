// The tiles that the localizer sees. Its input is only 192 pixels wide, so small objects need small tiles.
import { createBoxAround, FULL_IMAGE_BOX } from '../../../domain/boundingBoxes.js';

const POINT_TILE_SIZES = [1, 0.6, 0.35, 0.2];

const createTile = (box) => ({ box, isTransposed: false });
const createTilePair = (box) => [createTile(box), { box, isTransposed: true }];

function createGrid(boxesPerSide, size) {
  const offsets = Array.from(
    { length: boxesPerSide },
    (_, index) => (index * (1 - size)) / (boxesPerSide - 1),
  );
  return offsets.flatMap((y) => offsets.map((x) => ({ x, y, width: size, height: size })));
}

export const PHOTO_TILES = [
  ...[FULL_IMAGE_BOX, ...createGrid(2, 0.65)].flatMap(createTilePair),
  ...createGrid(3, 0.44).map(createTile),
];

export const createPointTiles = (point) =>
  POINT_TILE_SIZES.flatMap((size) => createTilePair(createBoxAround(point, size)));
