// The body of the Boxes tab: the filter, the notices and the sorted cards.
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AccountNotices from '../../components/AccountNotices';
import BoxCardList from '../../components/BoxCardList';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/SearchField';
import { GUTTER } from '../../constants/Metrics';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBoxFilter } from '../../hooks/useBoxFilter';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { runSyncCycle, selectSortMode } from '../../store';
import { sortBoxes } from '../../utils/sortBoxes';
import DraftNotice from './DraftNotice';
import EmptyInventory from './EmptyInventory';
import SortBar from './SortBar';

function FilterableBoxList({ boxes, listRef }) {
  const dispatch = useDispatch();
  const tabBarInset = useTabBarInset();
  const { showToast } = useToast();
  const sortMode = useSelector(selectSortMode);
  const sortedBoxes = useMemo(() => sortBoxes(boxes, sortMode), [boxes, sortMode]);
  const { filterText, setFilterText, filteredBoxes } = useBoxFilter(sortedBoxes);
  const hasBoxes = boxes.length > 0;

  const [refreshBoxes, isRefreshing] = useAsyncAction(async () => {
    const { isSuccessful } = await dispatch(runSyncCycle({ shouldAwaitUploads: false }));
    if (!isSuccessful) showToast({ ...strings.boxList.refreshFailed, tone: 'warning' });
  });

  function handleFilterChange(text) {
    setFilterText(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      {hasBoxes && (
        <SearchField
          placeholder={strings.boxList.filterPlaceholder}
          value={filterText}
          onChangeText={handleFilterChange}
          style={styles.filter}
        />
      )}
      <BoxCardList
        ref={listRef}
        boxes={filteredBoxes}
        viewKey={`${sortMode} ${filterText}`}
        bottomInset={tabBarInset}
        refreshing={isRefreshing}
        onRefresh={refreshBoxes}
        ListHeaderComponent={
          <>
            <AccountNotices style={styles.notice} />
            <DraftNotice style={styles.notice} />
            {filteredBoxes.length > 0 && <SortBar boxCount={filteredBoxes.length} />}
          </>
        }
        ListEmptyComponent={
          hasBoxes ? <EmptyState icon="search-outline" {...strings.boxList.noMatches} /> : <EmptyInventory />
        }
      />
    </>
  );
}

export default memo(FilterableBoxList);

const styles = StyleSheet.create({
  filter: { marginHorizontal: GUTTER, marginTop: 4, marginBottom: 8 },
  notice: { marginHorizontal: GUTTER, marginVertical: 4 },
});
