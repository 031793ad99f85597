// Offers to resume each unsaved box form and unfinished review. Renders nothing when there is none.
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import NoticeActions from '../../components/NoticeActions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../locales';
import { openBoxForm, openReview } from '../../services/navigation';
import { selectDrafts } from '../../store';
import { selectBoxForm, selectFormBox } from '../../store/boxFormThunks';
import { deleteFormAndReview, selectReview } from '../../store/reviewThunks';
import { getEditRestriction } from '../../utils/getEditRestriction';

function selectDraftBoxIds(state) {
  const boxIds = Object.values(selectDrafts(state)).map(({ data }) => data.boxId);
  return [...new Set(boxIds)].filter(Boolean);
}

function getTitle(form) {
  const { reviewTitle, newBoxTitle, formTitle } = strings.boxEdit.draft;
  if (!form) return reviewTitle;
  return form.isNew ? newBoxTitle : formTitle;
}

export default function DraftNotice({ style }) {
  const boxIds = useSelector(selectDraftBoxIds, shallowEqual);
  const isFocused = useIsFocused();

  // A draft that is being edited changes on each keystroke, while this screen is hidden behind the form.
  if (!isFocused) return null;
  return boxIds.map((boxId) => <BoxDraftNotice key={boxId} boxId={boxId} style={style} />);
}

function BoxDraftNotice({ boxId, style }) {
  const dispatch = useDispatch();
  const form = useSelector((state) => selectBoxForm(state, boxId));
  const hasReview = useSelector((state) => selectReview(state, boxId) !== undefined);
  const box = useSelector((state) => selectFormBox(state, { boxId, isNew: form?.isNew }));
  const [isConfirming, setIsConfirming] = useState(false);
  const [discardDrafts] = useAsyncAction(() => dispatch(deleteFormAndReview(boxId)));
  const { resume, discardTitle, discardMessage } = strings.boxEdit.draft;

  function resumeDrafts() {
    if (form) openBoxForm(form);
    if (hasReview) openReview({ boxId, destination: form ? 'form' : 'box' });
  }

  // A trashed box's draft is hidden until Restore. That of any other uneditable box can only be discarded.
  const restriction = getEditRestriction(box);
  if (restriction === 'trashed') return null;
  return (
    <Notice
      icon={form ? 'create' : 'sparkles'}
      title={getTitle(form)}
      message={restriction ? strings.boxEdit.notEditable[restriction].title : (form?.fields.name ?? box.name)}
      style={style}
    >
      <NoticeActions>
        <Button
          variant="plain"
          isCompact
          label={strings.common.discard}
          onPress={() => setIsConfirming(true)}
        />
        {!restriction && <Button isCompact label={resume} onPress={resumeDrafts} />}
      </NoticeActions>
      <ConfirmDialog
        isVisible={isConfirming}
        title={discardTitle}
        message={discardMessage}
        confirmLabel={strings.common.discard}
        onConfirm={discardDrafts}
        onClose={() => setIsConfirming(false)}
      />
    </Notice>
  );
}
