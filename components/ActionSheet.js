// A dialog of choices. It closes itself before the chosen option's `onPress` runs, so it must stay mounted.
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '../constants/Metrics';
import { useDismissCallback } from '../hooks/useDismissCallback';
import { usePalette } from '../hooks/usePalette';
import { strings } from '../locales';
import Button from './Button';
import Dialog from './Dialog';
import Icon from './Icon';
import ListRow from './ListRow';

/** Each option is `{ label, onPress, icon?, description?, isSelected?, isDestructive? }`. */
export default function ActionSheet({ isVisible, title, message, options, onClose }) {
  const { runAfterDismiss, handleDismiss } = useDismissCallback();

  function selectOption(option) {
    onClose();
    runAfterDismiss(option.onPress);
  }

  return (
    <Dialog isVisible={isVisible} title={title} message={message} onClose={onClose} onDismiss={handleDismiss}>
      <View style={styles.options}>
        {options.map((option) => (
          <OptionRow key={option.label} {...option} onPress={() => selectOption(option)} />
        ))}
        <Button variant="plain" label={strings.common.cancel} onPress={onClose} />
      </View>
    </Dialog>
  );
}

function OptionRow({ label, icon, description, isSelected, isDestructive, onPress }) {
  const palette = usePalette();
  const color = isDestructive ? 'dangerText' : 'text';

  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={description}
      title={label}
      titleColor={color}
      subtitle={description}
      leading={icon && <Icon name={icon} color={color} />}
      trailing={isSelected ? <Icon name="checkmark" color="accentText" /> : null}
      onPress={onPress}
      style={[
        styles.option,
        { backgroundColor: palette.fieldFill },
        isSelected && { backgroundColor: palette.accentTint, borderColor: palette.accent },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: 8, marginBottom: -8 },
  option: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
