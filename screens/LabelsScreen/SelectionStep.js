// The step of the Labels screen that chooses the boxes.
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import StickyFooter from '../../components/StickyFooter';
import { GUTTER } from '../../constants/Metrics';
import { strings } from '../../locales';
import { selectTermsById } from '../../store';
import BoxSelectionRow from './BoxSelectionRow';

/** `selection` comes from `useBoxSelection`. */
export default function SelectionStep({ selection, onContinue }) {
  const messages = strings.labels.selection;
  const termsById = useSelector(selectTermsById);
  const { boxes, selectedIds, selectedBoxes, toggleBox, selectAll, deselectAll } = selection;
  const selectedCount = selectedBoxes.length;
  const areAllSelected = selectedCount === boxes.length;

  return (
    <>
      <View style={styles.toolbar}>
        <AppText variant="secondary" color="mutedText" style={styles.count}>
          {selectedCount === 0 ? messages.prompt : messages.formatCount(selectedCount, boxes.length)}
        </AppText>
        <Button
          variant="plain"
          isCompact
          label={areAllSelected ? messages.deselectAll : messages.selectAll}
          onPress={areAllSelected ? deselectAll : selectAll}
        />
      </View>
      <FlatList
        data={boxes}
        renderItem={({ item: box }) => (
          <BoxSelectionRow
            box={box}
            locationName={termsById[box.locationId]?.name}
            isSelected={selectedIds.has(box.id)}
            onToggle={toggleBox}
          />
        )}
        contentContainerStyle={styles.list}
      />
      <StickyFooter>
        <Button
          label={messages.formatContinue(selectedCount)}
          isDisabled={selectedCount === 0}
          onPress={onContinue}
        />
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingLeft: GUTTER,
    paddingRight: 2,
    paddingTop: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  count: { flex: 1 },
  list: { padding: GUTTER, paddingTop: 4, gap: 8 },
});
