// The link between a review's outlines and rows, and naming a point of the photo.
import { screen, within } from '@testing-library/react-native';

import { typeLastItemName, waitForServerBox } from '../support/boxSteps';
import { pressButton } from '../support/controlSteps';
import { pressPhoto, scanBox } from '../support/reviewSteps';
import { setUpBackend } from '../support/setUpBackend';
import { BLANKET, createSuggestion, HAMMER, KETTLE, MUGS } from '../support/suggestions';

const backend = setUpBackend();

const POINT_ON_HAMMER = { x: 0.7, y: 0.2 };
const POINT_ON_BLANKET = { x: 0.25, y: 0.65 };
const POINT_WITHOUT_OUTLINE = { x: 0.8, y: 0.8 };
const KEY_ON_BLANKET = createSuggestion('Key', { regions: [{ x: 0.2, y: 0.6, width: 0.1, height: 0.1 }] });

test('pressing a row highlights each of its outlines', async () => {
  await scanBox(backend, [MUGS, HAMMER]);

  await pressButton('1: Show Mug in the photo');

  expect(screen.getAllByTestId('highlighted-outline')).toHaveLength(3);
});

test('pressing an outline highlights its row', async () => {
  await scanBox(backend, [MUGS, HAMMER]);

  pressPhoto(POINT_ON_HAMMER);

  expect(within(screen.getByTestId('highlighted-row')).getByDisplayValue('Hammer')).toBeOnTheScreen();
});

test('pressing a missed object adds a selected row for it', async () => {
  await scanBox(backend, [HAMMER]);
  await backend.setSuggestions([{ ...KETTLE, isLikely: false }]);

  pressPhoto(POINT_WITHOUT_OUTLINE);

  expect(await screen.findByRole('checkbox', { name: 'Kettle' })).toBeChecked();
});

test('pressing a missed mug increases the quantity of the mug row', async () => {
  await scanBox(backend, [MUGS]);
  await backend.setSuggestions([createSuggestion('Mug')]);

  pressPhoto(POINT_WITHOUT_OUTLINE);

  await screen.findByTestId('highlighted-row');
  expect(screen.getByLabelText('Quantity of Mug')).toHaveDisplayValue('4');
});

test('an object that is wrongly counted as a mug can be given its own row', async () => {
  const { account } = await scanBox(backend, [MUGS]);
  await backend.setSuggestions([createSuggestion('Mug')]);
  pressPhoto(POINT_WITHOUT_OUTLINE);
  await screen.findByText('Counted as Mug');

  await pressButton('Change');
  typeLastItemName('Vase');
  await pressButton('Add 2 items');

  await waitForServerBox(account, {
    items: [
      { name: 'Mug', quantity: 3 },
      { name: 'Vase', quantity: 1 },
    ],
  });
});

test('a second press inside a highlighted outline names the object at that point', async () => {
  await scanBox(backend, [BLANKET]);
  await backend.setSuggestions([KEY_ON_BLANKET]);

  pressPhoto(POINT_ON_BLANKET);
  pressPhoto(POINT_ON_BLANKET);

  expect(await screen.findByRole('checkbox', { name: 'Key' })).toBeChecked();
});

test('a long press on an object that is already listed adds nothing', async () => {
  await scanBox(backend, [HAMMER]);

  pressPhoto(POINT_ON_HAMMER, 'longPress');

  await screen.findByText('Already listed as Hammer');
  expect(screen.getByLabelText('Quantity of Hammer')).toHaveDisplayValue('1');
});

test('a point that cannot be named offers a row to type in', async () => {
  await scanBox(backend, [HAMMER]);
  await backend.setSuggestions([]);

  pressPhoto(POINT_WITHOUT_OUTLINE);
  await pressButton('Type it');

  expect(within(screen.getByTestId('highlighted-row')).getByLabelText('Item name')).toHaveDisplayValue('');
});

test('a repeated press on a pending point is ignored', async () => {
  await scanBox(backend, [HAMMER]);
  await backend.setFaults([{ mode: 'hang', pathPrefix: '/scan' }]);

  pressPhoto(POINT_WITHOUT_OUTLINE);
  pressPhoto(POINT_WITHOUT_OUTLINE);

  expect(screen.getAllByLabelText('Loading', { includeHiddenElements: true })).toHaveLength(1);
});
