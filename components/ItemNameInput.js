// The name field of an item row. A long name wraps, and the return key submits instead of breaking the line.
import { Keyboard, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/Metrics';
import { FONT_FAMILY } from '../constants/TypeScale';
import { strings } from '../locales';
import BaseTextInput from './BaseTextInput';

// `blurOnSubmit` and `fieldSizing` give a browser's textarea the behavior that the native input has.
export default function ItemNameInput(inputProps) {
  return (
    <BaseTextInput
      aria-label={strings.boxEdit.items.name}
      placeholder={strings.boxEdit.items.name}
      multiline
      scrollEnabled={false}
      blurOnSubmit
      submitBehavior="submit"
      enterKeyHint="done"
      onSubmitEditing={Keyboard.dismiss}
      style={styles.input}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 12,
    paddingBottom: 12,
    fontFamily: FONT_FAMILY.medium,
    fieldSizing: 'content',
  },
});
