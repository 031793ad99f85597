// What the Boxes tab shows without any box: the first pull in progress, its failure, or an empty account.
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Spinner from '../../components/Spinner';
import { strings } from '../../locales';
import { runSyncCycle, selectHasSynced, selectIsSyncing } from '../../store';

export default function EmptyInventory() {
  const dispatch = useDispatch();
  const hasSynced = useSelector(selectHasSynced);
  const isSyncing = useSelector(selectIsSyncing);
  const { empty, loading, loadFailed } = strings.boxList;

  if (hasSynced) {
    return (
      <EmptyState icon="cube-outline" title={empty.title} message={empty.message}>
        <Button icon="add" label={empty.action} onPress={() => router.navigate('/box/new')} />
      </EmptyState>
    );
  }

  if (isSyncing) {
    return (
      <View style={styles.loading}>
        <Spinner size="large" />
        <AppText color="mutedText">{loading}</AppText>
      </View>
    );
  }

  return (
    <EmptyState icon="cloud-offline-outline" {...loadFailed}>
      <Button variant="tinted" label={strings.common.retry} onPress={() => dispatch(runSyncCycle())} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 16 },
});
