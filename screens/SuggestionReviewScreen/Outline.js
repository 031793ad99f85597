// The numbered outline of one region. It is dashed while its row is not selected.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/Metrics';
import { OUTLINE_HALO } from '../../constants/OutlineColors';
import NumberDisc from './NumberDisc';

const HIGHLIGHT_FILL_ALPHA = '40';

export default function Outline({ row, region, photoSize, highlight }) {
  const isHighlighted = highlight?.rowId === row.id;
  const frame = {
    left: region.x * photoSize.width,
    top: region.y * photoSize.height,
    width: region.width * photoSize.width,
    height: region.height * photoSize.height,
  };

  return (
    <View
      testID={isHighlighted ? 'highlighted-outline' : 'outline'}
      style={[
        styles.outline,
        frame,
        { borderColor: row.color },
        row.isSelected ? styles.selected : styles.unselected,
        highlight && !isHighlighted && styles.dimmed,
        isHighlighted && [styles.highlighted, { backgroundColor: `${row.color}${HIGHLIGHT_FILL_ALPHA}` }],
      ]}
    >
      <NumberDisc row={row} style={styles.number} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 2, borderRadius: RADIUS.badge },
  selected: { boxShadow: OUTLINE_HALO },
  unselected: { borderStyle: 'dashed' },
  dimmed: { opacity: 0.45 },
  highlighted: { zIndex: 1, borderWidth: 3, borderStyle: 'solid' },
  number: {
    top: -2,
    left: -2,
    borderRadius: RADIUS.badge,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: 0,
  },
});
