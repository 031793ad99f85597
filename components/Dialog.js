// A centred modal card. A press on the scrim and Android's back button both call `onClose`.
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/Metrics';
import { usePalette } from '../hooks/usePalette';
import { strings } from '../locales';
import AppText from './AppText';
import IconTile from './IconTile';

/** With `icon` the dialog is a prompt: an icon tile above a centred title. `onDismiss` fires on iOS only. */
export default function Dialog({ isVisible, title, message, icon, tone, onClose, onDismiss, children }) {
  const palette = usePalette();
  const alignment = icon && styles.centered;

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
        <Pressable
          role="button"
          aria-label={strings.common.close}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.card, { backgroundColor: palette.card }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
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
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, paddingHorizontal: 20, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: 380, maxHeight: '85%', borderRadius: RADIUS.prompt, overflow: 'hidden' },
  content: { padding: 20, gap: 12 },
  iconTile: { alignSelf: 'center', marginTop: 4 },
  centered: { textAlign: 'center' },
});
