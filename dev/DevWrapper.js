// Shows local notifications as toasts, and a banner while the server uses the fallback detector.
import axios from 'axios';
import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { usePalette } from '../hooks/usePalette';
import { useToast } from '../hooks/useToast';
import { DEV_API_URL } from './devApiUrl';
import { addNotificationListener } from './localNotifications';

const STATUS_POLL_INTERVAL_MS = 5000;

export default function DevWrapper({ children }) {
  const palette = usePalette();
  const { showToast } = useToast();
  const isFallbackDetectorActive = useIsFallbackDetectorActive();

  useEffect(
    () => addNotificationListener((title) => showToast({ title, tone: 'accent', icon: 'notifications' })),
    [showToast],
  );

  return (
    <>
      {isFallbackDetectorActive && (
        <Text style={[styles.banner, { backgroundColor: palette.warningTint, color: palette.warningText }]}>
          Stand-in detector in use. Set MODEL_DIR for the real one.
        </Text>
      )}
      {children}
    </>
  );
}

function useIsFallbackDetectorActive() {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    function fetchStatus() {
      axios.get(`${DEV_API_URL}/dev/status`, { timeout: STATUS_POLL_INTERVAL_MS }).then(
        ({ data }) => setIsActive(data.isFallbackDetectorActive),
        () => setIsActive(false),
      );
    }
    fetchStatus();
    const timer = setInterval(fetchStatus, STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return isActive;
}

const styles = StyleSheet.create({
  banner: {
    padding: 6,
    paddingTop: 6 + (initialWindowMetrics?.insets.top ?? 0),
    fontSize: 12,
    textAlign: 'center',
  },
});
