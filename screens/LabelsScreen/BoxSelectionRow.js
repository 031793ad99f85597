// One box in the list of boxes to label.
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import CheckMark from '../../components/CheckMark';
import ListRow from '../../components/ListRow';
import { RADIUS, SHADOW } from '../../constants/Metrics';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import { joinDetails } from '../../utils/joinDetails';

function BoxSelectionRow({ box, locationName, isSelected, onToggle }) {
  const palette = usePalette();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={box.name}
      subtitle={joinDetails(locationName, box.role !== 'owner' && strings.labels.selection.shared)}
      leading={<CheckMark isSelected={isSelected} />}
      trailing={
        <AppText variant="bodyStrong" color="accentText">
          {strings.common.formatBoxNumber(box.number)}
        </AppText>
      }
      onPress={() => onToggle(box.id)}
      style={[styles.row, { backgroundColor: palette.card }]}
    />
  );
}

export default memo(BoxSelectionRow);

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.listCard,
    boxShadow: SHADOW.listCard,
  },
});
