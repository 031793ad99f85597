// One item of the box form: its name, quantity and note.
import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import BaseTextInput from '../../components/BaseTextInput';
import Divider from '../../components/Divider';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import ItemNameInput from '../../components/ItemNameInput';
import NameCompletions from '../../components/NameCompletions';
import QuantityStepper from '../../components/QuantityStepper';
import ScrollTarget from '../../components/ScrollTarget';
import { MIN_TOUCH_SIZE } from '../../constants/Metrics';
import { TYPE_SCALE } from '../../constants/TypeScale';
import { useInputFocus } from '../../hooks/useInputFocus';
import { strings } from '../../locales';
import { updateItem } from '../../utils/boxForm';

function ItemRow({
  item,
  error,
  revealRequest,
  isActive,
  isNarrow,
  updateForm,
  removeFormRecord,
  onActivate,
  onAddNext,
}) {
  const { isFocused, focusHandlers } = useInputFocus(() => onActivate(item.id));
  const [isTypingName, setIsTypingName] = useState(false);
  const { unnamed, notePlaceholder, formatNoteLabel, formatRemoveLabel } = strings.boxEdit.items;
  const accessibleName = item.name || unnamed;

  function changeItem(fields) {
    updateForm((form) => updateItem(form, { id: item.id, ...fields }));
  }

  function changeName(name, { isTyped }) {
    setIsTypingName(isTyped);
    changeItem({ name });
  }

  const controls = (
    <>
      <QuantityStepper
        itemName={accessibleName}
        value={item.quantity}
        onChange={(quantity) => changeItem({ quantity })}
        {...focusHandlers}
      />
      <IconButton
        icon="close"
        size={20}
        color="mutedText"
        label={formatRemoveLabel(accessibleName)}
        onPress={() => removeFormRecord('items', item.id)}
      />
    </>
  );

  return (
    <ScrollTarget isFocused={isFocused} revealRequest={revealRequest}>
      <View style={styles.mainLine}>
        <ItemNameInput
          value={item.name}
          autoFocus={isActive}
          onChangeText={(name) => changeName(name, { isTyped: true })}
          // The hint does not depend on the text, because iOS does not relabel an open keyboard.
          enterKeyHint={onAddNext ? 'next' : 'done'}
          onSubmitEditing={onAddNext && item.name !== '' ? onAddNext : Keyboard.dismiss}
          {...focusHandlers}
        />
        {!isNarrow && controls}
      </View>
      {isNarrow && <View style={styles.controlsLine}>{controls}</View>}
      {isActive && isTypingName && (
        <NameCompletions text={item.name} onSelect={(name) => changeName(name, { isTyped: false })} />
      )}
      {(isActive || Boolean(item.note)) && (
        <BaseTextInput
          aria-label={formatNoteLabel(accessibleName)}
          placeholder={notePlaceholder}
          value={item.note ?? ''}
          onChangeText={(note) => changeItem({ note })}
          enterKeyHint="done"
          style={styles.note}
          {...focusHandlers}
        />
      )}
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      <Divider />
    </ScrollTarget>
  );
}

// Memoized, so that a keystroke renders one row of a long list.
export default memo(ItemRow);

const styles = StyleSheet.create({
  mainLine: { paddingLeft: 16, paddingVertical: 2, flexDirection: 'row', alignItems: 'center' },
  controlsLine: { paddingLeft: 11, flexDirection: 'row', justifyContent: 'space-between' },
  note: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -6,
    paddingHorizontal: 16,
    fontSize: TYPE_SCALE.secondary.fontSize,
  },
  error: { paddingHorizontal: 16, paddingBottom: 10 },
});
