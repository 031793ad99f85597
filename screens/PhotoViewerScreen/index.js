// A box's photos at full size, with the contents scan for the one on screen.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import ScanContentsButton from '../../components/ScanContentsButton';
import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import StickyFooter from '../../components/StickyFooter';
import { hasPermission } from '../../domain/permissions';
import { strings } from '../../locales';
import { selectBoxById } from '../../store';
import PhotoPager from './PhotoPager';

export default function PhotoViewerScreen() {
  const { id, photoId } = useLocalSearchParams();
  const insets = useSafeAreaInsets();
  const box = useSelector((state) => selectBoxById(state, id));
  const photos = box?.status === 'active' ? box.photos : [];
  const [requestedIndex, setRequestedIndex] = useState(() =>
    photos.findIndex((photo) => photo.id === photoId),
  );
  // `photoId` may be unknown, and a sync may remove photos.
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));

  if (photos.length === 0) {
    return (
      <ScreenContainer>
        <ScreenHeader title={strings.boxDetail.photos} />
        <EmptyState icon="images-outline" title={strings.boxDetail.viewer.empty} />
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={strings.common.formatPhotoPosition(index + 1, photos.length)} />
      <PhotoPager photos={photos} index={index} onIndexChange={setRequestedIndex} />
      {hasPermission(box.role, 'edit') ? (
        <StickyFooter>
          <ScanContentsButton boxId={id} photoId={photos[index].id} variant="primary" />
        </StickyFooter>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </ScreenContainer>
  );
}
