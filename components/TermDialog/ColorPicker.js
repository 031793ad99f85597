// A radio group of the tag colors.
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/Metrics';
import { TAG_COLORS } from '../../constants/TermStyles';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import AppText from '../AppText';
import ColorDot from '../ColorDot';
import Touchable from '../Touchable';

export default function ColorPicker({ value, onChange }) {
  const palette = usePalette();

  return (
    <View style={styles.field}>
      <AppText variant="label">{strings.organize.colorLabel}</AppText>
      <View role="radiogroup" aria-label={strings.organize.colorLabel} style={styles.options}>
        {Object.entries(TAG_COLORS).map(([colorName, color]) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === value}
            aria-label={strings.organize.colors[colorName]}
            onPress={() => onChange(color)}
            style={styles.option}
          >
            <View style={[styles.ring, color === value && { borderColor: palette.text }]}>
              <ColorDot color={color} size={34} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  option: { width: '20%', alignItems: 'center' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
