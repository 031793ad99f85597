// The Share box screen.
import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { runSyncCycle, saveBox } from '../../store';
import { fillFields, pressDialogText, pressLabel, pressText } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let owner;
let member;
let box;

beforeEach(async () => {
  owner = await backend.createAccount();
  member = await backend.createAccount();
  box = await owner.createBox({ name: 'Garage tools' });
});

function renderShareScreen(account = owner) {
  return renderApp({ backend, account, initialUrl: `/box/${box.id}/share` });
}

async function submitInvitation(email) {
  fillFields({ Email: email });
  await pressText('Invite');
}

describe('an invitation', () => {
  test('adds a viewer by default', async () => {
    await renderShareScreen();

    await submitInvitation(` ${member.email.toUpperCase()} `);

    await screen.findByLabelText(`${member.email}, Viewer`);
    expect(await member.getBox(box.id)).toMatchObject({ role: 'viewer' });
  });

  test('adds an editor when that role is selected', async () => {
    await renderShareScreen();

    await pressText('Editor');
    await submitInvitation(member.email);

    await screen.findByText('Added as an editor');
    expect(await member.getBox(box.id)).toMatchObject({ role: 'editor' });
  });

  test('takes one press for a recent invitee', async () => {
    const otherBox = await owner.createBox();
    await owner.shareBox(otherBox.id, member.email, 'editor');
    await renderShareScreen();

    pressLabel(`Invite ${member.email}`);

    await screen.findByText('Added as a viewer');
    expect(await member.getBox(box.id)).toMatchObject({ role: 'viewer' });
  });

  test('syncs a box that was created offline first', async () => {
    const boxId = randomUUID();
    const { store } = await renderApp({ backend, account: owner });
    await backend.setFaults([{ mode: 'disconnect' }]);
    await act(() => store.dispatch(saveBox({ boxId, isNew: true, fields: { name: 'Camping' } })));
    act(() => router.navigate(`/box/${boxId}/share`));
    await act(() => store.dispatch(runSyncCycle()));
    await backend.setFaults([]);

    await submitInvitation(member.email);

    await screen.findByText('Added as a viewer');
    expect(await member.getBox(boxId)).toMatchObject({ name: 'Camping' });
  });

  test('rejects a malformed address', async () => {
    await renderShareScreen();

    await submitInvitation('not an address');

    expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  });

  test("rejects the owner's address in any letter case", async () => {
    await renderShareScreen();

    await submitInvitation(owner.email.toUpperCase());

    expect(await screen.findByText("That's your own email address.")).toBeOnTheScreen();
  });

  test('needs a connection and keeps the address', async () => {
    await renderShareScreen();
    await backend.setFaults([{ mode: 'disconnect' }]);

    await submitInvitation(member.email);

    expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(member.email);
  });

  test('reports a 403', async () => {
    await renderShareScreen();
    await backend.setFaults([{ mode: 'status', status: 403, method: 'POST' }]);

    await submitInvitation(member.email);

    expect(await screen.findByText("You don't have access to this box")).toBeOnTheScreen();
  });
});

describe('a member', () => {
  beforeEach(() => owner.shareBox(box.id, member.email, 'viewer'));

  test('can be given another role', async () => {
    await renderShareScreen();

    await pressText(member.email);
    await pressDialogText('Editor');

    await screen.findByLabelText(`${member.email}, Editor`);
    expect(await member.getBox(box.id)).toMatchObject({ role: 'editor' });
  });

  test('can be removed', async () => {
    await renderShareScreen();

    await pressText(member.email);
    await pressDialogText('Remove access');

    await screen.findByText('Access removed');
    expect(screen.queryByLabelText(`${member.email}, Viewer`)).toBeNull();
    expect(await member.getBoxes()).toEqual([]);
  });

  test('stays in the list when the removal has no connection', async () => {
    await renderShareScreen();
    await backend.setFaults([{ mode: 'disconnect' }]);

    await pressText(member.email);
    await pressDialogText('Remove access');

    await screen.findAllByText('Needs connection');
    expect(screen.getByLabelText(`${member.email}, Viewer`)).toBeOnTheScreen();
  });

  test('is told that only the owner can share', async () => {
    await renderShareScreen(member);

    expect(screen.getByText('Only the owner can share this box')).toBeOnTheScreen();
    expect(screen.queryByText('Invite')).toBeNull();
  });
});

test('a user without access gets the no-access message', async () => {
  await renderShareScreen(member);

  expect(screen.getByText("You don't have access to this box")).toBeOnTheScreen();
});
