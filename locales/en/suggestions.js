// Strings of photo scanning and of the review of its suggestions.
import common from './common.js';

const { formatItemCount } = common;

export default {
  scan: 'Scan contents with AI',
  scanFromLibrary: 'Scan a photo from library',
  scanAdvice: 'Spread things out so each one is in view.',
  offlineAdvice: "You can scan a saved photo once you're online.",
  resume: 'Continue your scan',
  title: 'Review items',
  scanning: 'Looking for items…',
  photoLabel: 'Your photo, with an outline around each suggested item',
  nextPhotoHint: 'Shows the next photo',
  enlargePhoto: 'Enlarge photo',
  shrinkPhoto: 'Shrink photo',
  hints: {
    idle: 'Missed something? Tap it in the photo.',
    highlighted: 'Something else in there? Tap it.',
    naming: 'Naming that…',
  },
  point: {
    notNamed: "Couldn't name that",
    formatAlreadyListed: (name) => `Already listed as ${name}`,
    typeName: 'Type it',
    formatCounted: (name) => `Counted as ${name}`,
    changeName: 'Change',
  },
  formatFoundHeading: (count) => `Found ${formatItemCount(count)}`,
  uncertainHeading: 'Might also be there',
  onlyUncertainHeading: 'Might be there',
  alternativesPrefix: 'or',
  formatHighlightLabel: (number, name) => `${number}: Show ${name} in the photo`,
  formatExistingBadge: (quantity) => `Already in the box × ${quantity}`,
  formatPhotoCountBadge: (count, photoCount) => (photoCount === 2 ? 'In both photos' : `In ${count} photos`),
  formatReplaceQuantity: (quantity) => `Update to ${quantity}`,
  formatSumQuantity: (quantity) => `Add up to ${quantity}`,
  formatAddQuantity: (quantity) => `Add ${quantity} more`,
  addManually: 'Add manually',
  typeItem: 'Type an item',
  addPhoto: 'Add another photo',
  addPhotoFromLibrary: 'Add another photo from library',
  keepPhoto: 'Keep as a box photo',
  formatKeepPhoto: (number) => `Keep photo ${number} as a box photo`,
  confirm: {
    pending: 'Add items',
    formatPhotosOnly: (count) => (count === 1 ? 'Add the photo only' : 'Add the photos only'),
    formatAdd: (count) => `Add ${formatItemCount(count)}`,
    formatUpdate: (count) => `Update ${formatItemCount(count)}`,
    formatAddAndUpdate: (addedCount, updatedCount) =>
      `Add ${formatItemCount(addedCount)}, update ${updatedCount}`,
  },
  confirmed: {
    formatAdded: (count) => `${formatItemCount(count)} added`,
    updated: 'Box updated',
  },
  discard: {
    label: 'Discard scan',
    title: 'Discard this scan?',
    message: 'Nothing from it will be added to the box.',
  },
  noReview: { title: 'No scan to review', message: 'Open a box and scan its contents to start one.' },
  problems: {
    nothingFound: {
      title: 'Nothing found',
      message: 'Spread things out in good light and add another photo, or tap a thing to name it.',
    },
    failed: {
      title: "Couldn't detect items – add them manually",
      message: 'Your photo is safe. You can also try again.',
    },
    offline: {
      title: common.needsConnection,
      message: "Your photo is safe. Try again when you're back online.",
    },
    loading: {
      title: 'Photo scanning is still getting ready',
      message: 'Your photo is safe. Try again in a minute.',
    },
    unavailable: {
      title: "Photo scanning isn't available right now",
      message: 'Your photo is safe. Try again later, or type the items.',
    },
    busy: { title: 'Photo scanning is busy', message: 'Other photos are ahead of yours. Try again shortly.' },
    canceled: { title: 'Scan canceled', message: 'Scan this photo again, or type the items.' },
  },
};
