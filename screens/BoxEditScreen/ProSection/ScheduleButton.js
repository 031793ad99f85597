// Starts a reminder. If the user's address is unverified, it asks for the verification code first.
import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import EmailVerificationDialog from '../../../components/EmailVerificationDialog';
import { selectUser } from '../../../store';

export default function ScheduleButton({ label, onSchedule }) {
  const isEmailVerified = useSelector((state) => selectUser(state)?.isEmailVerified);
  const [isVerifying, setIsVerifying] = useState(false);

  return (
    <>
      <Button
        variant="tinted"
        isCompact
        icon="alarm-outline"
        label={label}
        onPress={isEmailVerified ? onSchedule : () => setIsVerifying(true)}
      />
      <EmailVerificationDialog
        isVisible={isVerifying && !isEmailVerified}
        onVerified={onSchedule}
        onClose={() => setIsVerifying(false)}
      />
    </>
  );
}
