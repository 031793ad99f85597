// The invitation form, with a one-tap invitation for each recent invitee.
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import EmailField from '../../components/EmailField';
import FieldError from '../../components/FieldError';
import { ROLE_ICONS } from '../../constants/RoleIcons';
import { SHARE_ROLES } from '../../domain/permissions';
import { shareSchema } from '../../domain/schemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { playSuccessHaptic } from '../../services/hapticFeedback';
import { selectActiveBoxes } from '../../store';
import { createShare } from '../../store/shareThunks';
import { listRecentInvitees } from '../../utils/listRecentInvitees';

export default function InviteCard({ box }) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const recentEmails = listRecentInvitees(useSelector(selectActiveBoxes), box.shares);

  async function inviteMember(share) {
    await dispatch(createShare(box.id, share));
    playSuccessHaptic();
    showToast({ title: strings.share.formatInvited(share.role), message: share.email });
  }

  const form = useRequestForm({
    schema: shareSchema,
    initialValues: { email: '', role: 'viewer' },
    onSubmit: async (share) => {
      await inviteMember(share);
      form.setValue('email', '');
      Keyboard.dismiss();
    },
  });
  const selectedRole = form.values.role;

  return (
    <Card title={strings.share.inviteTitle}>
      {/* Autofill is off because it would offer the user's own address. */}
      <EmailField {...form.getFieldProps('email')} autoComplete="off" enterKeyHint="done" />
      <View role="radiogroup" aria-label={strings.share.role} style={styles.chips}>
        {SHARE_ROLES.map((role) => (
          <Chip
            key={role}
            role="radio"
            icon={ROLE_ICONS[role]}
            label={strings.share.roles[role].label}
            isSelected={role === selectedRole}
            onPress={() => form.setValue('role', role)}
          />
        ))}
      </View>
      <AppText variant="caption" color="mutedText">
        {strings.share.roles[selectedRole].description}
      </AppText>
      <FieldError message={form.formError} />
      <Button label={strings.share.invite} isBusy={form.isSubmitting} onPress={form.submit} />
      {recentEmails.length > 0 && (
        <>
          <AppText variant="caption" color="mutedText">
            {strings.share.formatRecentTitle(selectedRole)}
          </AppText>
          <View style={styles.chips}>
            {recentEmails.map((email) => (
              <InviteeChip
                key={email}
                email={email}
                onInvite={() => inviteMember({ email, role: selectedRole })}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

function InviteeChip({ email, onInvite }) {
  const [sendInvitation, isInviting] = useAsyncAction(onInvite);
  return (
    <Chip
      icon="add"
      label={email}
      aria-label={strings.share.formatInviteLabel(email)}
      isDisabled={isInviting}
      onPress={sendInvitation}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
