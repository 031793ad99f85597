// The body of Box detail for a box in the trash.
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { restoreBox } from '../../store';
import UnavailableBox from './UnavailableBox';

export default function TrashedBox({ box }) {
  const dispatch = useDispatch();
  const [handleRestore, isRestoring] = useAsyncAction(() => dispatch(restoreBox(box.id)));
  return <UnavailableBox status="trashed" box={box} isBusy={isRestoring} onAction={handleRestore} />;
}
