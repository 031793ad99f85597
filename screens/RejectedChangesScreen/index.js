// The changes that the server rejected, each of which the user can retry or discard.
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import StickyFooter from '../../components/StickyFooter';
import { CARD_GAP, GUTTER } from '../../constants/Metrics';
import { isBoxCreation } from '../../domain/applyChange';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../locales';
import { navigateBack } from '../../services/navigation';
import {
  discardRejectedChange,
  retryRejectedChange,
  selectPendingChangeCount,
  selectRejectedChanges,
} from '../../store';
import RejectedChangeCard from './RejectedChangeCard';

const messages = strings.account.rejected;

export default function RejectedChangesScreen() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const changes = useSelector(selectRejectedChanges);
  const hasPendingChanges = useSelector((state) => selectPendingChangeCount(state) > 0);
  // `changes` outlives `isVisible`, so the dialog keeps its text while it fades out.
  const [prompt, setPrompt] = useState({ isVisible: false, changes: [] });

  const [retryChanges] = useAsyncAction(async (selectedChanges) => {
    for (const { id } of selectedChanges) await dispatch(retryRejectedChange(id));
  });
  const [discardChanges] = useAsyncAction(async () => {
    for (const { id } of prompt.changes) await dispatch(discardRejectedChange(id));
  });
  const showDiscardPrompt = (selectedChanges) => setPrompt({ isVisible: true, changes: selectedChanges });

  return (
    <ScreenContainer>
      <ScreenHeader title={messages.title} />
      <FlatList
        data={changes}
        renderItem={({ item }) => (
          <RejectedChangeCard
            change={item}
            onRetry={() => retryChanges([item])}
            onDiscard={() => showDiscardPrompt([item])}
          />
        )}
        ListHeaderComponent={
          changes.length > 0 && (
            <AppText variant="secondary" color="mutedText">
              {messages.introduction}
            </AppText>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={hasPendingChanges ? 'cloud-upload-outline' : 'cloud-done-outline'}
            {...(hasPendingChanges ? messages.pending : messages.empty)}
          >
            <Button label={strings.common.goBack} onPress={navigateBack} />
          </EmptyState>
        }
        contentContainerStyle={[styles.list, { paddingBottom: GUTTER + insets.bottom }]}
      />
      {changes.length > 1 && (
        <StickyFooter>
          <ButtonRow>
            <Button
              variant="secondary"
              label={messages.discardAll}
              onPress={() => showDiscardPrompt(changes)}
            />
            <Button label={messages.retryAll} onPress={() => retryChanges(changes)} />
          </ButtonRow>
        </StickyFooter>
      )}
      <ConfirmDialog
        isVisible={prompt.isVisible}
        icon="trash"
        title={messages.formatDiscardTitle(prompt.changes.length)}
        message={prompt.changes.some(isBoxCreation) ? messages.discardBoxMessage : messages.discardMessage}
        confirmLabel={strings.common.discard}
        onConfirm={discardChanges}
        onClose={() => setPrompt({ ...prompt, isVisible: false })}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: GUTTER, gap: CARD_GAP },
});
