// How fields, dialogs and footers respond to the on-screen keyboard.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import Dialog from '../../components/Dialog';
import QuantityStepper from '../../components/QuantityStepper';
import ScreenScrollView from '../../components/ScreenScrollView';
import StickyFooter from '../../components/StickyFooter';
import TextField from '../../components/TextField';

jest.mock('../../components/Icon', () => () => null);

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function renderInSafeArea(element) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

function emitKeyboardEvents(transition) {
  const event = { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } };
  return act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${transition}`, event);
    DeviceEventEmitter.emit(`keyboardDid${transition}`, event);
  });
}

const queryOverlay = (testId) => screen.queryByTestId(testId, { includeHiddenElements: true });

beforeEach(async () => {
  jest.spyOn(Keyboard, 'dismiss');
  jest.clearAllMocks();
  await emitKeyboardEvents('Hide');
});

describe('a text field', () => {
  test.each([
    ['a screen', ScreenScrollView],
    ['a dialog', (props) => <Dialog isVisible {...props} />],
  ])('of %s scrolls into view when the keyboard shrinks the viewport', (_description, Container) => {
    renderInSafeArea(
      <Container>
        <TextField label="Email" />
      </Container>,
    );
    fireEvent(screen.getByLabelText('Email'), 'focus');
    View.prototype.measureLayout.mockImplementationOnce((ancestor, onMeasure) => onMeasure(0, 300, 358, 80));

    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height: 200 } } });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 188, animated: true });
  });

  test('with several lines grows to a fifth of the window at most', () => {
    renderInSafeArea(
      <ScreenScrollView>
        <TextField label="Notes" multiline />
      </ScreenScrollView>,
    );

    expect(screen.getByLabelText('Notes')).toHaveStyle({ maxHeight: Dimensions.get('window').height * 0.2 });
  });

  if (Platform.OS === 'android') {
    test("with autoFocus waits for its dialog's window", async () => {
      renderInSafeArea(
        <Dialog isVisible>
          <TextField label="Name" autoFocus />
        </Dialog>,
      );

      expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
      await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
    });
  }
});

describe('a press outside a dialog', () => {
  const onClose = jest.fn();

  beforeEach(() => renderInSafeArea(<Dialog isVisible onClose={onClose} />));

  test('closes only the keyboard while that is open', async () => {
    await emitKeyboardEvents('Show');

    fireEvent.press(queryOverlay('dialog-scrim'));

    expect(Keyboard.dismiss).toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes the dialog otherwise', () => {
    fireEvent.press(queryOverlay('dialog-scrim'));

    expect(onClose).toHaveBeenCalled();
  });
});

test("a footer drops the home bar's padding above the keyboard", async () => {
  renderInSafeArea(<StickyFooter />);
  expect(screen.root).toHaveStyle({ paddingBottom: INSETS.bottom });

  await emitKeyboardEvents('Show');

  expect(screen.root).toHaveStyle({ paddingBottom: 12 });
});

describe('a quantity', () => {
  beforeEach(() => renderInSafeArea(<QuantityStepper itemName="Mug" value={3} />));

  test('is focused by a press on its overlay', () => {
    fireEvent.press(queryOverlay('quantity-overlay'));

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  test('has no overlay while it is focused', () => {
    fireEvent(screen.getByLabelText('Quantity of Mug'), 'focus');

    expect(queryOverlay('quantity-overlay')).toBeNull();
  });
});
