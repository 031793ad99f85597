// Strings of the Pro section, attachments, reminders and the Upgrade screen.
import { MAX_ATTACHMENTS_PER_BOX } from '../../domain/limits.js';

export default {
  title: 'Underlid Pro',
  upgrade: 'Upgrade to Pro',
  ownerLacksPro: "These unlock when the box's owner has Pro.",
  formatLockedFeature: (title) => `${title}, locked`,
  benefits: {
    reminder: { title: 'Reminder', description: 'An email about a box on the day you choose' },
    attachments: { title: 'Attachments', description: 'Keep receipts, warranties and manuals' },
    members: {
      title: 'Shared boxes too',
      description: 'Your editors can attach files as well',
    },
  },
  reminder: {
    add: 'Add reminder',
    clear: 'Clear reminder',
    reschedule: 'Set a new date',
    date: 'Reminder date',
    note: 'Reminder note',
    notePlaceholder: 'Optional',
    schedule: 'The email goes out at 9:00 AM that day.',
    scheduleToday: "The email goes out at 9:00 AM, or right away if that's past.",
    requiresPro: 'Setting a reminder needs Pro. Clear it to save your other changes.',
    ownerOnly: "Only the box's owner can change the reminder.",
    states: {
      scheduled: 'Email at 9:00 AM',
      sent: 'Email sent',
      failed: "The email couldn't be sent",
      paused: "Won't be sent without Pro",
    },
  },
  attachments: {
    add: 'Add file',
    openHint: 'Opens the share sheet',
    requiresPro: 'Adding files needs Pro. Remove the new ones to save your other changes.',
    notOnDevice: "This file isn't on your phone yet.",
    uploadStates: { pending: 'Waiting to upload', failed: "Couldn't upload" },
    formatUsage: (count) => `${count} of ${MAX_ATTACHMENTS_PER_BOX} files, up to 20 MB each`,
    formatRemove: (fileName) => `Remove ${fileName}`,
  },
  purchase: {
    tagline: 'For boxes with dates and paperwork',
    freeFeatures: 'Boxes, labels, photo scanning and sharing stay free.',
    formatBuy: (price) => (price ? `Get Pro for ${price}` : 'Get Pro'),
    restore: 'Restore purchases',
    active: 'You have Pro. Thank you!',
    unavailable: "Purchases aren't available in this version. Ask whoever runs your server to turn on Pro.",
    failures: {
      billing_failed: "The store didn't complete that. You're still on the free plan.",
      purchase_not_found: 'No earlier purchase was found for this store account.',
      purchase_unconfirmed:
        "Your purchase is safe, but we couldn't turn on Pro yet. Check your connection, then tap Restore purchases.",
    },
  },
};
