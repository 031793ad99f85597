// Marks a row that the box already holds or that several photos show, with the quantities that could follow.
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import CompactChip from '../../components/CompactChip';
import { strings } from '../../locales';
import { clampQuantity, sumQuantities } from '../../utils/quantities';

const {
  formatExistingBadge,
  formatPhotoCountBadge,
  formatReplaceQuantity,
  formatSumQuantity,
  formatAddQuantity,
} = strings.suggestions;

export default function RowQuantityChoices({ row, photoCount, onChange }) {
  const countsPerPhoto = Object.values(row.countsByPhotoId);
  return (
    <>
      {countsPerPhoto.length > 1 && (
        <PhotoCountChoice
          row={row}
          countsPerPhoto={countsPerPhoto}
          photoCount={photoCount}
          onChange={onChange}
        />
      )}
      {row.existingItem && <ExistingItemChoice row={row} onChange={onChange} />}
    </>
  );
}

function PhotoCountChoice({ row, countsPerPhoto, photoCount, onChange }) {
  const totalCount = sumQuantities(countsPerPhoto);
  const isSummed = row.quantity === totalCount;

  return (
    <View style={styles.line}>
      <Badge
        tone="warning"
        icon="copy-outline"
        label={formatPhotoCountBadge(countsPerPhoto.length, photoCount)}
      />
      <CompactChip
        label={formatSumQuantity(totalCount)}
        isSelected={isSummed}
        onPress={() => onChange({ quantity: isSummed ? Math.max(...countsPerPhoto) : totalCount })}
      />
    </View>
  );
}

function ExistingItemChoice({ row, onChange }) {
  const existingQuantity = row.existingItem.quantity;

  function getToggleProps(quantityUpdate) {
    const isSelected = row.quantityUpdate === quantityUpdate;
    return { isSelected, onPress: () => onChange({ quantityUpdate: isSelected ? null : quantityUpdate }) };
  }

  return (
    <View style={styles.line}>
      <Badge tone="success" icon="cube-outline" label={formatExistingBadge(existingQuantity)} />
      <View style={styles.chips}>
        {(row.quantity !== existingQuantity || row.quantityUpdate === 'replace') && (
          <CompactChip
            label={formatReplaceQuantity(clampQuantity(row.quantity))}
            {...getToggleProps('replace')}
          />
        )}
        <CompactChip label={formatAddQuantity(clampQuantity(row.quantity))} {...getToggleProps('add')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 10, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
