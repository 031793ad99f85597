// Explains why the camera is not running: the permission is missing, or the camera failed to start.
import { ScrollView, StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { GUTTER, RADIUS } from '../../constants/Metrics';
import { strings } from '../../locales';
import SettingsButton from './SettingsButton';

export default function CameraPrompt({ permission, onRequestPermission, onRetry }) {
  const { granted, canAskAgain } = permission;
  const { title, message } = granted ? strings.labelScan.cameraFailed : strings.labelScan.permission;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <IconTile icon="camera" tone={granted ? 'warning' : 'accent'} size={64} style={styles.iconTile} />
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="mutedText" style={styles.centered}>
          {message}
        </AppText>
        {granted && <Button label={strings.common.retry} onPress={onRetry} />}
        {!granted && canAskAgain && (
          <Button label={strings.labelScan.permission.allow} onPress={onRequestPermission} />
        )}
        {!granted && <SettingsButton variant={canAskAgain ? 'secondary' : 'primary'} />}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: 340, padding: 20, borderRadius: RADIUS.prompt },
  iconTile: { alignSelf: 'center' },
  centered: { textAlign: 'center' },
});
