// Box detail: everything about one box, read from the local copy.
import { router, useLocalSearchParams } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import { hasPermission } from '../../domain/permissions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../locales';
import { playLightHaptic } from '../../services/hapticFeedback';
import { selectBoxById, setFavorite } from '../../store';
import BoxContents from './BoxContents';
import MissingBox from './MissingBox';
import TrashedBox from './TrashedBox';

export default function BoxDetailScreen() {
  const { id } = useLocalSearchParams();
  const box = useSelector((state) => selectBoxById(state, id));

  return (
    <ScreenContainer>
      <ScreenHeader title={box ? strings.boxDetail.formatTitle(box.number) : strings.boxDetail.title}>
        {box?.status === 'active' && <HeaderActions box={box} />}
      </ScreenHeader>
      {box?.status === 'active' && <BoxContents key={id} box={box} />}
      {box?.status === 'trashed' && <TrashedBox box={box} />}
      {!box && <MissingBox key={id} boxId={id} />}
    </ScreenContainer>
  );
}

function HeaderActions({ box }) {
  const dispatch = useDispatch();
  const [toggleFavorite] = useAsyncAction(() => {
    playLightHaptic();
    return dispatch(setFavorite(box.id, !box.isFavorite));
  });

  return (
    <>
      <IconButton
        role="switch"
        aria-checked={box.isFavorite}
        icon={box.isFavorite ? 'star' : 'star-outline'}
        color={box.isFavorite ? 'warning' : 'text'}
        label={strings.boxDetail.favorite}
        onPress={toggleFavorite}
      />
      {hasPermission(box.role, 'edit') && (
        <IconButton
          icon="create-outline"
          label={strings.common.edit}
          onPress={() => router.navigate(`/box/${box.id}/edit`)}
        />
      )}
    </>
  );
}
