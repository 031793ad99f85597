// Connects write routes to `commitChange`.
import { z } from 'zod';

import { idSchema } from '../../domain/schemas.js';
import { commitChange } from '../inventory/commitChange.js';
import { parseInput } from './parseInput.js';

const pathIdsSchema = z.record(z.string(), idSchema);

const changeHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(200).optional(),
  'changed-at': z
    .string()
    .regex(/^\d{1,16}$/, 'expected epoch milliseconds')
    .transform(Number)
    .optional(),
});

/** Returns the path parameters, all of which are UUIDs, in lower case. */
export function parsePathIds(request) {
  return parseInput(pathIdsSchema, { ...request.params });
}

/** Commits `write(change)` under the request's user, idempotency key and timestamp. */
export function commitRequest({ db, clock, mediaStore }, request, write) {
  const headers = parseInput(changeHeadersSchema, request.headers);
  const metadata = {
    user: request.user,
    now: clock.now(),
    idempotencyKey: headers['idempotency-key'],
    changedAt: headers['changed-at'],
  };
  const result = commitChange(db, metadata, write);
  mediaStore.unlinkDeletedFiles();
  return result;
}

/** Returns a route handler that commits `write(change, pathIds, body)` and acknowledges it. */
export function createChangeHandler(context, write) {
  return (request, response) => {
    commitRequest(context, request, (change) => write(change, parsePathIds(request), request.body));
    response.json({ applied: true });
  };
}
