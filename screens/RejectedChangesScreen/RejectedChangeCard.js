// One rejected change: its box, what it does, why it was rejected, and its two actions.
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import StoredPhoto from '../../components/StoredPhoto';
import { RADIUS } from '../../constants/Metrics';
import { strings } from '../../locales';
import { selectBoxById, selectTermById } from '../../store';
import { describeRejectedChange } from '../../utils/describeRejectedChange';

export default function RejectedChangeCard({ change, onRetry, onDiscard }) {
  const box = useSelector((state) => selectBoxById(state, change.boxId));
  const term = useSelector((state) => selectTermById(state, change.entityId));
  const { title, boxName, details, reason } = describeRejectedChange(change, { box, term });

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.summary}>
          {Boolean(boxName) && <Badge icon="cube-outline" label={boxName} style={styles.badge} />}
          <AppText variant="bodyStrong">{title}</AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="secondary" color="mutedText" selectable>
              {detail}
            </AppText>
          ))}
        </View>
        {change.entity === 'photo' && <StoredPhoto photoId={change.entityId} style={styles.photo} />}
      </View>
      <View style={styles.row}>
        <Icon name="alert-circle" size={18} color="warningText" />
        <AppText variant="secondary" color="warningText" style={styles.reason}>
          {reason}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          label={strings.common.discard}
          aria-label={`${strings.common.discard}: ${title}`}
          onPress={onDiscard}
        />
        <Button
          variant="tinted"
          isCompact
          label={strings.common.retry}
          aria-label={`${strings.common.retry}: ${title}`}
          onPress={onRetry}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  summary: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginBottom: 4 },
  photo: { width: 60, height: 60, borderRadius: RADIUS.thumbnail },
  reason: { flex: 1 },
});
