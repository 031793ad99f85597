// GET /sync: everything that changed for the user after the client's cursor.
import { constants } from 'node:zlib';

import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../http/parseInput.js';
import { serializePull } from '../sync/serializePull.js';

const querySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

// Each output chunk is a round trip to a worker thread.
const CHUNK_BYTES = 256 * 1024;
// Most of a compressed pull is random ids, so higher levels cost twice the time to save under 10% of the bytes.
const COMPRESSION_OPTIONS = {
  level: 3,
  chunkSize: CHUNK_BYTES,
  brotli: { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createSyncRoutes({ db, clock }) {
  return Router().get('/sync', compression(COMPRESSION_OPTIONS), (request, response) => {
    const { since } = parseInput(querySchema, request.query);
    response.type('json').send(serializePull(db, { userId: request.user.id, since, now: clock.now() }));
  });
}
