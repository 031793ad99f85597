// Tells the owner that a box created offline got another number, and offers to reprint its label.
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../locales';
import { dismissRenumberedBox, selectBoxById } from '../../store';
import Button from '../Button';
import Notice from '../Notice';
import NoticeActions from '../NoticeActions';

/** `otherBoxCount` is the number of renumbered boxes whose notices follow this one. */
export default function RenumberedBoxNotice({ boxId, previousNumber, otherBoxCount }) {
  const dispatch = useDispatch();
  const box = useSelector((state) => selectBoxById(state, boxId));
  const [dismissNotice] = useAsyncAction(() => dispatch(dismissRenumberedBox(boxId)));
  const { formatTitle, formatMessage, formatOtherCount, reprint } = strings.account.renumbered;
  const message = formatMessage(previousNumber);

  return (
    <Notice
      icon="pricetag"
      title={formatTitle(box.name, box.number)}
      message={otherBoxCount > 0 ? `${message} ${formatOtherCount(otherBoxCount)}` : message}
    >
      <NoticeActions>
        <Button variant="plain" isCompact label={strings.common.dismiss} onPress={dismissNotice} />
        <Button
          isCompact
          label={reprint}
          onPress={() => router.navigate({ pathname: '/labels', params: { boxId } })}
        />
      </NoticeActions>
    </Notice>
  );
}
