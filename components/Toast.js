// Shows the store's current toast above the tab bar or footer, and clears it after TOAST_DURATION_MS.
import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { GUTTER, RADIUS, SHADOW } from '../constants/Metrics';
import { FADE_DURATION_MS, TOAST_DURATION_MS } from '../constants/Motion';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/usePalette';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { strings } from '../locales';
import { clearToast, selectToast } from '../store/slices/toastSlice';
import AppText from './AppText';
import Button from './Button';
import IconButton from './IconButton';
import IconTile from './IconTile';

const BOTTOM_MARGIN = 28;
const ENTRY_OFFSET = 50;
const MAX_FONT_SCALE = 1.4;

export default function Toast() {
  const toast = useSelector(selectToast);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      {toast && <ToastCard key={toast.id} {...toast} />}
    </KeyboardAvoidingView>
  );
}

function ToastCard({ title, message, tone = 'success', icon, action }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const marginBottom = useTabBarInset() + BOTTOM_MARGIN;
  const [opacity] = useState(() => new Animated.Value(0));
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [ENTRY_OFFSET, 0] });

  useAnnouncement(message ? `${title}. ${message}` : title);

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true }).start();
    const timer = setTimeout(() => dispatch(clearToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, opacity]);

  function handleActionPress() {
    dispatch(clearToast());
    action.onPress();
  }

  return (
    <Animated.View
      role="alert"
      style={[
        styles.toast,
        { backgroundColor: palette.card, borderColor: palette.border, marginBottom },
        { opacity, transform: [{ translateY }] },
      ]}
    >
      <IconTile tone={tone} icon={icon} />
      <View style={styles.text}>
        <AppText variant="secondaryStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          variant="plain"
          isCompact
          label={action.label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={handleActionPress}
        />
      )}
      <IconButton
        icon="close"
        size={18}
        color="mutedText"
        label={strings.common.dismiss}
        onPress={() => dispatch(clearToast())}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: GUTTER,
    paddingLeft: 12,
    paddingVertical: 10,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.listCard,
    boxShadow: SHADOW.toast,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1, marginLeft: 12 },
});
