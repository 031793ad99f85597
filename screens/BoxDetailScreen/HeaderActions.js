// The Favorite and Edit buttons in the header of Box detail.
import { router } from 'expo-router';
import { memo } from 'react';
import { useDispatch } from 'react-redux';

import IconButton from '../../components/IconButton';
import { hasPermission } from '../../domain/permissions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../locales';
import { playLightHaptic } from '../../services/hapticFeedback';
import { setFavorite } from '../../store';

function HeaderActions({ boxId, role, isFavorite }) {
  const dispatch = useDispatch();
  const [toggleFavorite] = useAsyncAction(() => {
    playLightHaptic();
    return dispatch(setFavorite(boxId, !isFavorite));
  });

  return (
    <>
      <IconButton
        role="switch"
        aria-checked={isFavorite}
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'warning' : 'text'}
        label={strings.boxDetail.favorite}
        onPress={toggleFavorite}
      />
      {hasPermission(role, 'edit') && (
        <IconButton
          icon="create-outline"
          label={strings.common.edit}
          onPress={() => router.navigate(`/box/${boxId}/edit`)}
        />
      )}
    </>
  );
}

export default memo(HeaderActions);
