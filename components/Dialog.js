// A centered modal card. A press on the scrim, Android's back button and VoiceOver's escape gesture call `onClose`.
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '../constants/Metrics';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePalette } from '../hooks/usePalette';
import AppText from './AppText';
import AutoScrollView from './AutoScrollView';
import IconTile from './IconTile';
import PressOverlay from './PressOverlay';

const VERTICAL_MARGIN = 12;

/** With `icon` the dialog is a prompt: an icon tile above a centered title. `onDismiss` fires on iOS only. */
export default function Dialog({ isVisible, title, message, icon, tone, onClose, onDismiss, children }) {
  const palette = usePalette();
  const alignment = icon && styles.centered;

  // iOS's number pad has no key that closes it, so a press outside closes the keyboard first.
  function handleScrimPress() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <PressOverlay testID="dialog-scrim" onPress={handleScrimPress} />
        <DialogCard onAccessibilityEscape={onClose}>
          {icon && <IconTile icon={icon} tone={tone} size={72} style={styles.iconTile} />}
          <AppText role="heading" variant="title" style={alignment}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="mutedText" style={alignment}>
              {message}
            </AppText>
          )}
          {children}
        </DialogCard>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function DialogCard({ onAccessibilityEscape, children }) {
  const backgroundColor = usePalette().card;
  const marginTop = useSafeAreaInsets().top + VERTICAL_MARGIN;
  const marginBottom = useBottomInset() + VERTICAL_MARGIN;

  return (
    <View
      onAccessibilityEscape={onAccessibilityEscape}
      style={[styles.card, { backgroundColor, marginTop, marginBottom }]}
    >
      <AutoScrollView alwaysBounceVertical={false} contentStyle={styles.content}>
        {children}
      </AutoScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, paddingHorizontal: 20, alignItems: 'center', justifyContent: 'center' },
  card: { flexShrink: 1, width: '100%', maxWidth: 380, borderRadius: RADIUS.prompt, overflow: 'hidden' },
  content: { padding: 20, gap: 12 },
  iconTile: { alignSelf: 'center', marginTop: 4 },
  centered: { textAlign: 'center' },
});
