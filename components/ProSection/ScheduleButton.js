// Starts a reminder. If the user's address is unverified, it asks for the verification code first.
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { strings } from '../../locales';
import { selectUser } from '../../store';
import Button from '../Button';
import EmailVerificationForm from '../EmailVerificationForm';
import Notice from '../Notice';

export default function ScheduleButton({ label, onSchedule }) {
  const isEmailVerified = useSelector((state) => selectUser(state)?.isEmailVerified);
  const [isVerifying, setIsVerifying] = useState(false);
  const { verifyTitle, verifyMessage } = strings.pro.reminder;

  if (isVerifying && !isEmailVerified) {
    return (
      <Notice icon="mail-unread" title={verifyTitle} message={verifyMessage}>
        <EmailVerificationForm onVerified={onSchedule} />
      </Notice>
    );
  }

  return (
    <Button
      variant="tinted"
      isCompact
      icon="alarm-outline"
      label={label}
      onPress={isEmailVerified ? onSchedule : () => setIsVerifying(true)}
    />
  );
}
