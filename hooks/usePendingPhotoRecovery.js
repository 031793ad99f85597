// On mount, delivers the photos that were picked while Android had destroyed the app.
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { getPendingImages } from '../services/photoPicker';
import { takeInterruptedPhotoRequest } from '../store/photoRequestThunks';
import { usePhotoImport } from './usePhotoImport';
import { useToast } from './useToast';

export function usePendingPhotoRecovery() {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const importImages = usePhotoImport();

  const recoverPhotos = useEffectEvent(async () => {
    const request = await dispatch(takeInterruptedPhotoRequest());
    if (request) await importImages(request, await getPendingImages());
  });

  useEffect(() => {
    recoverPhotos().catch(showError);
  }, [showError]);
}
