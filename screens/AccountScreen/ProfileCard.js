// The signed-in account and its plan.
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { strings } from '../../locales';

export default function ProfileCard({ user }) {
  return (
    <Card style={styles.card}>
      <IconTile icon="person" size={52} style={styles.avatar} />
      <View style={styles.details}>
        <AppText variant="bodyStrong">{user.displayName ?? user.email}</AppText>
        {Boolean(user.displayName) && (
          <AppText variant="secondary" color="mutedText">
            {user.email}
          </AppText>
        )}
        {user.isPro ? (
          <Badge tone="success" icon="diamond" label={strings.pro.title} style={styles.badge} />
        ) : (
          <Badge label={strings.account.plan.free} style={styles.badge} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  avatar: { borderRadius: 26 },
  details: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: 4 },
});
