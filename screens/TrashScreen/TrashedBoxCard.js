// A trashed box with its deletion date and its two actions.
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import BoxPreview from '../../components/BoxPreview';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import { CARD_GAP } from '../../constants/Metrics';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { restoreBox, selectTermById } from '../../store';
import { formatTimestamp } from '../../utils/calendarDates';

export default function TrashedBoxCard({ box, onDelete }) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const location = useSelector((state) => selectTermById(state, box.locationId));

  const [handleRestore, isRestoring] = useAsyncAction(async () => {
    await dispatch(restoreBox(box.id));
    showToast({ title: strings.trash.restored, message: box.name });
  });

  return (
    <Card style={styles.card}>
      <BoxPreview box={box} location={location}>
        <AppText variant="secondary" color="mutedText">
          {strings.trash.formatDeletionDate(formatTimestamp(box.trashedAt))}
        </AppText>
      </BoxPreview>
      <ButtonRow>
        <Button
          variant="tinted"
          isCompact
          icon="arrow-undo"
          label={strings.common.restore}
          aria-label={strings.trash.formatRestoreLabel(box.name)}
          isBusy={isRestoring}
          onPress={handleRestore}
        />
        <Button
          variant="plainDanger"
          isCompact
          label={strings.trash.deleteForever}
          aria-label={strings.trash.formatDeleteLabel(box.name)}
          onPress={onDelete}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, marginBottom: CARD_GAP },
});
