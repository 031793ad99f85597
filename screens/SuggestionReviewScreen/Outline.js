// The numbered outline of one region. It is dashed while its row is not selected.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/Metrics';
import { OUTLINE_SHADOW } from '../../constants/OutlineColors';
import NumberDisc from './NumberDisc';

const HIGHLIGHT_FILL_ALPHA = '40';

export default function Outline({ row, frame, isHighlighted, isDimmed }) {
  return (
    <>
      <View
        testID={isHighlighted ? 'highlighted-outline' : 'outline'}
        style={[
          styles.outline,
          frame,
          { borderColor: row.color },
          row.isSelected ? styles.selected : styles.unselected,
          isDimmed && styles.dimmed,
          isHighlighted && [styles.highlighted, { backgroundColor: `${row.color}${HIGHLIGHT_FILL_ALPHA}` }],
        ]}
      />
      <NumberDisc
        row={row}
        style={[
          styles.number,
          { left: frame.left, top: frame.top },
          isDimmed && styles.dimmed,
          isHighlighted && styles.highlightedNumber,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 2, borderRadius: RADIUS.badge },
  selected: { boxShadow: OUTLINE_SHADOW },
  unselected: { borderStyle: 'dashed', opacity: 0.85 },
  dimmed: { opacity: 0.45 },
  highlighted: { zIndex: 1, borderWidth: 3, borderStyle: 'solid', opacity: 1 },
  // Centered on the corner, so that it hides little of a small object, and above every outline.
  number: { zIndex: 2, marginTop: -9, marginLeft: -9 },
  highlightedNumber: { zIndex: 3 },
});
