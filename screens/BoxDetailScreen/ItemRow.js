// One item as name × quantity. Consecutive rows join into a card.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import { RADIUS } from '../../constants/Metrics';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';

function ItemRow({ item, isFirst, isLast }) {
  const palette = usePalette();
  const quantity = strings.common.formatQuantity(item.quantity);

  return (
    <View
      style={[styles.row, { backgroundColor: palette.card }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      <View
        accessible
        role="group"
        aria-label={`${item.name} ${quantity}`}
        accessibilityHint={item.note ?? undefined}
        style={styles.content}
      >
        <View style={styles.text}>
          <AppText>{item.name}</AppText>
          {Boolean(item.note) && (
            <AppText variant="caption" color="mutedText">
              {item.note}
            </AppText>
          )}
        </View>
        <AppText
          variant="bodyStrong"
          color={item.quantity > 1 ? 'text' : 'mutedText'}
          style={styles.quantity}
        >
          {quantity}
        </AppText>
      </View>
    </View>
  );
}

export default memo(ItemRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
  first: { borderTopLeftRadius: RADIUS.section, borderTopRightRadius: RADIUS.section },
  last: { borderBottomLeftRadius: RADIUS.section, borderBottomRightRadius: RADIUS.section },
  content: { paddingVertical: 12, flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
  quantity: { fontVariant: ['tabular-nums'] },
});
