// The row of buttons at the bottom of a Notice.
import { StyleSheet, View } from 'react-native';

export default function NoticeActions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
