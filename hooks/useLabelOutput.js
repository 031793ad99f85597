// Prints or shares laid-out labels as a PDF.
import { strings } from '../locales';
import { printDocument, shareDocument } from '../services/printing';
import { buildLabelHtml } from '../utils/labels/buildLabelHtml';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

export function useLabelOutput({ template, pages }) {
  const { showToast } = useToast();
  const showFailure = () => showToast({ title: strings.labels.outputFailed, tone: 'danger' });

  async function buildDocument() {
    // Lets the button show its busy state before encoding blocks the thread.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    return {
      html: buildLabelHtml({ template, pages }),
      page: template.page,
      title: strings.labels.documentTitle,
    };
  }

  const [printLabels, isPrinting] = useAsyncAction(() => buildDocument().then(printDocument), showFailure);
  const [shareLabels, isSharing] = useAsyncAction(() => buildDocument().then(shareDocument), showFailure);

  return { printLabels, shareLabels, isPrinting, isSharing };
}
