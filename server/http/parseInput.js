// Validates request input against a zod schema.
import { HttpError } from './HttpError.js';

/** Returns the parsed `input`, or throws `invalid_request` naming the first invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  if (input === undefined) {
    throw new HttpError('invalid_request', 'body: expected JSON with Content-Type: application/json');
  }

  const [issue] = result.error.issues;
  throw new HttpError('invalid_request', `${issue.path.join('.') || 'body'}: ${issue.message}`);
}
