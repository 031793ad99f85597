// The error message of a form field. Renders nothing without `message`.
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="dangerText">
      {message}
    </AppText>
  );
}
