// A virtualized list of box cards with their long-press menu.
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useBoxCardActions } from '../../hooks/useBoxCardActions';
import { playLightHaptic } from '../../services/haptics';
import ActionSheet from '../ActionSheet';
import SwipeableBoxCard from './SwipeableBoxCard';

/** `bottomInset` is the covered height below the list. `listProps` are FlatList's. */
export default function BoxCardList({ boxes, bottomInset, ...listProps }) {
  const getActions = useBoxCardActions();
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  // `box` outlives `isVisible`, so that the menu keeps its content while it fades out.
  const [menu, setMenu] = useState({ box: null, isVisible: false });

  const openMenu = useCallback((box) => {
    playLightHaptic();
    setMenu({ box, isVisible: true });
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
        data={boxes}
        renderItem={renderCard}
        initialNumToRender={8}
        windowSize={5}
        scrollEnabled={isScrollEnabled}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        {...listProps}
      />
      <ActionSheet
        isVisible={menu.isVisible}
        title={menu.box?.name}
        options={menu.box ? getActions(menu.box) : []}
        onClose={() => setMenu({ ...menu, isVisible: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
