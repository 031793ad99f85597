// The actions that a box card offers through its menu, its swipe and the screen reader.
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { hasPermission } from '../domain/permissions';
import { strings } from '../locales';
import { restoreBox, setFavorite, trashBox } from '../store';
import { useToast } from './useToast';

/**
 * Returns a stable `getActions(box)`, which lists the ActionSheet options that the user's role allows. An
 * option's `name` is its permission. The trash option's `onPress` resolves to whether the box was trashed.
 */
export function useBoxCardActions() {
  const dispatch = useDispatch();
  const { showToast, showError } = useToast();

  return useCallback(
    (box) => {
      async function moveToTrash() {
        try {
          await dispatch(trashBox(box.id));
        } catch (error) {
          showError(error);
          return false;
        }
        showToast({
          title: strings.boxList.trashed,
          message: box.name,
          tone: 'neutral',
          icon: 'trash-outline',
          action: {
            label: strings.common.undo,
            onPress: () => dispatch(restoreBox(box.id)).catch(showError),
          },
        });
        return true;
      }

      const labels = strings.boxList.actions;
      const actions = [
        {
          name: 'edit',
          label: labels.edit,
          icon: 'create-outline',
          onPress: () => router.navigate(`/box/${box.id}/edit`),
        },
        {
          name: 'favorite',
          label: box.isFavorite ? labels.unfavorite : labels.favorite,
          icon: box.isFavorite ? 'star' : 'star-outline',
          onPress: () => dispatch(setFavorite(box.id, !box.isFavorite)).catch(showError),
        },
        {
          name: 'trash',
          label: labels.trash,
          icon: 'trash-outline',
          isDestructive: true,
          onPress: moveToTrash,
        },
      ];
      return actions.filter((action) => hasPermission(box.role, action.name));
    },
    [dispatch, showError, showToast],
  );
}
