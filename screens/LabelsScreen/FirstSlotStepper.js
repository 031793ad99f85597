// Sets the first free label of a part-used sheet.
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';

export default function FirstSlotStepper({ slotIndex, slotCount, onChange }) {
  const messages = strings.labels.options;
  const buttonStyle = { backgroundColor: usePalette().fieldFill };

  return (
    <ListRow
      title={messages.formatFirstSlot(slotIndex + 1)}
      subtitle={messages.firstSlotHint}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="remove"
            label={messages.earlierSlot}
            isDisabled={slotIndex === 0}
            onPress={() => onChange(slotIndex - 1)}
            style={buttonStyle}
          />
          <IconButton
            icon="add"
            label={messages.laterSlot}
            isDisabled={slotIndex === slotCount - 1}
            onPress={() => onChange(slotIndex + 1)}
            style={buttonStyle}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
});
