// Runs the localizer on overlapping tiles and merges their votes into proposals.
import {
  computeContainment,
  computeIou,
  getArea,
  getEdgeDistances,
  intersectBoxes,
} from '../../../domain/boundingBoxes.js';
import { sumValues } from './vectors.js';

const MIN_VOTE_SCORE = 0.08;
const MIN_BOX_AREA = 0.001;
const TILE_EDGE_MARGIN = 0.03;
const SAME_OBJECT_IOU = 0.4;
const ROUNDING_TOLERANCE = 0.01;

export const compareScores = (first, second) => second.score - first.score;

/** A box at a tile's edge shows only part of an object, unless that edge is also the image's. */
function isTruncated(box, tileBox) {
  const tileEdgeDistances = getEdgeDistances(tileBox);
  return getEdgeDistances(box).some(
    (distance, index) => distance < TILE_EDGE_MARGIN && tileEdgeDistances[index] > ROUNDING_TOLERANCE,
  );
}

function toImageBox(box, tileBox) {
  return intersectBoxes(tileBox, {
    x: tileBox.x + box.x * tileBox.width,
    y: tileBox.y + box.y * tileBox.height,
    width: box.width * tileBox.width,
    height: box.height * tileBox.height,
  });
}

/** Returns the whole objects that `tile` shows, as `[{ box, score, tile }]` in fractions of the image. */
export async function collectVotes(image, tile, localizeObjects) {
  return (await localizeObjects(image, tile))
    .filter(({ box, score }) => score >= MIN_VOTE_SCORE && !isTruncated(box, tile.box))
    .map(({ box, score }) => ({ box: toImageBox(box, tile.box), score, tile }))
    .filter(({ box }) => getArea(box) >= MIN_BOX_AREA);
}

/** Returns one array of votes per object, best vote first, with at most one vote from each tile. */
function clusterVotes(votes) {
  const clusters = [];
  for (const vote of votes.sort(compareScores)) {
    const cluster = clusters.find(([bestVote]) => computeIou(bestVote.box, vote.box) > SAME_OBJECT_IOU);
    if (!cluster) clusters.push([vote]);
    else if (!cluster.some(({ tile }) => tile === vote.tile)) cluster.push(vote);
  }
  return clusters;
}

function averageBoxes(votes) {
  const totalWeight = sumValues(votes.map(({ score }) => score ** 2));
  const [x, y, width, height] = ['x', 'y', 'width', 'height'].map(
    (key) => sumValues(votes.map(({ box, score }) => box[key] * score ** 2)) / totalWeight,
  );
  return { x, y, width, height };
}

/** The score is the geometric mean of the best vote and the mean over every tile that shows the whole box. */
function mergeVotes(votes, tiles) {
  const box = averageBoxes(votes);
  const enclosingTiles = tiles.filter((tile) => computeContainment(box, tile.box) > 1 - ROUNDING_TOLERANCE);
  const meanScore =
    sumValues(votes.map(({ score }) => score)) / Math.max(votes.length, enclosingTiles.length);
  return { box, score: Math.sqrt(votes[0].score * meanScore) };
}

/** Returns `[{ box, score }]`, best first. */
export async function proposeBoxes(image, tiles, localizeObjects) {
  const votesByTile = await Promise.all(tiles.map((tile) => collectVotes(image, tile, localizeObjects)));
  return clusterVotes(votesByTile.flat())
    .map((votes) => mergeVotes(votes, tiles))
    .sort(compareScores);
}
