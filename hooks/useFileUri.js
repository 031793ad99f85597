// Resolves a stored photo or thumbnail to a local URI, downloading it if necessary.
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { loadFile, selectIsOnline } from '../store';

/** Returns `{ uri, hasFailed }`. A failed download is retried when the connection state changes. */
export function useFileUri(kind, id) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!id) return undefined;
    let isCurrent = true;
    dispatch(loadFile({ kind, id })).then(
      (uri) => isCurrent && setResult({ id, uri }),
      () => isCurrent && setResult({ id, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, kind, id, isOnline]);

  return result.id === id ? result : {};
}
