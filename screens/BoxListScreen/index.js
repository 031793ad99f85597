// The Boxes tab: every active box, filtered and sorted.
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';

import ScreenContainer from '../../components/ScreenContainer';
import { useActiveBoxes } from '../../hooks/useActiveBoxes';
import { usePendingPhotoRecovery } from '../../hooks/usePendingPhotoRecovery';
import BoxListHeader from './BoxListHeader';
import FilterableBoxList from './FilterableBoxList';

export default function BoxListScreen() {
  const boxes = useActiveBoxes();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  usePendingPhotoRecovery();

  return (
    <ScreenContainer>
      <BoxListHeader hasBoxes={boxes.length > 0} />
      <FilterableBoxList boxes={boxes} listRef={listRef} />
    </ScreenContainer>
  );
}
