// The heading of one Pro feature, with a padlock while it is unavailable.
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { strings } from '../../../locales';

export default function FeatureHeader({ title, description, hasPro }) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          aria-level={2}
          aria-label={hasPro ? title : strings.pro.formatLockedFeature(title)}
          variant="groupCaption"
          color="mutedText"
        >
          {title}
        </AppText>
        {!hasPro && <Icon name="lock-closed" size={14} color="lock" />}
      </View>
      {Boolean(description) && (
        <AppText variant="secondary" color="mutedText">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
