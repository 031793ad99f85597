// React Native's Modal, including the `onDismiss` call that iOS makes after the modal closes.
import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

export default function Modal({ visible = true, onDismiss, ...viewProps }) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (hasClosed && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);

  return visible ? <View testID="modal" {...viewProps} /> : null;
}
