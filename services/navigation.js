// Navigation that several screens share.
import { router } from 'expo-router';

/** Goes back, or to the box list when a link opened the current screen with no history. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
