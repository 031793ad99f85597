// The sections below a box's items. An empty section is omitted.
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import AttachmentList from '../../components/AttachmentList';
import Card from '../../components/Card';
import ReminderSummary from '../../components/ReminderSummary';
import { strings } from '../../locales';
import { selectBoxById } from '../../store';
import BoxPhotos from './BoxPhotos';
import BoxQrCode from './BoxQrCode';
import BoxTerms from './BoxTerms';

export default function BoxSections({ boxId }) {
  const box = useSelector((state) => selectBoxById(state, boxId));

  return (
    <>
      {box.photos.length > 0 && <BoxPhotos boxId={boxId} photos={box.photos} />}
      <BoxTerms box={box} />
      {Boolean(box.notes) && (
        <Card title={strings.boxDetail.notes}>
          <AppText selectable>{box.notes}</AppText>
        </Card>
      )}
      {box.attachments.length > 0 && (
        <Card title={strings.boxDetail.attachments}>
          <AttachmentList attachments={box.attachments} />
        </Card>
      )}
      {box.reminder && (
        <Card title={strings.boxDetail.reminder}>
          <ReminderSummary boxId={boxId} reminder={box.reminder} />
        </Card>
      )}
      <BoxQrCode boxId={boxId} />
    </>
  );
}
