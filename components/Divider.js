// A faint horizontal rule between rows.
import { View } from 'react-native';

import { usePalette } from '../hooks/usePalette';

export default function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().divider }} />;
}
