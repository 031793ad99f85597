// Validates form input and maps each invalid field to the message that users see.
import { validateFields } from '../domain/validateFields.js';
import { strings } from '../locales/index.js';

/** Returns `{ values, errors }`. `values` is undefined unless `errors` is empty. */
export function validateForm(schema, input) {
  const { values, errors: errorCodes = {} } = validateFields(schema, input);
  const errors = {};
  for (const [field, code] of Object.entries(errorCodes)) {
    errors[field] = strings.errors.byField[field]?.[code] ?? strings.errors.invalidField;
  }
  return { values, errors };
}
