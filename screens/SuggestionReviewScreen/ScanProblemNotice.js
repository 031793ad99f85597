// Shows why a photo has no suggestions, with Retry if the error is retryable.
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import ScrollTarget from '../../components/ScrollTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../locales';
import { describeScanProblem } from '../../utils/review/describeScanProblem';

export default function ScanProblemNotice({ photo, editor }) {
  const { photos, rows } = editor;
  const problem = describeScanProblem(photo, rows);
  useAnnouncement(problem?.title);
  if (!problem) return null;

  const position = strings.common.formatPhotoPosition(photos.indexOf(photo) + 1, photos.length);
  const message = photos.length > 1 ? `${position}. ${problem.message}` : problem.message;

  function retryScan() {
    editor.showPhoto(photo.id);
    editor.changePhoto(photo.id, { status: 'pending' });
  }

  return (
    <ScrollTarget revealRequest={problem.title}>
      <Notice tone={problem.tone} icon={problem.icon} title={problem.title} message={message}>
        {problem.canRetry && (
          <ButtonRow>
            <Button isCompact icon="refresh" label={strings.common.retry} onPress={retryScan} />
            <Button
              variant="secondary"
              isCompact
              label={strings.suggestions.addManually}
              onPress={() => editor.addManualRow()}
            />
          </ButtonRow>
        )}
      </Notice>
    </ScrollTarget>
  );
}
