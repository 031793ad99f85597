// Keeps the sizes of the offline download current while the calling screen has focus.
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { measureOfflineDownload, selectActiveBoxes, selectOfflineDownload } from '../store';

/** Returns `[sizes, measureSizes]`. `sizes` is the result of `measureOfflineDownload`, or null if unknown. */
export function useOfflineDownloadSizes() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const boxes = useSelector(selectActiveBoxes);
  const status = useSelector((state) => selectOfflineDownload(state).status);
  const [sizes, setSizes] = useState(null);

  const measureSizes = useCallback(
    () =>
      dispatch(measureOfflineDownload()).then((result) => {
        setSizes(result);
        return result;
      }),
    [dispatch],
  );

  useEffect(() => {
    if (isFocused) measureSizes().catch(() => setSizes(null));
  }, [measureSizes, isFocused, boxes, status]);

  return [sizes, measureSizes];
}
