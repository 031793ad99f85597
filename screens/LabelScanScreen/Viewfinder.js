// The QR frame with a hint above it. Its corners turn green and close on `lockedCode`.
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { CAMERA_COLORS } from '../../constants/CameraColors';
import { GUTTER, RADIUS } from '../../constants/Metrics';

const LOCK_ANIMATION_MS = 120;
const LOCK_MARGIN = 24;

export default function Viewfinder({ side, hint, lockedCode }) {
  return (
    <View style={styles.overlay}>
      <View style={styles.margin}>
        <View style={styles.hint}>
          <AppText variant="label" maxFontSizeMultiplier={1.4} style={styles.hintText}>
            {hint}
          </AppText>
        </View>
      </View>
      {lockedCode ? (
        <LockedFrame key={lockedCode.key} side={side} code={lockedCode} />
      ) : (
        <View testID="scan-frame" style={[styles.frame, { width: side, height: side }]}>
          <Corners />
          <View style={styles.centerDot} />
        </View>
      )}
      <View style={styles.margin} />
    </View>
  );
}

function LockedFrame({ side, code }) {
  const [progress] = useState(() => new Animated.Value(0));
  const interpolate = (from, to) => progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const transform = [
    { translateX: interpolate(0, code.offset.x) },
    { translateY: interpolate(0, code.offset.y) },
    { scale: interpolate(1, code.side > 0 ? (code.side + LOCK_MARGIN) / side : 1) },
  ];

  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: LOCK_ANIMATION_MS, useNativeDriver: true }).start();
  }, [progress]);

  return (
    <Animated.View testID="scan-lock" style={[styles.lockedFrame, { width: side, height: side, transform }]}>
      <Corners style={styles.lockedCorner} />
    </Animated.View>
  );
}

function Corners({ style }) {
  return ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'].map((position, index) => (
    <View
      key={position}
      style={[styles.corner, styles[position], style, { transform: [{ rotate: `${index * 90}deg` }] }]}
    />
  ));
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  margin: { flex: 1, paddingHorizontal: GUTTER, justifyContent: 'flex-end' },
  hint: {
    marginBottom: 24,
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.controlFill,
  },
  hintText: { color: CAMERA_COLORS.foreground, textAlign: 'center' },
  frame: { alignItems: 'center', justifyContent: 'center' },
  lockedFrame: { borderRadius: RADIUS.section, backgroundColor: CAMERA_COLORS.lockFill },
  centerDot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: CAMERA_COLORS.highlight,
    boxShadow: `0 0 3px ${CAMERA_COLORS.background}`,
  },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADIUS.section,
    borderColor: CAMERA_COLORS.highlight,
  },
  lockedCorner: { borderTopWidth: 8, borderLeftWidth: 8, borderColor: CAMERA_COLORS.lock },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomRight: { bottom: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
});
