// The camera's magnification, set by a pinch or by one tap.
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import {
  clampMagnification,
  getCameraZoom,
  MIN_MAGNIFICATION,
  ONE_TAP_MAGNIFICATION,
} from '../utils/labelScan/cameraZoom';

export function useCameraZoom() {
  const [magnification, setMagnification] = useState(MIN_MAGNIFICATION);
  const isZoomed = magnification > MIN_MAGNIFICATION;

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('camera-pinch')
        .runOnJS(true)
        .onChange(({ scaleChange }) => setMagnification((value) => clampMagnification(value * scaleChange))),
    [],
  );

  return {
    zoom: getCameraZoom(magnification, Platform.OS),
    isZoomed,
    pinchGesture,
    toggleZoom: () => setMagnification(isZoomed ? MIN_MAGNIFICATION : ONE_TAP_MAGNIFICATION),
  };
}
