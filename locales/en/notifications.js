// Messages that the store passes to the notify service.
export default {
  boxShared: (ownerEmail, boxName) => `${ownerEmail} shared “${boxName}” with you`,
  boxesShared: (boxCount) => `${boxCount} boxes were shared with you`,
  changesRejected: (changeCount) =>
    changeCount === 1 ? "1 change couldn't sync" : `${changeCount} changes couldn't sync`,
  reminderFailed: (boxName) => `The reminder email for “${boxName}” couldn't be sent`,
  offlineDownloadComplete: 'Your boxes are ready to use offline',
};
