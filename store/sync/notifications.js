// Tells the user about sync results that they did not cause on this device.
import messages from '../../locales/en/notifications.js';
import { selectRejectedChanges } from '../slices/queueSlice.js';

/** Reports boxes that are newly shared with the user, and reminders that have just failed. */
export function notifyOfPulledBoxes({ services, userId }, previousBoxesById, changedBoxes) {
  const sharedBoxes = changedBoxes.filter((box) => box.role !== 'owner' && !previousBoxesById[box.id]);
  if (sharedBoxes.length === 1) {
    services.notify(userId, messages.formatSharedBox(sharedBoxes[0].ownerEmail, sharedBoxes[0].name));
  } else if (sharedBoxes.length > 1) {
    services.notify(userId, messages.formatSharedBoxCount(sharedBoxes.length));
  }

  const hasFailedReminder = (box) => box?.role === 'owner' && box.reminder?.state === 'failed';
  for (const box of changedBoxes.filter(hasFailedReminder)) {
    if (!hasFailedReminder(previousBoxesById[box.id])) {
      services.notify(userId, messages.formatReminderFailure(box.name));
    }
  }
}

/** Reports, in one message, the changes that were rejected since the last call and still are. */
export function notifyOfRejectedChanges(session) {
  const { services, userId, unreportedRejectionIds } = session;
  if (unreportedRejectionIds.size === 0) return;
  const changes = selectRejectedChanges(session.getState()).filter(({ id }) =>
    unreportedRejectionIds.has(id),
  );
  unreportedRejectionIds.clear();
  if (changes.length > 0) services.notify(userId, messages.formatRejectedCount(changes.length));
}
