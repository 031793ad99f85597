// One row of the review: checkbox, crop, editable name, quantity and alternative names.
import { useState } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import CheckMark from '../../components/CheckMark';
import FieldError from '../../components/FieldError';
import ItemNameInput from '../../components/ItemNameInput';
import NameChips from '../../components/NameChips';
import NameCompletions from '../../components/NameCompletions';
import QuantityStepper from '../../components/QuantityStepper';
import ScrollTarget from '../../components/ScrollTarget';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SHADOW } from '../../constants/Metrics';
import { useInputFocus } from '../../hooks/useInputFocus';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import { playLightHaptic } from '../../services/hapticFeedback';
import RowCrop from './RowCrop';
import RowQuantityChoices from './RowQuantityChoices';

// Below this window width, in units of the font scale, the stepper moves to the second line.
const MIN_SINGLE_LINE_WIDTH = 355;

export default function SuggestionRow({ row, editor, error }) {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const { isFocused, focusHandlers } = useInputFocus(() => editor.highlightRow(row));
  const [isTypingName, setIsTypingName] = useState(false);
  const isHighlighted = editor.highlight?.rowId === row.id;
  const shouldRevealRow = isHighlighted && !editor.highlight.shouldRevealPhoto;
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const accessibleName = row.name || strings.boxEdit.items.unnamed;

  const changeRow = (fields) => editor.changeRow(row.id, fields);

  // The photo is hidden while the keyboard is open.
  function toggleHighlight() {
    Keyboard.dismiss();
    if (isHighlighted && !isFocused) editor.clearHighlight();
    else editor.highlightRow(row, { shouldRevealPhoto: true });
  }

  function toggleSelection() {
    playLightHaptic();
    if (row.existingItem) changeRow({ quantityUpdate: row.isSelected ? null : 'add' });
    else changeRow({ isSelected: !row.isSelected });
  }

  // Correcting a name confirms that the object is there, so it also selects the row.
  function changeName(name, { isTyped }) {
    setIsTypingName(isTyped);
    changeRow({ name, isSelected: true, quantityUpdate: null });
  }

  const selectName = (name) => changeName(name, { isTyped: false });
  const stepper = (
    <QuantityStepper
      itemName={accessibleName}
      value={row.quantity}
      onChange={(quantity) => changeRow({ quantity })}
      {...focusHandlers}
    />
  );

  return (
    <ScrollTarget isFocused={isFocused} revealRequest={shouldRevealRow && editor.highlight}>
      <Pressable
        testID={isHighlighted ? 'highlighted-row' : 'row'}
        accessible={false}
        tabIndex={-1}
        onPress={() => editor.highlightRow(row)}
        style={[
          styles.card,
          { backgroundColor: palette.card },
          isHighlighted && { boxShadow: `0 0 0 2px ${row.color}` },
        ]}
      >
        {row.number && <View style={[styles.stripe, { backgroundColor: row.color }]} />}
        <View style={styles.line}>
          <Touchable
            role="checkbox"
            aria-checked={row.isSelected}
            aria-label={accessibleName}
            onPress={toggleSelection}
            style={styles.checkbox}
          >
            <CheckMark isSelected={row.isSelected} />
          </Touchable>
          {row.number && (
            <RowCrop
              row={row}
              photos={editor.photos}
              label={strings.suggestions.formatHighlightLabel(row.number, accessibleName)}
              onPress={toggleHighlight}
            />
          )}
          <ItemNameInput
            value={row.name}
            autoFocus={isHighlighted && row.name === ''}
            onChangeText={(name) => changeName(name, { isTyped: true })}
            {...focusHandlers}
          />
          {!isNarrow && stepper}
        </View>
        <View style={styles.line}>
          <View style={styles.names}>
            {isHighlighted && isTypingName ? (
              <NameCompletions text={row.name} onSelect={selectName} />
            ) : (
              <NameChips
                prefix={strings.suggestions.alternativesPrefix}
                names={row.suggestedNames.filter((name) => name !== row.name)}
                onSelect={selectName}
              />
            )}
          </View>
          {isNarrow && stepper}
        </View>
        <RowQuantityChoices row={row} photoCount={editor.photos.length} onChange={changeRow} />
        {error && (
          <View style={styles.error}>
            <FieldError message={error} />
          </View>
        )}
      </Pressable>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: 9,
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.listCard,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  line: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  names: { flex: 1, minHeight: 9 },
  error: { paddingHorizontal: 10, paddingBottom: 10 },
});
