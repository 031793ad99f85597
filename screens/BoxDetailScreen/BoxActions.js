// The actions that the user's role allows on a box, as a row of tiles.
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { RADIUS, SHADOW } from '../../constants/Metrics';
import { useServices } from '../../contexts/ServicesContext';
import { hasPermission } from '../../domain/permissions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import { updateBoxForm } from '../../store/boxFormThunks';
import { addRecords, createBlankItem } from '../../utils/boxForm';

export default function BoxActions({ boxId, role }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const { createId } = useServices();
  const { addItems, printLabel, share } = strings.boxDetail;

  const [openBlankItem] = useAsyncAction(async () => {
    const item = createBlankItem(createId());
    await dispatch(updateBoxForm({ boxId, isNew: false }, (form) => addRecords(form, 'items', [item])));
    router.navigate(`/box/${boxId}/edit?focusedItemId=${item.id}`);
  });
  const openLabels = () => router.navigate(`/labels?boxId=${boxId}`);
  const openSharing = () => router.navigate(`/box/${boxId}/share`);

  const actions = [
    { permission: 'edit', icon: 'add-circle-outline', label: addItems, onPress: openBlankItem },
    { permission: 'read', icon: 'print-outline', label: printLabel, onPress: openLabels },
    { permission: 'share', icon: 'people-outline', label: share, onPress: openSharing },
  ].filter(({ permission }) => hasPermission(role, permission));

  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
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
