// Fills an empty database with the test accounts and the sample boxes, in one transaction.
import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { hashPassword } from '../../server/accounts/passwords.js';
import { createUser, getUser, markEmailVerified, setProStatus } from '../../server/accounts/users.js';
import { createBox, setFavorite, trashBox } from '../../server/inventory/boxes.js';
import { commitChange } from '../../server/inventory/commitChange.js';
import { createItem } from '../../server/inventory/items.js';
import { createPhoto } from '../../server/inventory/mediaRecords.js';
import { createShare } from '../../server/inventory/shares.js';
import { createTerm } from '../../server/inventory/terms.js';
import { encodePhoto } from '../../server/media/encodePhoto.js';
import { drawBoxPicture } from './drawBoxPicture.js';
import { SAMPLE_BOXES, SAMPLE_TAG_COLORS } from './sampleBoxes.js';
import { TEST_ACCOUNTS } from './testAccounts.js';

// Returns the owner, who is the first account.
function insertAccounts(db, passwordHashes, now) {
  const userIds = TEST_ACCOUNTS.map(({ email }, index) =>
    createUser(db, { email, passwordHash: passwordHashes[index] }, now),
  );
  for (const userId of userIds) markEmailVerified(db, userId, now);
  setProStatus(db, { userId: userIds[0], isPro: true, now });
  return getUser(db, userIds[0]);
}

function insertBox(db, change, sample, photo) {
  // Terms with the same name are merged by the server.
  function insertTerm(kind, name) {
    const id = randomUUID();
    createTerm(db, change, kind, { id, name, color: SAMPLE_TAG_COLORS[name] });
    return id;
  }

  const boxId = randomUUID();
  createBox(db, change, {
    id: boxId,
    name: sample.name,
    notes: sample.notes ?? null,
    categoryId: insertTerm('category', sample.category),
    locationId: insertTerm('location', sample.location),
    tagIds: sample.tags.map((name) => insertTerm('tag', name)),
  });
  for (const [name, quantity] of Object.entries(sample.items)) {
    createItem(db, change, boxId, { id: randomUUID(), name, quantity, source: 'manual' });
  }
  createPhoto(db, change, { ...photo, boxId });
  for (const [email, role] of Object.entries(sample.rolesByEmail ?? {})) {
    createShare(db, change, boxId, { email, role });
  }
  if (sample.isFavorite) setFavorite(db, change, boxId, true);
  if (sample.isTrashed) trashBox(db, change, boxId);
}

export async function seedSampleHousehold({ db, mediaStore, clock }) {
  if (db.getValue('SELECT 1 FROM users')) return;

  const passwordHashes = await Promise.all(TEST_ACCOUNTS.map(({ password }) => hashPassword(password)));
  const encodedPhotos = await Promise.all(
    SAMPLE_BOXES.map(async ({ shapes }, index) =>
      encodePhoto(randomUUID(), await drawBoxPicture(shapes, index)),
    ),
  );
  const buffersByPath = Object.assign({}, ...encodedPhotos.map((encoded) => encoded.buffersByPath));

  await mediaStore.stageFiles(buffersByPath, (publishFiles) => {
    db.runWriteTransaction(() => {
      const now = clock.now();
      const user = insertAccounts(db, passwordHashes, now);
      SAMPLE_BOXES.forEach((sample, index) => {
        const changedAt = now - (index + 1) * millisecondsInDay;
        commitChange(db, { user, now, changedAt }, (change) =>
          insertBox(db, change, sample, encodedPhotos[index].photo),
        );
      });
      publishFiles();
    });
  });
}
