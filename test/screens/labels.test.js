// The Labels screen, up to the calls into expo-print and expo-sharing.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { cancelNextPrint, failNextRender, getPrintJobs } from '../mocks/expo-print';
import { getSharedFiles } from '../mocks/expo-sharing';
import { pressLabel } from '../support/controlSteps';
import { getPathname, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const FAILURE_MESSAGE = "Couldn't print or share the labels. Try again.";

const backend = setUpBackend();
let account;
const boxes = [];

beforeAll(async () => {
  account = await backend.createAccount();
  for (const name of ['Books', 'Coats', 'Toys', 'Tools', 'Dishes', 'Junk']) {
    boxes.push(await account.createBox({ name }));
  }
  await account.request('POST', `/boxes/${boxes[5].id}/trash`);
});

const renderSelection = () => renderApp({ backend, account, initialUrl: '/labels' });
const renderPreview = () => renderApp({ backend, account, initialUrl: `/labels?boxId=${boxes[2].id}` });

async function printLabels() {
  pressLabel('Print');
  await waitFor(() => expect(getPrintJobs()).toHaveLength(1));
  return getPrintJobs()[0];
}

function getPrintedText({ html }) {
  return Array.from(html.matchAll(/>([^<]+)<\/text>/g), (match) => match[1]).join(' ');
}

async function selectThermalFormat(formatName) {
  await act(async () => pressLabel('Thermal'));
  fireEvent.press(screen.getByText('Dymo 30252'));
  await act(async () => pressLabel(formatName));
}

test('acceptance check 11: 5 selected boxes are sent to the printer as one sheet of 5 QR labels', async () => {
  await renderSelection();
  pressLabel('Select all');
  pressLabel('Preview 5 labels');

  const job = await printLabels();

  expect(job).toMatchObject({ width: 612, height: 792, orientation: 'portrait', textZoom: 100 });
  expect(job.html.match(/<section>/g)).toHaveLength(1);
  expect(job.html.match(/<path /g)).toHaveLength(5);
  expect(getPrintedText(job)).toBe('#1 Books #2 Coats #3 Toys #4 Tools #5 Dishes');
});

test('only the selected boxes are printed, in number order', async () => {
  await renderSelection();
  for (const name of ['Tools', 'Books', 'Coats', 'Books']) fireEvent.press(screen.getByText(name));
  pressLabel('Preview 2 labels');

  expect(getPrintedText(await printLabels())).toBe('#2 Coats #4 Tools');
});

test('the preview is unavailable with no box selected', async () => {
  await renderSelection();
  pressLabel('Select all');
  pressLabel('Deselect all');

  expect(screen.getByLabelText('Preview labels')).toBeDisabled();
});

test('a boxId opens the preview of that box', async () => {
  await renderPreview();

  expect(screen.getByLabelText('Label 1: Toys, box 3')).toBeOnTheScreen();
});

test('the boxId of a trashed box opens the list with nothing selected', async () => {
  await renderApp({ backend, account, initialUrl: `/labels?boxId=${boxes[5].id}` });

  expect(screen.getByText('Choose boxes to label')).toBeOnTheScreen();
});

test('Back returns from the preview to the selection, and then leaves', async () => {
  await renderApp({ backend, account });
  act(() => router.push('/labels'));
  pressLabel('Select all');
  pressLabel('Preview 5 labels');

  pressLabel('Back');
  expect(screen.getByText('5 of 5 selected')).toBeOnTheScreen();
  pressLabel('Back');
  expect(getPathname()).toBe('/');
});

test('a press on a slot of the sheet starts the labels there', async () => {
  await renderPreview();
  pressLabel('Label 8: blank');

  expect(screen.getByLabelText('Label 8: Toys, box 3')).toBeOnTheScreen();
});

test('the stepper moves the first label by one slot', async () => {
  await renderPreview();
  pressLabel('Start one label later');

  expect(screen.getByLabelText('Label 2: Toys, box 3')).toBeOnTheScreen();
});

test('labels that overflow a part-used sheet continue at the top of the next page', async () => {
  await renderSelection();
  pressLabel('Select all');
  pressLabel('Preview 5 labels');
  pressLabel('Label 9: blank');
  pressLabel('Next page');

  expect(screen.getByLabelText('Label 1: Toys, box 3')).toBeOnTheScreen();
  expect((await printLabels()).html.match(/<section>/g)).toHaveLength(2);
});

test("a thermal label is one page of the label's size, whichever slot the sheet started at", async () => {
  await renderPreview();
  pressLabel('Label 8: blank');
  await selectThermalFormat('Dymo 30334');

  const job = await printLabels();

  expect(job).toMatchObject({ width: 162, height: 91, orientation: 'landscape' });
  expect(job.html.match(/<section>/g)).toHaveLength(1);
});

test('the format is remembered after a restart', async () => {
  await renderPreview();
  await selectThermalFormat('Dymo 99012');

  await renderApp({ backend, initialUrl: `/labels?boxId=${boxes[0].id}` });

  expect(screen.getByText('Dymo 99012')).toBeOnTheScreen();
});

test('Share PDF opens the share sheet with a named PDF, with no connection', async () => {
  await renderPreview();
  await backend.setFaults([{ mode: 'disconnect' }]);
  pressLabel('Share PDF');

  await waitFor(() =>
    expect(getSharedFiles()).toMatchObject([
      { fileName: 'Underlid labels.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('closing the print dialog is not reported as a failure', async () => {
  await renderPreview();
  cancelNextPrint();
  pressLabel('Print');
  await waitFor(() => expect(screen.getByLabelText('Print')).not.toBeBusy());

  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('a PDF that cannot be written is reported, and printing can be repeated', async () => {
  await renderPreview();
  failNextRender();
  pressLabel('Print');
  await screen.findByText(FAILURE_MESSAGE);

  expect(getPrintedText(await printLabels())).toBe('#3 Toys');
});

test('an account with no boxes is offered the new box form', async () => {
  await renderApp({ backend, account: await backend.createAccount(), initialUrl: '/labels' });
  pressLabel('Add a box');

  expect(getPathname()).toBe('/box/new');
});
