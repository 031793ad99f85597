// The attachments of the box being edited. Without Pro they can be opened and removed, but not added.
import AttachmentList from '../../../components/AttachmentList';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import { PRO_BENEFITS } from '../../../constants/ProBenefits';
import { useAttachmentPicker } from '../../../hooks/useAttachmentPicker';
import { strings } from '../../../locales';
import FeatureHeader from './FeatureHeader';

export default function AttachmentSection({ hasPro, attachments, error, onAdd, onRemove }) {
  const { title, description } = PRO_BENEFITS.attachments;
  const { add, formatUsage } = strings.pro.attachments;
  const { pickAttachment, isPicking, errorMessage, clearError } = useAttachmentPicker(
    attachments.length,
    onAdd,
  );

  function handleRemove(attachmentId) {
    clearError();
    onRemove(attachmentId);
  }

  return (
    <>
      <FeatureHeader
        title={title}
        description={hasPro && attachments.length > 0 ? formatUsage(attachments.length) : description}
        hasPro={hasPro}
      />
      <AttachmentList attachments={attachments} onRemove={handleRemove} />
      <FieldError message={error ?? errorMessage} />
      {hasPro && (
        <Button
          variant="tinted"
          isCompact
          icon="attach"
          label={add}
          isBusy={isPicking}
          onPress={pickAttachment}
        />
      )}
    </>
  );
}
