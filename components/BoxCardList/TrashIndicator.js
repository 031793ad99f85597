// The red disc behind a box card, which grows as the card is swiped.
import { Animated, StyleSheet, View } from 'react-native';

import { GUTTER } from '../../constants/Metrics';
import { usePalette } from '../../hooks/usePalette';
import Icon from '../Icon';

const DISC_SIZE = 56;

/** SwipeRow injects `swipeAnimatedValue`, the card's offset. The disc has its full size at `activationOffset`. */
export default function TrashIndicator({ swipeAnimatedValue, activationOffset }) {
  const palette = usePalette();
  const inputRange = [activationOffset, 0];
  const opacity = swipeAnimatedValue.interpolate({ inputRange, outputRange: [1, 0], extrapolate: 'clamp' });
  const scale = swipeAnimatedValue.interpolate({ inputRange, outputRange: [1, 0.35], extrapolate: 'clamp' });

  return (
    <View style={styles.container}>
      <Animated.View
        style={[styles.disc, { backgroundColor: palette.danger, opacity, transform: [{ scale }] }]}
      >
        <Icon name="trash" color="onFill" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingRight: 2 * GUTTER, alignItems: 'flex-end', justifyContent: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
