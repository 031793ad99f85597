// Messages that the store passes to the notify service.
import account from './account.js';

export default {
  formatSharedBox: (ownerEmail, boxName) => `${ownerEmail} shared “${boxName}” with you`,
  formatSharedBoxCount: (boxCount) => `${boxCount} boxes were shared with you`,
  formatRejectedCount: account.rejected.formatCount,
  formatReminderFailure: (boxName) => `The reminder email for “${boxName}” couldn't be sent`,
  offlineDownloadComplete: 'Your boxes are ready to use offline',
};
