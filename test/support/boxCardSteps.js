// Finds box cards in the rendered app and performs their gestures.
import { act, screen } from '@testing-library/react-native';

export function getBoxCard(boxName) {
  return screen.getByLabelText(new RegExp(`^${boxName}, #`));
}

/** Returns the names of the visible cards, from top to bottom. */
export function getCardNames() {
  return screen.queryAllByTestId('box-card').map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

// A responder event of one finger that has moved from the origin by `dx` and `dy`.
function createTouchEvent(timestamp, { dx = 0, dy = 0 }) {
  const touch = {
    touchActive: true,
    currentTimeStamp: timestamp,
    currentPageX: dx,
    currentPageY: dy,
    previousPageX: 0,
    previousPageY: 0,
  };
  return {
    nativeEvent: { touches: [touch] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timestamp,
      touchBank: [touch],
    },
  };
}

/** Drags a card by `offset`, `{ dx, dy? }`, through the PanResponder of the swipe library, and releases it. */
export async function swipeBoxCard(boxName, offset) {
  let row = getBoxCard(boxName);
  while (!row.props.onMoveShouldSetResponder) row = row.parent;
  const { onResponderGrant, onResponderMove, onResponderRelease } = row.props;

  await act(async () => onResponderGrant(createTouchEvent(1, {})));
  await act(async () => onResponderMove(createTouchEvent(100, offset)));
  await act(async () => onResponderRelease(createTouchEvent(200, offset)));
}
