// A box card that its owner can swipe left to move the box to the trash.
import { router } from 'expo-router';
import { memo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { CARD_GAP } from '../../constants/Metrics';
import { playLightHaptic } from '../../services/hapticFeedback';
import BoxCard from './BoxCard';
import TrashIndicator from './TrashIndicator';

const ACTIVATION_OFFSET = -96;

// The library's default of 2 dp turns a slightly unsteady tap into a swipe.
const MIN_SWIPE_DISTANCE = 12;

// `onRightAction` fires when the spring is at rest. With the default thresholds that takes over a second.
const SPRING_PROPS = { tension: 120, friction: 14, restDisplacementThreshold: 4, restSpeedThreshold: 400 };

function SwipeableBoxCard({ box, getActions, onLongPress, setScrollEnabled }) {
  const { width } = useWindowDimensions();
  const rowRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const actions = getActions(box);
  const trashAction = actions.find((action) => action.name === 'trash');

  async function handleSwipeComplete() {
    const isTrashed = await trashAction.onPress();
    if (!isTrashed) rowRef.current?.closeRow();
  }

  function handlePress() {
    if (!isSwiping) router.navigate(`/box/${box.id}`);
  }

  return (
    <SwipeRow
      ref={rowRef}
      {...SPRING_PROPS}
      disableRightSwipe
      disableLeftSwipe={!trashAction}
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={MIN_SWIPE_DISTANCE}
      rightActivationValue={ACTIVATION_OFFSET}
      rightActionValue={-width}
      setScrollEnabled={setScrollEnabled}
      swipeGestureBegan={() => setIsSwiping(true)}
      onRowDidClose={() => setIsSwiping(false)}
      onRightActionStatusChange={({ isActivated }) => isActivated && playLightHaptic()}
      onRightAction={handleSwipeComplete}
      style={styles.row}
    >
      {isSwiping ? <TrashIndicator activationOffset={ACTIVATION_OFFSET} /> : <View />}
      <BoxCard box={box} actions={actions} onPress={handlePress} onLongPress={() => onLongPress(box)} />
    </SwipeRow>
  );
}

export default memo(SwipeableBoxCard);

const styles = StyleSheet.create({
  row: { marginBottom: CARD_GAP },
});
