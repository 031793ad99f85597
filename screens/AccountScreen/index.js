// The Settings tab.
import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AccountNotices from '../../components/AccountNotices';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import OfflineIndicator from '../../components/OfflineIndicator';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenScrollView from '../../components/ScreenScrollView';
import TabHeader from '../../components/TabHeader';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { strings } from '../../locales';
import { selectUser } from '../../store';
import AccountDeletionRow from './AccountDeletionRow';
import LinksCard from './LinksCard';
import OfflineDownloadCard from './OfflineDownloadCard';
import ProfileCard from './ProfileCard';
import SignOutRow from './SignOutRow';
import SyncCard from './SyncCard';
import UpgradeBanner from './UpgradeBanner';

export default function AccountScreen() {
  const user = useSelector(selectUser);
  const tabBarInset = useTabBarInset();

  // The user is cleared at sign-out, one render before the navigator removes this screen.
  if (!user) return null;
  return (
    <ScreenContainer>
      <TabHeader title={strings.common.tabs.settings}>
        <OfflineIndicator />
      </TabHeader>
      <ScreenScrollView bottomInset={tabBarInset} contentStyle={styles.content}>
        <ProfileCard user={user} />
        <AccountNotices />
        {!user.isPro && <UpgradeBanner />}
        <LinksCard />
        <OfflineDownloadCard />
        <SyncCard />
        <Card>
          <SignOutRow />
          <Divider />
          <AccountDeletionRow email={user.email} />
        </Card>
        <AppText variant="caption" color="mutedText" style={styles.version}>
          {strings.account.formatVersion(Constants.expoConfig.version)}
        </AppText>
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4 },
  version: { textAlign: 'center' },
});
