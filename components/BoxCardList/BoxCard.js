// A pressable box card. A screen reader announces it as one element and offers `actions` as custom actions.
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { GUTTER, RADIUS, SHADOW } from '../../constants/Metrics';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import { selectTermsById } from '../../store';
import { getBoxTerms } from '../../utils/getBoxTerms';
import { isBoxShared } from '../../utils/isBoxShared';
import BoxPreview from '../BoxPreview';
import Touchable from '../Touchable';

function formatAccessibleName(box, location, tags) {
  const parts = [
    box.name,
    strings.common.formatBoxNumber(box.number),
    location?.name,
    strings.common.formatItemCount(box.items.length),
    isBoxShared(box) && strings.boxList.shared,
    ...tags.map((tag) => tag.name),
    box.isFavorite && strings.boxList.favorite,
  ];
  return parts.filter(Boolean).join(', ');
}

export default function BoxCard({ box, actions, onPress, onLongPress }) {
  const palette = usePalette();
  const { location, tags } = getBoxTerms(box, useSelector(selectTermsById));

  function handleAccessibilityAction({ nativeEvent }) {
    actions.find((action) => action.name === nativeEvent.actionName)?.onPress();
  }

  return (
    <Touchable
      testID="box-card"
      aria-label={formatAccessibleName(box, location, tags)}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.card, { backgroundColor: palette.card }]}
    >
      <BoxPreview box={box} location={location} tags={tags} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GUTTER,
    padding: 12,
    paddingRight: 16,
    borderRadius: RADIUS.listCard,
    boxShadow: SHADOW.listCard,
    userSelect: 'none',
  },
});
