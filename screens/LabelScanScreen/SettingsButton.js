// Opens the app's page in the system settings, where the camera can be allowed.
import { openSettings } from 'expo-linking';

import Button from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../locales';

export default function SettingsButton({ variant }) {
  const [handlePress] = useAsyncAction(() => openSettings());
  return <Button variant={variant} label={strings.common.openSettings} onPress={handlePress} />;
}
