// Opens the box of a scanned code, a picked photo or a typed number, or reports why it cannot be opened.
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';

import { strings } from '../locales';
import { playSuccessHaptic, playWarningHaptic } from '../services/hapticFeedback';
import { pickPhotoCodes } from '../services/stillImageCodes';
import { restoreBox, selectBoxById } from '../store';
import { resolveBoxStatus } from '../store/labelThunks';
import { findBestCode } from '../utils/labelScan/codeGeometry';
import { useAsyncAction } from './useAsyncAction';

/**
 * Calls `onOpen(boxId)` for each box that it opens. `outcome` is null or `{ status, boxId? }`, with a `status` that
 * describeScanOutcome accepts.
 */
export function useScanOutcome(onOpen) {
  const store = useStore();
  const [outcome, setOutcome] = useState(null);
  // Identifies the lookup in progress. Clearing it discards that lookup's result.
  const lookupRef = useRef(null);

  const clearOutcome = useCallback(() => {
    lookupRef.current = null;
    setOutcome(null);
  }, []);

  useFocusEffect(useCallback(() => clearOutcome, [clearOutcome]));

  function reportFailure(status, boxId) {
    playWarningHaptic();
    setOutcome({ status, boxId });
  }

  async function openBox(boxId) {
    const lookup = { status: 'pending', boxId };
    lookupRef.current = lookup;
    setOutcome(selectBoxById(store.getState(), boxId) ? null : lookup);

    const status = await store.dispatch(resolveBoxStatus(boxId));
    if (lookupRef.current !== lookup) return;
    if (status !== 'active') {
      reportFailure(status, boxId);
      return;
    }

    onOpen(boxId);
    playSuccessHaptic();
    router.navigate(`/box/${boxId}`);
    const box = selectBoxById(store.getState(), boxId);
    AccessibilityInfo.announceForAccessibility(strings.labelScan.formatBoxOpened(box));
  }

  function openCode({ boxId }) {
    if (boxId) openBox(boxId);
    else reportFailure('foreign');
  }

  const [pickPhoto, isPickingPhoto] = useAsyncAction(
    async () => {
      clearOutcome();
      const codes = await pickPhotoCodes();
      if (codes === null) return;
      if (codes.length === 0) reportFailure('noCode');
      else openCode(findBestCode(codes));
    },
    () => reportFailure('invalidPhoto'),
  );

  const [runOutcomeAction] = useAsyncAction(async () => {
    if (outcome.status === 'trashed') await store.dispatch(restoreBox(outcome.boxId));
    openBox(outcome.boxId);
  });

  return { outcome, clearOutcome, runOutcomeAction, openBox, openCode, pickPhoto, isPickingPhoto };
}
