// The text and appearance of each reason why a label or a link opens no box.
import { strings } from '../../locales/index.js';

const APPEARANCES_BY_STATUS = {
  pending: {},
  foreign: { tone: 'warning', icon: 'qr-code-outline' },
  forbidden: { tone: 'danger', icon: 'lock-closed-outline' },
  unverified: { tone: 'danger', icon: 'lock-closed-outline' },
  trashed: { tone: 'warning', icon: 'trash-outline', actionLabel: strings.common.restore },
  offline: { tone: 'neutral', icon: 'cloud-offline-outline', actionLabel: strings.common.retry },
  noCode: { tone: 'warning', icon: 'image-outline' },
  invalidPhoto: { tone: 'danger', icon: 'image-outline' },
};

/** Returns `{ title, message?, tone?, icon?, actionLabel? }`. A trashed `box` is named. */
export function describeScanOutcome(status, box) {
  const description = { ...APPEARANCES_BY_STATUS[status], ...strings.labelScan.outcomes[status] };
  if (status === 'trashed' && box) return { ...description, message: strings.labelScan.formatBoxTitle(box) };
  return description;
}
