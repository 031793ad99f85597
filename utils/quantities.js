// Parsing and arithmetic for item quantities in forms, where invalid input stays text until it is corrected.
import { MAX_QUANTITY, MIN_QUANTITY } from '../domain/limits.js';
import { normalizeDigits } from '../domain/text.js';

/** Returns the integer in `text`, or `text` itself if it is not one, so that validation reports it. */
export function parseQuantity(text) {
  const digits = normalizeDigits(text);
  return /^\d+$/.test(digits) ? Number(digits) : text;
}

/** Returns the valid quantity nearest to `value`, or MIN_QUANTITY if `value` is not numeric. */
export function clampQuantity(value) {
  return Math.min(Math.max(Math.round(value) || MIN_QUANTITY, MIN_QUANTITY), MAX_QUANTITY);
}

/** Returns the clamped sum of `quantities`, in which invalid text counts as 0. */
export function sumQuantities(quantities) {
  return clampQuantity(quantities.reduce((sum, quantity) => sum + (Number(quantity) || 0), 0));
}
