// The user's trashed boxes, most recently deleted first.
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import { CARD_GAP, GUTTER } from '../../constants/Metrics';
import { useBoxFilter } from '../../hooks/useBoxFilter';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { deleteBox, selectTrashedBoxes } from '../../store';
import TrashedBoxCard from './TrashedBoxCard';

export default function TrashScreen() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { showError } = useToast();
  const boxes = useSelector(selectTrashedBoxes);
  const sortedBoxes = useMemo(
    () => [...boxes].sort((first, second) => second.trashedAt - first.trashedAt),
    [boxes],
  );
  const { filterText, setFilterText, filteredBoxes } = useBoxFilter(sortedBoxes);
  const [boxToDelete, setBoxToDelete] = useState();
  const dialogBox = useLastDefinedValue(boxToDelete);
  const hasBoxes = boxes.length > 0;

  return (
    <ScreenContainer>
      <ScreenHeader title={strings.trash.title} />
      {hasBoxes && (
        <SearchField
          placeholder={strings.trash.filterPlaceholder}
          value={filterText}
          onChangeText={setFilterText}
          style={styles.filter}
        />
      )}
      <FlatList
        data={filteredBoxes}
        renderItem={({ item: box }) => <TrashedBoxCard box={box} onDelete={() => setBoxToDelete(box)} />}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
        ListHeaderComponent={
          filteredBoxes.length > 0 && (
            <AppText variant="secondary" color="mutedText" style={styles.hint}>
              {strings.trash.hint}
            </AppText>
          )
        }
        ListEmptyComponent={
          <EmptyState icon="trash-outline" {...(hasBoxes ? strings.trash.noMatches : strings.trash.empty)} />
        }
      />
      <ConfirmDialog
        isVisible={boxToDelete !== undefined}
        icon="trash"
        title={strings.trash.formatDeleteTitle(dialogBox?.name)}
        message={strings.trash.deleteMessage}
        confirmLabel={strings.trash.deleteForever}
        onConfirm={() => dispatch(deleteBox(dialogBox.id)).catch(showError)}
        onClose={() => setBoxToDelete(undefined)}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: GUTTER, marginTop: GUTTER, marginBottom: 8 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  hint: { paddingHorizontal: 2, paddingTop: 6, paddingBottom: CARD_GAP },
});
