// One scrolling line of item names to choose from, after an optional `prefix`.
import { ScrollView, StyleSheet } from 'react-native';

import { strings } from '../locales';
import AppText from './AppText';
import CompactChip from './CompactChip';

export default function NameChips({ names, prefix, onSelect }) {
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {prefix && (
        <AppText variant="caption" color="mutedText">
          {prefix}
        </AppText>
      )}
      {names.map((name) => (
        <CompactChip
          key={name}
          label={name}
          aria-label={strings.boxEdit.items.formatUseNameLabel(name)}
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 14, alignItems: 'center', gap: 6 },
});
