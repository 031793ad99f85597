// One search result, led by its box's number or by the location icon. A group's rows form one card.
import { router } from 'expo-router';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { RADIUS } from '../../constants/Metrics';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';

function ResultRow({ href, boxNumber, title, trailingText, subtitle, excerpt, isFirst, isLast }) {
  const palette = usePalette();

  function openResult() {
    Keyboard.dismiss();
    router.navigate(href);
  }

  return (
    <Touchable
      testID="search-result"
      onPress={openResult}
      style={[
        styles.row,
        { backgroundColor: palette.card, borderColor: palette.divider },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      <View style={[styles.tile, { backgroundColor: palette.accentTint }]}>
        {boxNumber === undefined ? (
          <Icon name="location" color="accentText" />
        ) : (
          <AppText variant="label" color="accentText">
            {strings.common.formatBoxNumber(boxNumber)}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="mutedText" numberOfLines={2}>
          {subtitle}
        </AppText>
        {excerpt !== undefined && (
          <AppText variant="caption" numberOfLines={1}>
            {excerpt}
          </AppText>
        )}
      </View>
      {trailingText !== undefined && (
        <AppText variant="secondaryStrong" color="mutedText">
          {trailingText}
        </AppText>
      )}
    </Touchable>
  );
}

export default memo(ResultRow);

const styles = StyleSheet.create({
  row: {
    padding: 12,
    paddingRight: 16,
    borderWidth: 1,
    borderTopWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.listCard,
    borderTopRightRadius: RADIUS.listCard,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.listCard, borderBottomRightRadius: RADIUS.listCard },
  tile: {
    minWidth: 48,
    minHeight: 48,
    paddingHorizontal: 3,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 1 },
});
