// The reminder of the box being edited. Only the owner changes it, and without Pro can only clear it.
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import ReminderSummary from '../../../components/ReminderSummary';
import { PRO_BENEFITS } from '../../../constants/ProBenefits';
import { hasPermission } from '../../../domain/permissions';
import { strings } from '../../../locales';
import { formatIsoDate } from '../../../utils/calendarDates';
import FeatureHeader from './FeatureHeader';
import ReminderFields from './ReminderFields';
import ScheduleButton from './ScheduleButton';

const FINAL_STATES = ['sent', 'failed'];

export default function ReminderSection({ boxId, role, hasPro, reminder, error, onChange }) {
  const messages = strings.pro.reminder;
  const { title, description } = PRO_BENEFITS.reminder;

  function scheduleForTomorrow() {
    onChange({ dueDate: formatIsoDate(startOfTomorrow()), note: reminder?.note ?? null });
  }

  if (!hasPermission(role, 'remind')) {
    return (
      <>
        <FeatureHeader title={title} description={messages.ownerOnly} hasPro={hasPro} />
        {reminder && <ReminderSummary boxId={boxId} reminder={reminder} />}
      </>
    );
  }

  if (!reminder) {
    return (
      <>
        <FeatureHeader title={title} description={description} hasPro={hasPro} />
        {hasPro && <ScheduleButton label={messages.add} onSchedule={scheduleForTomorrow} />}
      </>
    );
  }

  const isEditable = hasPro && !FINAL_STATES.includes(reminder.state);
  return (
    <>
      <FeatureHeader title={title} hasPro={hasPro} />
      {isEditable ? (
        <ReminderFields reminder={reminder} error={error} onChange={onChange} />
      ) : (
        <>
          <ReminderSummary boxId={boxId} reminder={reminder} />
          <FieldError message={error} />
          {hasPro && <ScheduleButton label={messages.reschedule} onSchedule={scheduleForTomorrow} />}
        </>
      )}
      <Button variant="plainDanger" isCompact label={messages.clear} onPress={() => onChange(null)} />
    </>
  );
}
