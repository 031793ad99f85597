// Maps error codes to the messages that users see.
import { strings } from '../locales/index.js';

export function getErrorMessage(error) {
  return strings.errors.byCode[error?.code] ?? strings.errors.unexpected;
}
