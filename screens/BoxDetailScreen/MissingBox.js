// The body of Box detail for an id that is not in the local copy. It unmounts if the lookup downloads the box.
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import Spinner from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { resolveBoxStatus } from '../../store/labelThunks';
import UnavailableBox from './UnavailableBox';

export default function MissingBox({ boxId }) {
  const dispatch = useDispatch();
  const [status, setStatus] = useState('pending');
  const [retryLookup, isRetrying] = useAsyncAction(() => dispatch(resolveBoxStatus(boxId)).then(setStatus));

  useEffect(() => {
    dispatch(resolveBoxStatus(boxId)).then(setStatus);
  }, [dispatch, boxId]);

  if (status === 'pending') return <Spinner size="large" style={styles.spinner} />;
  return <UnavailableBox status={status} isBusy={isRetrying} onAction={retryLookup} />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
