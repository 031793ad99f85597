// The app's three haptic effects. A device without a vibrator rejects them, which is not an error here.
import * as Haptics from 'expo-haptics';

function ignoreError() {}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playWarningHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreError);
}

export function playLightHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
}
