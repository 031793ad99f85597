// Proposes the bounding boxes to name, by running the localizer on overlapping tiles.
import { computeIou, FULL_IMAGE_BOX, getArea, intersectBoxes } from './boxes.js';

const MIN_SCORE = 0.12;
const MIN_AREA = 0.001;
const TILE_EDGE_MARGIN = 0.03;
const DUPLICATE_IOU = 0.45;

function createTileGrid(tilesPerSide, size) {
  const offsets = Array.from(
    { length: tilesPerSide },
    (_, index) => (index * (1 - size)) / (tilesPerSide - 1),
  );
  return offsets.flatMap((y) => offsets.map((x) => ({ x, y, width: size, height: size })));
}

const TILES = [FULL_IMAGE_BOX, ...createTileGrid(2, 0.65), ...createTileGrid(3, 0.44)];

function isCutByTile(box, tile) {
  return (
    (box.x < TILE_EDGE_MARGIN && tile.x > 0.001) ||
    (box.y < TILE_EDGE_MARGIN && tile.y > 0.001) ||
    (box.x + box.width > 1 - TILE_EDGE_MARGIN && tile.x + tile.width < 0.999) ||
    (box.y + box.height > 1 - TILE_EDGE_MARGIN && tile.y + tile.height < 0.999)
  );
}

function toImageBox(box, tile) {
  return intersectBoxes(tile, {
    x: tile.x + box.x * tile.width,
    y: tile.y + box.y * tile.height,
    width: box.width * tile.width,
    height: box.height * tile.height,
  });
}

export async function proposeBoxes(localizeTile) {
  const detections = [];
  for (const tile of TILES) {
    for (const { box, score } of await localizeTile(tile)) {
      if (score >= MIN_SCORE && !isCutByTile(box, tile))
        detections.push({ box: toImageBox(box, tile), score });
    }
  }
  const proposals = [];
  for (const detection of detections.sort((first, second) => second.score - first.score)) {
    const isDuplicate = proposals.some(({ box }) => computeIou(box, detection.box) > DUPLICATE_IOU);
    if (!isDuplicate && getArea(detection.box) >= MIN_AREA) proposals.push(detection);
  }
  return proposals;
}
