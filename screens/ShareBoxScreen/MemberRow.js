// One member of a box. A press offers the roles and removal.
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import ActionSheet from '../../components/ActionSheet';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { ROLE_ICONS } from '../../constants/RoleIcons';
import { SHARE_ROLES } from '../../domain/permissions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { deleteShare, updateShareRole } from '../../store/shareThunks';

export default function MemberRow({ boxId, share }) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const roleLabel = strings.share.roles[share.role].label;

  const [changeRole, isChangingRole] = useAsyncAction((role) =>
    dispatch(updateShareRole(boxId, share.id, role)),
  );
  const [removeMember, isRemoving] = useAsyncAction(async () => {
    await dispatch(deleteShare(boxId, share.id));
    showToast({ title: strings.share.removed, message: share.inviteeEmail });
  });
  const isBusy = isChangingRole || isRemoving;

  const options = [
    ...SHARE_ROLES.map((role) => ({
      ...strings.share.roles[role],
      icon: ROLE_ICONS[role],
      isSelected: role === share.role,
      onPress: () => changeRole(role),
    })),
    {
      label: strings.share.remove,
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: removeMember,
    },
  ];

  return (
    <>
      <ListRow
        aria-label={strings.share.formatMemberLabel(share.inviteeEmail, roleLabel)}
        accessibilityHint={strings.share.memberHint}
        title={share.inviteeEmail}
        subtitle={roleLabel}
        leading={<IconTile tone="neutral" icon={ROLE_ICONS[share.role]} />}
        trailing={isBusy ? <Spinner /> : <Icon name="ellipsis-horizontal" size={20} color="idleIcon" />}
        isDisabled={isBusy}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={strings.share.menuTitle}
        message={share.inviteeEmail}
        options={options}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
