// Determines why a box cannot be edited.
import { hasPermission } from '../domain/permissions.js';

/** Returns 'missing', 'trashed' or 'readOnly', or null if `box` is editable. */
export function getEditRestriction(box) {
  if (!box) return 'missing';
  if (box.status === 'trashed') return 'trashed';
  return hasPermission(box.role, 'edit') ? null : 'readOnly';
}
