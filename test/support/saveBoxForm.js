// Saves the open Box edit form and syncs the result.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectPendingChangeCount } from '../../store';

/** Resolves once Box detail is shown and the changes and uploads have been sent. */
export async function saveBoxForm(store) {
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByTestId('box-detail');
  await waitFor(() => expect(selectPendingChangeCount(store.getState())).toBe(0));
}
