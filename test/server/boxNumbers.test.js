// Box numbers are unique per owner and never reused.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteBoxPermanently, setUpBox } from './support/fixtures.js';

test("each owner's numbers start at 1", async (t) => {
  const { backend, box } = await setUpBox(t);
  const otherBox = await (await backend.createAccount()).createBox();

  assert.deepEqual([box.number, otherBox.number], [1, 1]);
});

test("only a box whose number is taken is renumbered, to above both devices' highest", async (t) => {
  const { owner } = await setUpBox(t);
  const numbers = [];
  for (const number of [1, 2, 3]) numbers.push((await owner.createBox({ number, highestNumber: 3 })).number);

  assert.deepEqual(numbers, [4, 2, 3]);
});

test("a deleted box's number is not reused", async (t) => {
  const { owner, box } = await setUpBox(t);
  await deleteBoxPermanently(owner, box.id);

  assert.equal((await owner.createBox({ number: 1 })).number, 2);
});

test('highestBoxNumber counts deleted boxes', async (t) => {
  const { owner, box } = await setUpBox(t);
  await deleteBoxPermanently(owner, box.id);

  assert.equal((await owner.pullChanges()).user.highestBoxNumber, 1);
});
