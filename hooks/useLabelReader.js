// The state that the Scan tab draws from its code selector: the locked code and the candidate in view.
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectBoxById } from '../store';

const LOCK_DURATION_MS = 700;

/** Calls `onCode` once for each selected code. `candidateBox` is an active box in view that did not open. */
export function useLabelReader(selector, onCode) {
  const navigation = useNavigation();
  const [lockedCode, setLockedCode] = useState(null);
  const [candidateBoxId, setCandidateBoxId] = useState(null);
  const [candidateZone, setCandidateZone] = useState(null);
  const box = useSelector((state) => selectBoxById(state, candidateBoxId));

  // A press on the Scan tab is a request to scan, unlike a return from Box detail.
  useEffect(() => navigation.addListener('tabPress', selector.clearSelection), [navigation, selector]);

  useEffect(() => {
    if (!lockedCode) return undefined;
    const timer = setTimeout(() => setLockedCode(null), LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lockedCode]);

  function handleSelect(code) {
    if (code.boxId) setLockedCode(code);
    onCode(code);
  }

  // Runs for every camera frame, so it stores primitives: an unchanged value causes no render.
  function handleCandidateChange(code) {
    setCandidateBoxId(code?.boxId ?? null);
    setCandidateZone(code?.zone ?? null);
  }

  return {
    cameraProps: { selector, onSelect: handleSelect, onCandidateChange: handleCandidateChange },
    lockedCode,
    isCodeInView: candidateZone !== null,
    isLabelOutsideFrame: candidateBoxId !== null && candidateZone === 'outside',
    candidateBox: box?.status === 'active' && !lockedCode ? box : null,
  };
}
