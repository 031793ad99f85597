// Strings of the Settings tab, the account notices and the list of rejected changes.
import { formatCount } from './formatCount.js';

export default {
  offline: 'Offline',
  formatVersion: (version) => `Underlid ${version}`,
  plan: {
    free: 'Free plan',
    benefits: 'Add reminders, receipts and manuals to your boxes',
  },
  verification: {
    title: 'Confirm your email',
    formatPrompt: (email) => `Enter the code we sent to ${email}`,
    reason: 'Shared boxes and reminders only reach a confirmed address.',
    confirm: 'Confirm email',
    changeEmail: 'Wrong address? Change it',
    postpone: 'Not now',
    done: 'Email confirmed',
  },
  renumbered: {
    formatTitle: (name, number) => `“${name}” is now box #${number}`,
    formatMessage: (previousNumber) =>
      `Another phone used #${previousNumber} first. A label you already printed still scans.`,
    formatOtherCount: (count) =>
      formatCount(count, 'more box has a new number.', 'more boxes have new numbers.'),
    reprint: 'Reprint label',
  },
  links: {
    title: 'Your boxes',
    labels: { title: 'Labels', subtitle: 'Print QR labels' },
    organize: { title: 'Organize', subtitle: 'Categories, locations and tags' },
    trash: { title: 'Trash', subtitle: 'Restore deleted boxes' },
  },
  sync: {
    title: 'Sync',
    formatPendingCount: (count) =>
      count === 0 ? 'No pending changes' : formatCount(count, 'pending change'),
    onlineHint: 'Changes sync on their own',
    offlineHint: "Changes sync when you're back online",
    start: 'Sync now',
    done: 'Sync finished',
    failed: { title: "Couldn't sync right now", message: 'Your changes are safe on this phone.' },
  },
  download: {
    title: 'Offline use',
    start: 'Download for offline',
    resume: 'Resume download',
    cancel: 'Cancel download',
    confirm: 'Download',
    progress: 'Download progress',
    phases: {
      incomplete: 'Keep everything on this phone',
      running: 'Downloading…',
      canceled: 'Download stopped',
      failed: "Download didn't finish",
      complete: 'Ready to use offline',
    },
    formatTotal: (fileCount, size) =>
      fileCount === 0 ? 'No photos or files yet' : `${size} of photos and files in total`,
    formatCompletion: (date) => `Last downloaded ${date}`,
    formatProgress: (downloadedSize, totalSize) => `${downloadedSize} of ${totalSize}`,
    formatUsage: (size) => `${size} used on this phone`,
    formatPromptTitle: (size) => `Download ${size}?`,
    formatPromptMessage: (totalSize) =>
      `Every box, photo and file will open without a connection. They take ${totalSize} in total.`,
  },
  signOut: {
    label: 'Sign out',
    syncing: 'Syncing first…',
    title: 'Sign out?',
    message: 'Your boxes stay in your account. Their copies on this phone are removed.',
    confirmWithLoss: 'Sign out anyway',
    formatLossMessage: (summary) => `You'll lose ${summary} if you sign out now.`,
    formatPendingCount: (count) => formatCount(count, 'unsent change'),
    formatRejectedCount: (count) => `${formatCount(count, 'change')} that couldn't sync`,
    formatDraftCount: (count) => formatCount(count, 'unsaved draft'),
    formatList: (parts) =>
      parts.length === 1 ? parts[0] : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`,
  },
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    formatMessage: (email) =>
      `This deletes ${email} with all of its boxes, photos and files, also for the people you share them with. It can't be undone.`,
    confirm: 'Delete forever',
    done: 'Account deleted',
    failed: "Couldn't delete your account",
  },
  rejected: {
    title: "Couldn't sync",
    formatCount: (count) => `${formatCount(count, 'change')} couldn't sync`,
    hint: 'Choose what to retry or discard',
    introduction: 'These changes are only on this phone. They stay here until you retry or discard them.',
    empty: { title: 'Nothing left to sort out', message: "A change that can't sync shows up here." },
    pending: { title: 'Waiting to sync', message: "A change that still can't sync comes back here." },
    retryAll: 'Retry all',
    discardAll: 'Discard all',
    formatDiscardTitle: (count) => (count === 1 ? 'Discard this change?' : `Discard ${count} changes?`),
    discardMessage: "This can't be undone.",
    discardBoxMessage: "A new box is discarded with everything you put in it. This can't be undone.",
    reasons: {
      deleted: 'It was deleted on another phone.',
      not_found: 'It no longer exists.',
      file_missing: 'The file is no longer on this phone.',
      internal_error: 'The server had a problem. Try again later.',
    },
    unknownReason: "The server didn't accept it.",
    descriptions: {
      box: { create: 'Create the box', update: "Edit the box's details", delete: 'Delete the box forever' },
      favorite: { create: 'Add to favorites', delete: 'Remove from favorites' },
      reminder: { update: 'Set the reminder', delete: 'Clear the reminder' },
      photo: { create: 'Add a photo', delete: 'Remove a photo' },
    },
    statusDescriptions: { trashed: 'Move the box to the trash', active: 'Restore the box' },
    formatRename: (name) => `Rename the box to “${name}”`,
    verbs: { create: 'Add', update: 'Edit', delete: 'Remove' },
    nouns: { item: 'item', attachment: 'file', category: 'category', location: 'location', tag: 'tag' },
    formatDescription: (verb, noun, name) => (name ? `${verb} ${noun} “${name}”` : `${verb} ${noun}`),
    formatQuantity: (quantity) => `Quantity: ${quantity}`,
    formatNote: (note) => `Note: ${note}`,
  },
};
