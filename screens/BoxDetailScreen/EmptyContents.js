// The card of a box with no items. It offers the photo scan first.
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ScanContentsButton from '../../components/ScanContentsButton';
import { hasPermission } from '../../domain/permissions';
import { strings } from '../../locales';

export default function EmptyContents({ boxId, role }) {
  const { title, editableMessage, readOnlyMessage } = strings.boxDetail.empty;
  return (
    <Card>
      <IconTile icon="cube-outline" size={56} style={styles.iconTile} />
      <AppText variant="header" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="mutedText" style={styles.message}>
        {hasPermission(role, 'edit') ? editableMessage : readOnlyMessage}
      </AppText>
      <ScanContentsButton boxId={boxId} variant="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  iconTile: { marginTop: 4, alignSelf: 'center' },
  title: { textAlign: 'center' },
  message: { marginTop: -6, marginBottom: 4, textAlign: 'center' },
});
