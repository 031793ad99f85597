// The Pro section of Box edit: the reminder and the attachments. On a shared box, the owner's Pro applies.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Notice from '../../../components/Notice';
import { PROMOTION_GRADIENT } from '../../../constants/Palette';
import { strings } from '../../../locales';
import { selectHasProForBox } from '../../../store';
import AttachmentSection from './AttachmentSection';
import ReminderSection from './ReminderSection';

/** `onReminderChange` receives `{ dueDate, note }` or null, and `onRemoveAttachment` receives an id. */
export default function ProSection({
  boxId,
  role,
  reminder,
  reminderError,
  onReminderChange,
  attachments,
  attachmentsError,
  onAddAttachment,
  onRemoveAttachment,
}) {
  const hasPro = useSelector((state) => selectHasProForBox(state, boxId));

  return (
    <Card>
      <ReminderSection
        boxId={boxId}
        role={role}
        hasPro={hasPro}
        reminder={reminder}
        error={reminderError}
        onChange={onReminderChange}
      />
      <Divider />
      <AttachmentSection
        hasPro={hasPro}
        attachments={attachments}
        error={attachmentsError}
        onAdd={onAddAttachment}
        onRemove={onRemoveAttachment}
      />
      {!hasPro && role === 'owner' && (
        <Button
          icon="diamond"
          label={strings.pro.upgrade}
          onPress={() => router.navigate('/upgrade')}
          style={styles.upgradeButton}
        />
      )}
      {!hasPro && role !== 'owner' && <Notice tone="neutral" message={strings.pro.ownerLacksPro} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  upgradeButton: { marginTop: 4, backgroundColor: PROMOTION_GRADIENT.at(-1) },
});
