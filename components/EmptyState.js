// A centered icon and message for an empty or failed screen. `children` are its actions.
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

export default function EmptyState({ icon, title, message, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <Icon name={icon} size={64} color="idleIcon" />
      <View style={styles.text}>
        <AppText variant="header" style={styles.centered}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="secondary" color="mutedText" style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 16 },
  text: { maxWidth: '100%', gap: 6 },
  centered: { textAlign: 'center' },
});
