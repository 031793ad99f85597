// The email verification form in a dialog.
import { strings } from '../locales';
import Button from './Button';
import Dialog from './Dialog';
import EmailVerificationForm from './EmailVerificationForm';

export default function EmailVerificationDialog({ isVisible, onVerified, onClose }) {
  const { title, postpone } = strings.account.verification;
  return (
    <Dialog isVisible={isVisible} title={title} onClose={onClose}>
      <EmailVerificationForm onVerified={onVerified} />
      <Button variant="secondary" isCompact label={postpone} onPress={onClose} />
    </Dialog>
  );
}
