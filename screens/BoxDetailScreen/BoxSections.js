// The sections below a box's items. An empty section is omitted.
import AppText from '../../components/AppText';
import AttachmentList from '../../components/AttachmentList';
import Card from '../../components/Card';
import ReminderSummary from '../../components/ReminderSummary';
import { strings } from '../../locales';
import BoxPhotos from './BoxPhotos';
import BoxQrCode from './BoxQrCode';
import BoxTerms from './BoxTerms';

export default function BoxSections({ box }) {
  return (
    <>
      {box.photos.length > 0 && <BoxPhotos boxId={box.id} photos={box.photos} />}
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
          <ReminderSummary boxId={box.id} reminder={box.reminder} />
        </Card>
      )}
      <BoxQrCode boxId={box.id} />
    </>
  );
}
