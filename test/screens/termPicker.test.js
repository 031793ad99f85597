// The category, location and tag pickers of Box edit.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressLabel } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let owner;

beforeEach(async () => {
  owner = await backend.createAccount();
});

const openForm = (box, account = owner) => renderApp({ backend, account, initialUrl: `/box/${box.id}/edit` });

async function saveAndExpectFields(box, expectedFields) {
  pressLabel('Save');
  await waitFor(async () => expect(await owner.getBox(box.id)).toMatchObject(expectedFields));
}

async function createLocation(name) {
  pressLabel('New location');
  fireEvent.changeText(screen.getByPlaceholderText('Attic'), name);
  pressLabel('Add');
  await screen.findByRole('checkbox', { checked: true });
}

test('a location created in the form is selected', async () => {
  await openForm(await owner.createBox());
  await createLocation('Shed');
  expect(screen.getByLabelText('Shed')).toBeChecked();
});

test('creating a location with an existing name selects that location', async () => {
  const locationId = await owner.createTerm('locations', { name: 'Shed' });
  const box = await owner.createBox();
  await openForm(box);
  await createLocation(' shed ');
  await saveAndExpectFields(box, { locationId });
});

test('a second press clears the location', async () => {
  const box = await owner.createBox({ locationId: await owner.createTerm('locations', { name: 'Shed' }) });
  await openForm(box);
  pressLabel('Shed');
  await saveAndExpectFields(box, { locationId: null });
});

test('several tags can be selected', async () => {
  const fragileId = await owner.createTerm('tags', { name: 'Fragile' });
  const heavyId = await owner.createTerm('tags', { name: 'Heavy' });
  const box = await owner.createBox({ tagIds: [fragileId] });
  await openForm(box);
  pressLabel('Heavy');
  await saveAndExpectFields(box, { tagIds: [fragileId, heavyId] });
});

test('a collapsed list shows the selected term', async () => {
  for (const name of 'ABCDEFGHI') await owner.createTerm('locations', { name });
  await openForm(
    await owner.createBox({ locationId: await owner.createTerm('locations', { name: 'Shed' }) }),
  );
  expect(screen.getByLabelText('Shed')).toBeChecked();
  expect(screen.getByLabelText('1 more')).toBeVisible();
});

describe('an editor', () => {
  beforeEach(async () => {
    const editor = await backend.createAccount();
    await editor.createTerm('locations', { name: 'Cellar' });
    await owner.createTerm('locations', { name: 'Shed' });
    const box = await owner.createBox();
    await owner.shareBox(box.id, editor.email, 'editor');
    await openForm(box, editor);
  });

  test("is offered only the owner's terms", () => {
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Shed');
  });

  test('cannot create a term', () => {
    expect(screen.queryByLabelText('New location')).toBeNull();
  });
});
