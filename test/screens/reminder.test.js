// The reminder on Box edit.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays, format, startOfToday } from 'date-fns';

import { updateBoxForm } from '../../store/boxFormThunks';
import { setFields } from '../../utils/boxForm';
import { selectDate } from '../mocks/datetimepicker';
import { waitForMailedCode } from '../support/accountSteps';
import { saveBoxForm } from '../support/boxSteps';
import { pressLabel } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const STORED_REMINDER = { dueDate: '2099-03-14', note: 'Air the tent' };

const backend = setUpBackend();
let owner;
let box;

async function createOwnedBox(accountOptions) {
  owner = await backend.createAccount({ isPro: true, ...accountOptions });
  box = await owner.createBox({ name: 'Camping' });
}

beforeEach(() => createOwnedBox());

const renderEdit = (account = owner) => renderApp({ backend, account, initialUrl: `/box/${box.id}/edit` });
const storeReminder = (fields) =>
  owner.requestOrThrow('PUT', `/boxes/${box.id}/reminder`, { ...STORED_REMINDER, ...fields });
const getServerReminder = async () => (await owner.getBox(box.id)).reminder;
const formatRelativeDate = (dayOffset) => format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');

// Runs the job once a day, often enough for the first attempt and its 3 retries.
async function deliverReminder({ isMailerFailing }) {
  await storeReminder({ dueDate: formatRelativeDate(2) });
  await backend.setMailerFailing(isMailerFailing);
  for (const dayOffset of [4, 5, 6, 7]) {
    await backend.setTime(addDays(new Date(), dayOffset).getTime());
    await backend.runReminderJob();
  }
  await backend.setMailerFailing(false);
  await backend.setTime(Date.now());
}

test('a reminder for today is saved with its note', async () => {
  const { store } = await renderEdit();
  fireEvent.press(screen.getByText('Add reminder'));
  selectDate('Reminder date', startOfToday());
  fireEvent.changeText(screen.getByLabelText('Reminder note'), 'Check the batteries');
  await saveBoxForm(store);

  expect(await getServerReminder()).toMatchObject({
    dueDate: formatRelativeDate(0),
    note: 'Check the batteries',
    state: 'scheduled',
  });
});

test('a new reminder defaults to tomorrow', async () => {
  const { store } = await renderEdit();

  fireEvent.press(screen.getByText('Add reminder'));
  await saveBoxForm(store);

  expect(await getServerReminder()).toMatchObject({ dueDate: formatRelativeDate(1), note: null });
});

test('a past day cannot be picked', async () => {
  const { store } = await renderEdit();
  fireEvent.press(screen.getByText('Add reminder'));
  selectDate('Reminder date', addDays(new Date(), -1));
  await saveBoxForm(store);

  expect(await getServerReminder()).toMatchObject({ dueDate: formatRelativeDate(1), note: null });
});

test('changing the date keeps the note', async () => {
  await storeReminder();
  const { store } = await renderEdit();
  selectDate('Reminder date', new Date(2099, 11, 24, 23, 30));
  await saveBoxForm(store);

  expect(await screen.findByText('Thu, Dec 24, 2099')).toBeOnTheScreen();
  expect(await getServerReminder()).toMatchObject({ dueDate: '2099-12-24', note: 'Air the tent' });
});

test('a draft whose date has passed fails validation', async () => {
  const { store } = await renderEdit();
  const reminder = { dueDate: formatRelativeDate(-1), note: null };
  await act(() =>
    store.dispatch(updateBoxForm({ boxId: box.id, isNew: false }, (form) => setFields(form, { reminder }))),
  );
  pressLabel('Save');

  expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
});

test.each([
  ['with Pro', true],
  ['after Pro lapses', false],
])('a reminder can be cleared %s', async (_description, isPro) => {
  await storeReminder();
  await backend.setPro(owner.email, isPro);
  const { store } = await renderEdit();
  fireEvent.press(screen.getByText('Clear reminder'));
  await saveBoxForm(store);

  expect(await getServerReminder()).toBeNull();
});

test('after Pro lapses, a reminder is shown as paused and cannot be changed', async () => {
  await storeReminder();
  await backend.setPro(owner.email, false);
  await renderEdit();

  expect(screen.getByText("Won't be sent without Pro")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reminder date')).toBeNull();
});

test('an editor sees the reminder but cannot change or clear it', async () => {
  await storeReminder();
  const editor = await backend.createAccount();
  await owner.shareBox(box.id, editor.email, 'editor');
  await renderEdit(editor);

  expect(screen.getByText('Sat, Mar 14, 2099')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Reminder date|Clear reminder/)).toBeNull();
});

test('an unverified address is verified before the reminder fields open', async () => {
  await createOwnedBox({ isEmailVerified: false });
  await owner.requestOrThrow('POST', '/auth/verify/resend', {});
  const code = await waitForMailedCode(backend, owner.email);
  await renderEdit();

  fireEvent.press(screen.getByText('Add reminder'));
  expect(screen.queryByLabelText('Reminder date')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  fireEvent.press(screen.getByText('Confirm email'));

  expect(await screen.findByLabelText('Reminder date')).toBeOnTheScreen();
});

test.each([
  ['sent', false, 'Email sent'],
  ['failed', true, "The email couldn't be sent"],
])('a %s reminder shows its state', async (_state, isMailerFailing, expectedText) => {
  await deliverReminder({ isMailerFailing });
  await renderEdit();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed reminder can be scheduled again with its note', async () => {
  await deliverReminder({ isMailerFailing: true });
  const { store } = await renderEdit();
  fireEvent.press(screen.getByText('Set a new date'));
  await saveBoxForm(store);

  expect(await getServerReminder()).toMatchObject({
    dueDate: formatRelativeDate(1),
    note: 'Air the tent',
    state: 'scheduled',
  });
});
