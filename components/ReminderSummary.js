// A reminder's date, delivery state and note, read-only.
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { strings } from '../locales';
import { selectHasProForBox } from '../store';
import { formatDisplayDate } from '../utils/calendarDates';
import AppText from './AppText';
import IconTile from './IconTile';
import ListRow from './ListRow';

const ICON_TILES_BY_STATE = {
  scheduled: { tone: 'accent', icon: 'calendar' },
  sent: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  paused: { tone: 'warning', icon: 'pause-circle' },
};

export default function ReminderSummary({ boxId, reminder }) {
  const { dueDate, note, state = 'scheduled' } = reminder;
  const hasPro = useSelector((storeState) => selectHasProForBox(storeState, boxId));
  const displayState = state === 'scheduled' && !hasPro ? 'paused' : state;

  return (
    <View style={styles.summary}>
      <ListRow
        leading={<IconTile {...ICON_TILES_BY_STATE[displayState]} />}
        title={formatDisplayDate(dueDate)}
        subtitle={strings.pro.reminder.states[displayState]}
      />
      {Boolean(note) && <AppText>{note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
});
