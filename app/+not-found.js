import { router } from 'expo-router';

import { strings } from '../locales';
import FailureScreen from '../screens/FailureScreen';

export default function NotFoundRoute() {
  return <FailureScreen {...strings.errors.notFound} onAction={() => router.replace('/')} />;
}
