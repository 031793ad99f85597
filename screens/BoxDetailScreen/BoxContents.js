// The scrolling body of Box detail: the summary, the virtualized items, then the other sections.
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ScanContentsButton from '../../components/ScanContentsButton';
import { CARD_GAP, GUTTER } from '../../constants/Metrics';
import { strings } from '../../locales';
import BoxActions from './BoxActions';
import BoxSections from './BoxSections';
import BoxSummary from './BoxSummary';
import EmptyContents from './EmptyContents';
import ItemRow from './ItemRow';

const INITIAL_ROW_COUNT = 13;
// A longer list starts collapsed, so that the sections below it stay within reach.
const COLLAPSED_ROW_COUNT = 50;

function BoxContents({ boxId, role, items }) {
  const paddingBottom = GUTTER + useSafeAreaInsets().bottom;
  const [isExpanded, setIsExpanded] = useState(false);
  // False in the first render, so the items are drawn before the photos and the QR code.
  const shouldRenderSections = useDeferredValue(true, false);
  const itemCount = items.length;
  const listedItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);

  const lastIndex = listedItems.length - 1;
  const renderItem = useCallback(
    ({ item, index }) => <ItemRow item={item} isFirst={index === 0} isLast={index === lastIndex} />,
    [lastIndex],
  );

  return (
    <FlatList
      testID="box-detail"
      data={listedItems}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={renderItem}
      strictMode
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <BoxSummary boxId={boxId} />
          {itemCount === 0 && <EmptyContents boxId={boxId} role={role} />}
          <BoxActions boxId={boxId} role={role} />
          {itemCount > 0 && (
            <AppText role="heading" aria-level={2} variant="title" style={styles.itemCount}>
              {strings.common.formatItemCount(itemCount)}
            </AppText>
          )}
        </>
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <>
          {listedItems.length < itemCount && (
            <Button
              variant="secondary"
              label={strings.boxDetail.formatShowAll(itemCount)}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {itemCount > 0 && <ScanContentsButton boxId={boxId} variant="tinted" />}
          {shouldRenderSections && <BoxSections boxId={boxId} />}
        </>
      }
    />
  );
}

// The summary and the sections select the box themselves, so a change to its other fields skips the list.
export default memo(BoxContents);

const styles = StyleSheet.create({
  content: { padding: GUTTER },
  header: { gap: CARD_GAP },
  itemCount: { marginTop: 8, marginBottom: 10 },
  footer: { paddingTop: CARD_GAP, gap: CARD_GAP },
});
