// The notices about an unverified address, rejected changes and renumbered boxes.
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { strings } from '../../locales';
import { selectRejectedChanges, selectRenumberedBoxes, selectUser } from '../../store';
import EmailVerificationNotice from './EmailVerificationNotice';
import NoticeButton from './NoticeButton';
import RenumberedBoxNotice from './RenumberedBoxNotice';

export default function AccountNotices({ style }) {
  const user = useSelector(selectUser);
  const rejectedCount = useSelector((state) => selectRejectedChanges(state).length);
  const renumberedBoxes = useSelector(selectRenumberedBoxes, shallowEqual);
  const isUnverified = user?.isEmailVerified === false;

  if (!isUnverified && rejectedCount === 0 && renumberedBoxes.length === 0) return null;
  return (
    <View style={[styles.notices, style]}>
      {isUnverified && <EmailVerificationNotice email={user.email} />}
      {rejectedCount > 0 && (
        <NoticeButton
          tone="warning"
          title={strings.account.rejected.formatCount(rejectedCount)}
          subtitle={strings.account.rejected.hint}
          onPress={() => router.navigate('/rejected-changes')}
        />
      )}
      {renumberedBoxes.length > 0 && (
        <RenumberedBoxNotice {...renumberedBoxes[0]} otherBoxCount={renumberedBoxes.length - 1} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 8 },
});
