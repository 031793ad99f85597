// The actions that the user's role allows on a box, as a row of tiles.
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { RADIUS, SHADOW } from '../../constants/Metrics';
import { hasPermission } from '../../domain/permissions';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';

export default function BoxActions({ box }) {
  const palette = usePalette();
  const { addItems, printLabel, share } = strings.boxDetail;
  const actions = [
    { permission: 'edit', icon: 'add-circle-outline', label: addItems, href: `/box/${box.id}/edit` },
    { permission: 'read', icon: 'print-outline', label: printLabel, href: `/labels?boxId=${box.id}` },
    { permission: 'share', icon: 'people-outline', label: share, href: `/box/${box.id}/share` },
  ].filter(({ permission }) => hasPermission(box.role, permission));

  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, href }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => router.navigate(href)}
          style={[styles.tile, { backgroundColor: palette.card }]}
        >
          <Icon name={icon} color="accent" />
          <AppText variant="badge" color="accentText" maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    paddingHorizontal: 4,
    paddingVertical: 9,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.section,
    alignItems: 'center',
    gap: 2,
  },
  label: { textAlign: 'center' },
});
