// A small disc in a tag's color.
import { View } from 'react-native';

export default function ColorDot({ color, size = 8, style }) {
  return (
    <View style={[{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }, style]} />
  );
}
