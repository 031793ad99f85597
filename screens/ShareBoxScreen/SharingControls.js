// The owner's view of the Share box screen: the box, the invitation form and the members.
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import BoxPreview from '../../components/BoxPreview';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { ROLE_ICONS } from '../../constants/RoleIcons';
import { strings } from '../../locales';
import { selectIsOnline } from '../../store';
import InviteCard from './InviteCard';
import MemberRow from './MemberRow';

export default function SharingControls({ box }) {
  const isOnline = useSelector(selectIsOnline);

  return (
    <>
      <Card style={styles.preview}>
        <BoxPreview box={box} />
      </Card>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={strings.common.needsConnection}
          message={strings.share.offlineMessage}
        />
      )}
      {box.status === 'trashed' && <Notice icon="trash" message={strings.share.trashedMessage} />}
      <InviteCard box={box} />
      <Card title={strings.share.membersTitle}>
        <ListRow
          title={strings.share.you}
          subtitle={strings.share.roles.owner.label}
          leading={<IconTile icon={ROLE_ICONS.owner} />}
        />
        {box.shares.map((share) => (
          <Fragment key={share.id}>
            <Divider />
            <MemberRow boxId={box.id} share={share} />
          </Fragment>
        ))}
      </Card>
      <AppText variant="caption" color="mutedText" style={styles.hint}>
        {strings.share.membersHint}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { padding: 12 },
  hint: { paddingHorizontal: 16 },
});
