// The browser's date control.
import { useColorScheme } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../../constants/Metrics';
import { TYPE_SCALE } from '../../../constants/TypeScale';
import { usePalette } from '../../../hooks/usePalette';

export default function DateInput({ label, value, minimum, onChange }) {
  const palette = usePalette();
  const colorScheme = useColorScheme();

  return (
    <input
      type="date"
      aria-label={label}
      required
      defaultValue={value}
      min={minimum}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ ...inputStyle, colorScheme, color: palette.text, backgroundColor: palette.fieldFill }}
    />
  );
}

const inputStyle = {
  height: MIN_TOUCH_SIZE,
  padding: '0 12px',
  border: 0,
  borderRadius: RADIUS.control,
  fontFamily: TYPE_SCALE.body.fontFamily,
  fontSize: TYPE_SCALE.body.fontSize,
};
