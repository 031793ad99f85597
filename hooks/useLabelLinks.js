// Opens the box of each label link. A link that arrives while `isEnabled` is false opens once it is true.
import { router } from 'expo-router';
import { useEffect } from 'react';

import { subscribeToLabelLinks } from '../services/labelLinks';

export function useLabelLinks(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribeToLabelLinks((boxId) => router.navigate(`/box/${boxId}`));
  }, [isEnabled]);
}
