// Where a scanned code lies relative to the center of a camera view or a photo.
import { extractBoxId } from '../../domain/qrPayload.js';

const MAX_FRAME_SIDE = 250;
const FRAME_SIDE_FRACTION = 0.64;

export function getFrameSide({ width, height }) {
  return Math.min(MAX_FRAME_SIDE, Math.round(Math.min(width, height) * FRAME_SIDE_FRACTION));
}

function getZone({ x, y }, size, viewSize) {
  if (Math.abs(x) <= size.width / 2 && Math.abs(y) <= size.height / 2) return 'center';
  return Math.max(Math.abs(x), Math.abs(y)) <= getFrameSide(viewSize) / 2 ? 'frame' : 'outside';
}

/**
 * Converts an expo-camera result to `{ key, boxId, zone, offset, distance, side }`. `boxId` is null for a foreign
 * code. `zone` is 'center' (the code covers the center point), 'frame' or 'outside'. A result with empty bounds
 * is placed on the edge of the frame, with a `side` of 0.
 */
export function locateCode({ data, bounds }, viewSize) {
  const boxId = extractBoxId(data ?? '');
  const identity = { key: boxId ?? `foreign:${data}`, boxId };
  if (!bounds?.size.width) {
    return {
      ...identity,
      zone: 'frame',
      offset: { x: 0, y: 0 },
      distance: getFrameSide(viewSize) / 2,
      side: 0,
    };
  }

  const { origin, size } = bounds;
  const offset = {
    x: origin.x + (size.width - viewSize.width) / 2,
    y: origin.y + (size.height - viewSize.height) / 2,
  };
  return {
    ...identity,
    zone: getZone(offset, size, viewSize),
    offset,
    distance: Math.hypot(offset.x, offset.y),
    side: Math.max(size.width, size.height),
  };
}

/** Returns the box label nearest the center, or the nearest foreign code if `codes` has no label. */
export function findBestCode(codes) {
  const sortedCodes = [...codes].sort((first, second) => first.distance - second.distance);
  return sortedCodes.find((code) => code.boxId) ?? sortedCodes[0];
}

/** Maps `bounds` in an image to a view that the image fills, centered and cropped. */
export function convertToViewBounds({ origin, size }, imageSize, viewSize) {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return {
    origin: {
      x: (origin.x - imageSize.width / 2) * scale + viewSize.width / 2,
      y: (origin.y - imageSize.height / 2) * scale + viewSize.height / 2,
    },
    size: { width: size.width * scale, height: size.height * scale },
  };
}
