// What VoiceOver and TalkBack can reach in the tab bar and in a dialog.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

beforeEach(async () => {
  await renderApp({ backend, account: await backend.createAccount(), initialUrl: '/settings' });
});

test('a tab states its role and position in text on iOS only', () => {
  const expectedText = Platform.select({ ios: 'tab, 2 of 4', android: undefined });

  expect(screen.getByRole('tab', { name: 'Scan' }).props.accessibilityValue.text).toBe(expectedText);
});

describe('a dialog', () => {
  let dialog;

  beforeEach(() => {
    fireEvent.press(screen.getByText('Delete account'));
    dialog = within(screen.getByTestId('modal'));
  });

  test('exposes its two buttons, and not its scrim', () => {
    expect(dialog.getAllByRole('button')).toHaveLength(2);
  });

  test('closes on the escape gesture', () => {
    fireEvent(dialog.getByRole('heading'), 'accessibilityEscape');

    expect(screen.queryByTestId('modal')).toBeNull();
  });
});
