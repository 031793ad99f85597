// What identifies a box: its number, name and location, and its owner when it is shared.
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import { RADIUS } from '../../constants/Metrics';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import { selectBoxById, selectTermById } from '../../store';

const LONG_NAME_LENGTH = 30;

export default function BoxSummary({ boxId }) {
  const palette = usePalette();
  const box = useSelector((state) => selectBoxById(state, boxId));
  const location = useSelector((state) => selectTermById(state, box.locationId));

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <View style={[styles.numberTile, { backgroundColor: palette.accentFill }]}>
          <AppText variant="heading" color="onFill" maxFontSizeMultiplier={1.2}>
            {strings.common.formatBoxNumber(box.number)}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={box.name.length > LONG_NAME_LENGTH ? 'title' : 'heading'}
            maxFontSizeMultiplier={1.5}
          >
            {box.name}
          </AppText>
          <View style={styles.location}>
            <Icon name="location" size={16} color={location ? 'accent' : 'idleIcon'} />
            <AppText color={location ? 'text' : 'mutedText'} style={styles.locationName}>
              {location?.name ?? strings.boxDetail.noLocation}
            </AppText>
          </View>
        </View>
      </View>
      {box.role !== 'owner' && (
        <View style={styles.badges}>
          <Badge tone="accent" icon="people" label={strings.boxDetail.formatSharedBy(box.ownerEmail)} />
          <Badge label={strings.boxDetail.roles[box.role]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 4, gap: 12 },
  identity: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  numberTile: {
    minWidth: 60,
    height: 60,
    paddingHorizontal: 10,
    borderRadius: RADIUS.section,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, paddingTop: 2, gap: 2 },
  location: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  locationName: { flex: 1, minWidth: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
