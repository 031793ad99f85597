// Checks that local writes share. They fail with the error code that the server would answer.
import { hasPermission } from '../domain/permissions.js';
import { validateFields } from '../domain/validateFields.js';
import { ApiError } from '../services/ApiError.js';

/** Returns the normalized fields of `input` that are not undefined. */
export function parseFields(schema, input) {
  const { values, errors } = validateFields(schema, input);
  if (errors) throw new ApiError('invalid_request', `Invalid fields: ${JSON.stringify(errors)}`);
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

/** An undefined `box` is one that the user cannot access. */
export function assertPermission(box, action) {
  if (!hasPermission(box?.role, action)) {
    throw new ApiError('forbidden', `Role ${box?.role} lacks permission ${action}`);
  }
}
