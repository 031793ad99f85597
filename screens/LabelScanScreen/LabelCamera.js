// The running camera. It feeds `selector` while it is mounted, ready and not paused.
import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { normalizeCameraResult } from '../../services/codeDecoder';
import { captureCameraResults } from '../../services/stillImageCodes';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

// Android reports only the first code of each frame, so the others are read from a still picture.
const NEEDS_STILL_CAPTURE = Platform.OS === 'android';
const STILL_PICTURE_SIZE = '1920x1440';

export default function LabelCamera({
  selector,
  viewSize,
  zoom,
  isTorchOn,
  isPaused,
  onSelect,
  onCandidateChange,
  onError,
}) {
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const handleSelect = useEffectEvent(onSelect);
  const handleCandidateChange = useEffectEvent(onCandidateChange);

  useEffect(() => {
    if (!isReady || isPaused) return undefined;
    selector.start({
      viewSize,
      onSelect: (code) => handleSelect(code),
      onCandidateChange: (code) => handleCandidateChange(code),
      captureResults: NEEDS_STILL_CAPTURE
        ? () => captureCameraResults(cameraRef.current, viewSize)
        : undefined,
    });
    return selector.stop;
  }, [selector, viewSize, isReady, isPaused]);

  return (
    <CameraView
      ref={cameraRef}
      zoom={zoom}
      // iOS applies an initial value before its session runs, when the torch cannot light.
      enableTorch={isTorchOn && isReady}
      animateShutter={false}
      pictureSize={NEEDS_STILL_CAPTURE ? STILL_PICTURE_SIZE : undefined}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={(result) => selector.addResult(normalizeCameraResult(result))}
      onCameraReady={() => setIsReady(true)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
