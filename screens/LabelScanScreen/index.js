// The Scan tab: a full-screen camera that opens the box whose label is in the frame.
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CAMERA_COLORS } from '../../constants/CameraColors';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useCameraZoom } from '../../hooks/useCameraZoom';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useLabelReader } from '../../hooks/useLabelReader';
import { useScanOutcome } from '../../hooks/useScanOutcome';
import { strings } from '../../locales';
import { getFrameSide } from '../../utils/labelScan/codeGeometry';
import { createCodeSelector } from '../../utils/labelScan/createCodeSelector';
import BoxNumberDialog from './BoxNumberDialog';
import CameraControl from './CameraControl';
import CameraPrompt from './CameraPrompt';
import CandidateButton from './CandidateButton';
import ControlPanel from './ControlPanel';
import LabelCamera from './LabelCamera';
import OutcomeCard from './OutcomeCard';
import Viewfinder from './Viewfinder';

const STATUS_BAR_SCRIM_COLORS = [CAMERA_COLORS.scrim, CAMERA_COLORS.clearScrim];

export default function LabelScanScreen() {
  const { controls, aimHint, moveHint } = strings.labelScan;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  // These outlive the camera view, which unmounts behind Box detail.
  const [selector] = useState(createCodeSelector);
  const [viewSize, setViewSize] = useState(() => Dimensions.get('window'));
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isNumberDialogVisible, setIsNumberDialogVisible] = useState(false);

  const { permission, requestPermission } = useCameraAccess(isVisible);
  const { zoom, isZoomed, pinchGesture, toggleZoom } = useCameraZoom();
  const { outcome, clearOutcome, runOutcomeAction, openBox, openCode, pickPhoto, isPickingPhoto } =
    useScanOutcome(selector.markLabelSelected);
  const { cameraProps, lockedCode, isCodeInView, isLabelOutsideFrame, candidateBox } = useLabelReader(
    selector,
    openCode,
  );
  const isCameraAvailable = permission?.granted && !hasCameraFailed;

  function showNumberDialog() {
    clearOutcome();
    setIsNumberDialogVisible(true);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      {isCameraAvailable && (
        <GestureDetector gesture={pinchGesture}>
          <View
            testID="camera-area"
            collapsable={false}
            onLayout={(event) => setViewSize(event.nativeEvent.layout)}
            style={StyleSheet.absoluteFill}
          >
            {isVisible && (
              <LabelCamera
                {...cameraProps}
                viewSize={viewSize}
                zoom={zoom}
                isTorchOn={isTorchOn}
                isPaused={isNumberDialogVisible || isPickingPhoto}
                onError={() => setHasCameraFailed(true)}
              />
            )}
            <LinearGradient colors={STATUS_BAR_SCRIM_COLORS} style={{ height: insets.top * 2 }} />
            <Viewfinder
              side={getFrameSide(viewSize)}
              hint={isLabelOutsideFrame ? moveHint : aimHint}
              lockedCode={lockedCode}
            />
          </View>
        </GestureDetector>
      )}
      {permission && !isCameraAvailable && (
        <CameraPrompt
          permission={permission}
          onRequestPermission={requestPermission}
          onRetry={() => setHasCameraFailed(false)}
        />
      )}

      <ControlPanel
        messages={
          <>
            {candidateBox && <CandidateButton box={candidateBox} onPress={() => openBox(candidateBox.id)} />}
            {outcome && (
              <OutcomeCard
                outcome={outcome}
                isCodeInView={isCodeInView}
                onAction={runOutcomeAction}
                onDismiss={clearOutcome}
              />
            )}
          </>
        }
      >
        <CameraControl {...controls.number} icon="keypad" onPress={showNumberDialog} />
        <CameraControl {...controls.photo} icon="images" isBusy={isPickingPhoto} onPress={pickPhoto} />
        {isCameraAvailable && (
          <>
            <CameraControl {...controls.zoom} icon="expand" isOn={isZoomed} onPress={toggleZoom} />
            <CameraControl
              {...controls.torch}
              icon="flashlight"
              isOn={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </>
        )}
      </ControlPanel>

      <BoxNumberDialog
        isVisible={isNumberDialogVisible}
        onSelect={openBox}
        onClose={() => setIsNumberDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
});
