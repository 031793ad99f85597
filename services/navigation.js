// Navigation that several screens share.
import { router } from 'expo-router';

/** Goes back, or to the box list when a link opened the current screen with no history. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openBoxForm({ boxId, isNew }) {
  router.navigate(isNew ? '/box/new' : `/box/${boxId}/edit`);
}

/** `destination` receives the confirmed items: the box 'form' below the review, or the saved 'box'. */
export function openReview({ boxId, destination }) {
  router.navigate(`/box/${boxId}/suggestions?destination=${destination}`);
}
