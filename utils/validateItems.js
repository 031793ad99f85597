// Validates the item rows of a form.
import { itemFieldsSchema } from '../domain/schemas.js';
import { validateForm } from './validateForm.js';

/** Maps the id of each invalid one of `items` to the message for its first invalid field. */
export function validateItems(items) {
  const errorsById = {};
  for (const item of items) {
    const [message] = Object.values(validateForm(itemFieldsSchema, item).errors);
    if (message) errorsById[item.id] = message;
  }
  return errorsById;
}
