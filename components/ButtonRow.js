// Buttons that share one line, or stack when their labels do not fit on it.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

export default function ButtonRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
