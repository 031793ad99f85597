// The header button that discards a review, after a confirmation. Going back keeps the review instead.
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../locales';
import { navigateBack } from '../../services/navigation';
import { deleteReview } from '../../store/reviewThunks';

export default function DiscardReviewButton({ boxId }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, title, message } = strings.suggestions.discard;

  const [discardReview] = useAsyncAction(async () => {
    navigateBack();
    await dispatch(deleteReview(boxId));
  });

  return (
    <>
      <IconButton icon="trash-outline" size={22} label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="trash"
        title={title}
        message={message}
        confirmLabel={strings.common.discard}
        onConfirm={discardReview}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
