// A virtualized list of box cards with their long-press menu.
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useBoxCardActions } from '../../hooks/useBoxCardActions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';
import { playLightHaptic } from '../../services/hapticFeedback';
import ActionSheet from '../ActionSheet';
import SwipeableBoxCard from './SwipeableBoxCard';

const INITIAL_CARD_COUNT = 7;
const OFFSCREEN_DELAY_MS = 250;

/**
 * `viewKey` identifies the filter and the sort order. When it changes, the first screen of cards is drawn before
 * the others. `bottomInset` is the covered height below the list. `listProps` are FlatList's.
 */
export default function BoxCardList({ boxes, viewKey, bottomInset, ...listProps }) {
  const getActions = useBoxCardActions();
  const isNewView = useDebouncedValue(viewKey, OFFSCREEN_DELAY_MS) !== viewKey;
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const [pressedBox, setPressedBox] = useState();
  const menuBox = useLastDefinedValue(pressedBox);

  const openMenu = useCallback((box) => {
    playLightHaptic();
    setPressedBox(box);
  }, []);

  const renderCard = useCallback(
    ({ item }) => (
      <SwipeableBoxCard
        box={item}
        getActions={getActions}
        onLongPress={openMenu}
        setScrollEnabled={setIsScrollEnabled}
      />
    ),
    [getActions, openMenu],
  );

  return (
    <>
      <FlatList
        testID="box-list"
        data={isNewView ? boxes.slice(0, INITIAL_CARD_COUNT) : boxes}
        renderItem={renderCard}
        strictMode
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={5}
        scrollEnabled={isScrollEnabled}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        {...listProps}
      />
      <ActionSheet
        isVisible={pressedBox !== undefined}
        title={menuBox?.name}
        options={menuBox ? getActions(menuBox) : []}
        onClose={() => setPressedBox(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
