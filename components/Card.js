// A rounded section with an optional group caption.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW } from '../constants/Metrics';
import { usePalette } from '../hooks/usePalette';
import AppText from './AppText';

export default function Card({ title, style, children, ...viewProps }) {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.card }, style]} {...viewProps}>
      {title && (
        <AppText role="heading" aria-level={2} variant="groupCaption" color="mutedText">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADIUS.section, boxShadow: SHADOW.section, gap: 12 },
});
