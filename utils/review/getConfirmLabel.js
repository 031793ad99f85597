// Returns the label of the review's main button for `changes`.
import { strings } from '../../locales/index.js';

export function getConfirmLabel({ addedItems, updatedItems, addedPhotos }) {
  const { formatAddAndUpdate, formatAdd, formatUpdate, formatPhotosOnly } = strings.suggestions.confirm;
  if (addedItems.length > 0 && updatedItems.length > 0) {
    return formatAddAndUpdate(addedItems.length, updatedItems.length);
  }
  if (addedItems.length > 0) return formatAdd(addedItems.length);
  if (updatedItems.length > 0) return formatUpdate(updatedItems.length);
  return addedPhotos.length > 0 ? formatPhotosOnly(addedPhotos.length) : strings.common.done;
}
