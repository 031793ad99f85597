// Scans a review's pending photos in turn while its screen is mounted, and returns whether one is running.
// Leaving the screen or canceling aborts the request. A photo that is still pending is scanned on return.
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { scanReviewPhoto } from '../store/reviewThunks';
import { useToast } from './useToast';

export function usePendingScan({ boxId, photos }) {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const photoId = photos.find(({ status }) => status === 'pending')?.id;

  useEffect(() => {
    if (!photoId) return undefined;
    const controller = new AbortController();
    dispatch(scanReviewPhoto({ boxId, photoId, signal: controller.signal })).catch(showError);
    return () => controller.abort();
  }, [dispatch, boxId, photoId, showError]);

  return photoId !== undefined;
}
