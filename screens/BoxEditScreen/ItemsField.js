// The items of the box form, below the button that scans a photo for them.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ScanContentsButton from '../../components/ScanContentsButton';
import { RADIUS } from '../../constants/Metrics';
import { useServices } from '../../contexts/ServicesContext';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import { addRecords, createBlankItem } from '../../utils/boxForm';
import ItemRow from './ItemRow';

// Below this window width, in units of the font scale, a row's controls move under its name.
const MIN_SINGLE_LINE_WIDTH = 290;

export default function ItemsField({
  boxId,
  isNew,
  items,
  errors,
  firstError,
  updateForm,
  removeFormRecord,
}) {
  const palette = usePalette();
  const { createId } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const { focusedItemId } = useLocalSearchParams();
  const [activeItemId, setActiveItemId] = useState(focusedItemId);

  function addBlankItem() {
    const item = createBlankItem(createId());
    setActiveItemId(item.id);
    updateForm((form) => addRecords(form, 'items', [item]));
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{strings.boxEdit.items.title}</AppText>
      <ScanContentsButton boxId={boxId} isNew={isNew} destination="form" variant="tinted" />
      <View style={[styles.list, { backgroundColor: palette.card, borderColor: palette.border }]}>
        {items.map((item, index) => (
          <ItemRow
            key={item.id}
            item={item}
            error={errors[item.id]}
            revealRequest={firstError?.key === item.id && firstError}
            isActive={item.id === activeItemId}
            isNarrow={width / fontScale < MIN_SINGLE_LINE_WIDTH}
            updateForm={updateForm}
            removeFormRecord={removeFormRecord}
            onActivate={setActiveItemId}
            onAddNext={index === items.length - 1 ? addBlankItem : undefined}
          />
        ))}
        <Button variant="plain" icon="add" label={strings.boxEdit.items.add} onPress={addBlankItem} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  list: { marginTop: 2, borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
});
