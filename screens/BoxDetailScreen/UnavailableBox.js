// The body of Box detail for a box that cannot be shown, with the Scan tab's messages.
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeScanOutcome } from '../../utils/labelScan/describeScanOutcome';

export default function UnavailableBox({ status, box, isBusy, onAction }) {
  const { icon, title, message, actionLabel } = describeScanOutcome(status, box);
  useAnnouncement(title);

  return (
    <ScreenScrollView>
      <EmptyState icon={icon} title={title} message={message}>
        {actionLabel && <Button label={actionLabel} isBusy={isBusy} onPress={onAction} />}
      </EmptyState>
    </ScreenScrollView>
  );
}
