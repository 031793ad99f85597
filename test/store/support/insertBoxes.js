// Fills a test backend with a large inventory, through the server's write functions instead of HTTP.
import { randomUUID } from 'node:crypto';

import { createBox } from '../../../server/inventory/boxes.js';
import { commitChange } from '../../../server/inventory/commitChange.js';
import { createItem } from '../../../server/inventory/items.js';

/** Returns the ids of the new boxes. */
export function insertBoxes(db, user, { boxCount, itemsPerBox }) {
  const boxIds = Array.from({ length: boxCount }, () => randomUUID());
  commitChange(db, { user, now: Date.now() }, (change) => {
    for (const [boxIndex, boxId] of boxIds.entries()) {
      createBox(db, change, { id: boxId, name: `Storage box ${boxIndex}` });
      for (let itemIndex = 0; itemIndex < itemsPerBox; itemIndex += 1) {
        const item = { id: randomUUID(), name: `Household item ${itemIndex}`, quantity: 1, source: 'manual' };
        createItem(db, change, boxId, item);
      }
    }
  });
  return boxIds;
}
