// The box count and the sort menu above the cards.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ActionSheet from '../../components/ActionSheet';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { GUTTER } from '../../constants/Metrics';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { selectSortMode, setSortMode } from '../../store';
import { SORT_MODES } from '../../utils/sortBoxes';

export default function SortBar({ boxCount }) {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const sortMode = useSelector(selectSortMode);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { sortModes, sortTitle, formatSortLabel } = strings.boxList;

  return (
    <View style={styles.bar}>
      <AppText variant="secondary" color="mutedText">
        {strings.common.formatBoxCount(boxCount)}
      </AppText>
      <Button
        variant="plain"
        isCompact
        icon="swap-vertical"
        label={sortModes[sortMode]}
        aria-label={formatSortLabel(sortModes[sortMode])}
        onPress={() => setIsMenuVisible(true)}
        style={styles.button}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={sortTitle}
        options={SORT_MODES.map((mode) => ({
          label: sortModes[mode],
          isSelected: mode === sortMode,
          onPress: () => dispatch(setSortMode(mode)).catch(showError),
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: GUTTER + 2, paddingRight: 4, flexDirection: 'row', alignItems: 'center' },
  button: { marginLeft: 'auto', flexShrink: 1 },
});
