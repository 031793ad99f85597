// Formats the warning about the changes and drafts that signing out would delete.
import { strings } from '../locales/index.js';

const messages = strings.account.signOut;

/** Returns null if all counts are 0. */
export function describeUnsyncedChanges({ pendingCount, rejectedCount, draftCount }) {
  const parts = [];
  if (pendingCount > 0) parts.push(messages.formatPendingCount(pendingCount));
  if (rejectedCount > 0) parts.push(messages.formatRejectedCount(rejectedCount));
  if (draftCount > 0) parts.push(messages.formatDraftCount(draftCount));
  return parts.length > 0 ? messages.formatLossMessage(messages.formatList(parts)) : null;
}
