// Text in a `variant` of the type scale and a `color` key of the palette.
import { memo } from 'react';
import { Text } from 'react-native';

import { TYPE_SCALE } from '../constants/TypeScale';
import { usePalette } from '../hooks/usePalette';

function AppText({ variant = 'body', color = 'text', maxFontSizeMultiplier = 2, style, ...textProps }) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TYPE_SCALE[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}

export default memo(AppText);
