// A decorative Ionicons glyph. `color` is a palette key or a color value.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { usePalette } from '../hooks/usePalette';

function Icon({ name, size = 22, color = 'text', style }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color] ?? color} style={style} />;
}

export default memo(Icon);
