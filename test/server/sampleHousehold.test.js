// The development server's sample household.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { seedSampleHousehold } from '../../dev/server/seedSampleHousehold.js';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts.js';
import { createMediaStore } from '../../server/media/createMediaStore.js';
import { setUpBackend } from './support/fixtures.js';

test('each test account has its sample boxes once after two starts', async (t) => {
  const backend = await setUpBackend(t);
  const dependencies = { db: backend.db, mediaStore: createMediaStore(backend), clock: Date };
  await seedSampleHousehold(dependencies);
  await seedSampleHousehold(dependencies);

  const boxCounts = [];
  for (const credentials of TEST_ACCOUNTS) {
    const session = await backend.createClient().requestOrThrow('POST', '/auth/signin', credentials);
    boxCounts.push((await backend.createClient(session).getBoxes()).length);
  }
  assert.deepEqual(boxCounts, [13, 2, 2]);
});
