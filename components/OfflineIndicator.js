// A small badge that shows while the server cannot be reached.
import { useSelector } from 'react-redux';

import { strings } from '../locales';
import { selectIsOnline } from '../store';
import Badge from './Badge';

export default function OfflineIndicator({ style }) {
  const isOnline = useSelector(selectIsOnline);
  if (isOnline) return null;
  return <Badge icon="cloud-offline-outline" label={strings.account.offline} style={style} />;
}
