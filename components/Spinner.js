// A labeled activity indicator. `color` is a palette key.
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { strings } from '../locales';

export default function Spinner({ color = 'accent', size = 'small', style }) {
  const palette = usePalette();
  return (
    <ActivityIndicator aria-label={strings.common.loading} color={palette[color]} size={size} style={style} />
  );
}
