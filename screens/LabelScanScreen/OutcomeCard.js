// Shows why a scan opened no box, with Restore or Retry where applicable. Scanning continues behind it.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { RADIUS, SHADOW } from '../../constants/Metrics';
import { TOAST_DURATION_MS } from '../../constants/Motion';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import { selectBoxById } from '../../store';
import { describeScanOutcome } from '../../utils/labelScan/describeScanOutcome';

export default function OutcomeCard({ outcome, isCodeInView, onAction, onDismiss }) {
  const palette = usePalette();
  const box = useSelector((state) => selectBoxById(state, outcome.boxId));
  const { title, message, tone, icon, actionLabel } = describeScanOutcome(outcome.status, box);
  const isPending = outcome.status === 'pending';
  const shouldExpire = !isCodeInView && !isPending && !actionLabel;

  useAnnouncement(message ? `${title}. ${message}` : title);

  useEffect(() => {
    if (!shouldExpire) return undefined;
    const timer = setTimeout(onDismiss, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outcome, shouldExpire, onDismiss]);

  return (
    <View role="alert" style={[styles.card, { backgroundColor: palette.card }]}>
      <ListRow
        title={title}
        subtitle={message}
        leading={isPending ? <Spinner style={styles.spinner} /> : <IconTile tone={tone} icon={icon} />}
        trailing={
          <IconButton
            icon="close"
            size={18}
            color="mutedText"
            label={strings.common.dismiss}
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        }
      />
      {actionLabel && <Button variant="tinted" isCompact label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 8, padding: 12, borderRadius: RADIUS.listCard, boxShadow: SHADOW.toast, gap: 10 },
  spinner: { width: 40 },
  dismissButton: { marginHorizontal: -10 },
});
