// Opens the screens that edit a box.
import { router } from 'expo-router';

export function openBoxForm({ boxId, isNew }) {
  router.navigate(isNew ? '/box/new' : `/box/${boxId}/edit`);
}

/** `destination` receives the confirmed items: the box 'form' below the review, or the saved 'box'. */
export function openReview({ boxId, destination }) {
  router.navigate(`/box/${boxId}/suggestions?destination=${destination}`);
}
