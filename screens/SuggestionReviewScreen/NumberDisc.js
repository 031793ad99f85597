// The number that a row shares with its outlines, on a disc of the row's color.
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { OUTLINE_NUMERAL_COLOR } from '../../constants/OutlineColors';

export default function NumberDisc({ row, style }) {
  return (
    <View style={[styles.disc, { backgroundColor: row.color }, style]}>
      <AppText variant="badge" allowFontScaling={false} style={styles.numeral}>
        {row.number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    width: 19,
    height: 19,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numeral: { color: OUTLINE_NUMERAL_COLOR },
});
