// Stores picked images. If that fails, a toast offers to retry, so the photo need not be taken again.
import { useDispatch } from 'react-redux';

import { strings } from '../locales';
import { importPickedImages } from '../store/photoRequestThunks';
import { getErrorMessage } from '../utils/getErrorMessage';
import { useToast } from './useToast';

/** Returns `importImages(request, { images, errors })`, which calls `onImported` once `images` are stored. */
export function usePhotoImport(onImported) {
  const dispatch = useDispatch();
  const { showToast } = useToast();

  return async function importImages(request, { images, errors = [] }) {
    if (errors.length > 0) {
      const title = strings.boxEdit.photos.formatFailedCount(errors.length);
      showToast({ title, message: getErrorMessage(errors[0]), tone: 'danger' });
    }
    if (images.length === 0) return;
    try {
      await dispatch(importPickedImages(request, images));
      onImported?.();
    } catch (error) {
      const action = { label: strings.common.retry, onPress: () => importImages(request, { images }) };
      showToast({ title: getErrorMessage(error), tone: 'danger', action });
    }
  };
}
