// The boxes that are kept in one location, by number.
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppText from '../components/AppText';
import BoxCardList from '../components/BoxCardList';
import EmptyState from '../components/EmptyState';
import ScreenContainer from '../components/ScreenContainer';
import ScreenHeader from '../components/ScreenHeader';
import { CARD_GAP, GUTTER } from '../constants/Metrics';
import { TERM_ICONS } from '../constants/TermStyles';
import { strings } from '../locales';
import { selectActiveBoxes, selectTermById } from '../store';
import { sortBoxesByNumber } from '../utils/sortBoxes';

export default function LocationScreen() {
  const { id: locationId } = useLocalSearchParams();
  const insets = useSafeAreaInsets();
  const location = useSelector((state) => selectTermById(state, locationId));
  const activeBoxes = useSelector(selectActiveBoxes);
  const boxes = useMemo(
    () => sortBoxesByNumber(activeBoxes.filter((box) => box.locationId === location?.id)),
    [activeBoxes, location],
  );
  const { empty, missing } = strings.search.location;

  return (
    <ScreenContainer>
      <ScreenHeader title={location?.name ?? strings.organize.kinds.location.fieldLabel} />
      {boxes.length === 0 ? (
        <EmptyState icon={TERM_ICONS.location} {...(location ? empty : missing)} />
      ) : (
        <BoxCardList
          boxes={boxes}
          bottomInset={insets.bottom}
          ListHeaderComponent={
            <AppText variant="secondary" color="mutedText" style={styles.boxCount}>
              {strings.common.formatBoxCount(boxes.length)}
            </AppText>
          }
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  boxCount: { paddingHorizontal: GUTTER + 2, paddingVertical: CARD_GAP },
});
