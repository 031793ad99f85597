// Presses and text input on the rendered app's controls.
import { act, fireEvent, screen, within } from '@testing-library/react-native';

// The asynchronous act() also covers the updates that a handler makes after an `await`.
async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name }));
}

export async function pressCheckbox(name) {
  await pressElement(await screen.findByRole('checkbox', { name }));
}

export async function pressTab(name) {
  await pressElement(await screen.findByRole('tab', { name }));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function pressDialogText(text) {
  await pressElement(within(await screen.findByTestId('modal')).getByText(text));
}

/** Presses a control that is already rendered, without waiting for its handler. */
export function pressLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
}

export function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}
