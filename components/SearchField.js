// A search input with a clear button. `placeholder` is also its accessible name.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW } from '../constants/Metrics';
import { usePalette } from '../hooks/usePalette';
import { strings } from '../locales';
import BaseTextInput from './BaseTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ value, onChangeText, placeholder, style, ...inputProps }) {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.card }, style]}>
      <Icon name="search" size={20} color="idleIcon" />
      <BaseTextInput
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={22}
          color="idleIcon"
          label={strings.common.clear}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.search,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  input: { flex: 1, minHeight: 48 },
});
