// Every screen and main dialog of the app, and how to reach it.
import { PHOTO_FILE } from './createFixtures.js';

const LONG_PRESS_MS = 700;

function pressButton(name, clickOptions) {
  return (page) => page.getByRole('button', { name, exact: true }).last().click(clickOptions);
}

function fillField(name, text) {
  return (page) => page.getByRole('textbox', { name, exact: true }).fill(text);
}

function selectRadio(name) {
  return (page) => page.getByRole('radio', { name }).click();
}

async function scanPhoto(page) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton('Scan contents with AI')(page),
  ]);
  await fileChooser.setFiles(PHOTO_FILE);
}

const getEmptyBoxId = ({ emptyBox }) => emptyBox.id;

/**
 * A state opens `route` as `accountName` (the owner by default; null is signed out), runs `steps`, and is
 * reached when `expectedText` is visible. `getId(fixtures)` replaces `[id]`, which defaults to the full box.
 */
export const SCREEN_STATES = {
  'Sign-in': { route: '/sign-in', accountName: null, expectedText: 'Forgot password?' },
  'Sign-up with errors': {
    route: '/sign-in',
    accountName: null,
    steps: [pressButton('Create an account'), pressButton('Create account')],
    expectedText: 'Enter an email address.',
  },
  'Password reset': { route: '/reset-password', accountName: null, expectedText: 'Send code' },
  'Password reset code': {
    route: '/reset-password',
    accountName: null,
    steps: [fillField('Email', 'name@example.com'), pressButton('Send code')],
    expectedText: 'New password',
  },

  Boxes: { route: '/', expectedText: 'Books' },
  'Boxes when empty': { route: '/', accountName: 'newUser', expectedText: 'No boxes yet' },
  'Sort dialog': { route: '/', steps: [pressButton(/^Sort by/)], expectedText: 'Favorites first' },
  'Box menu': {
    route: '/',
    steps: [pressButton(/^Kitchen/, { delay: LONG_PRESS_MS })],
    expectedText: 'Cancel',
  },
  'Email verification dialog': {
    route: '/',
    accountName: 'newUser',
    steps: [pressButton(/^Confirm your email/)],
    expectedText: '6-digit code',
  },

  Scan: { route: '/scan', expectedText: 'Point at a box label' },
  'Scan without camera permission': { route: '/scan', permissions: [], expectedText: 'Camera access is off' },
  'Box number dialog': {
    route: '/scan',
    steps: [pressButton('Type box number')],
    expectedText: 'Open a box by number',
  },

  Search: { route: '/search', expectedText: 'Which box is it in?' },
  'Search results': {
    route: '/search',
    steps: [fillField('Search all your boxes', 'kitchen')],
    expectedText: 'Kitchen light',
  },
  Location: { route: '/location/[id]', getId: ({ box }) => box.locationId, expectedText: '2 items' },

  'Box detail': { route: '/box/[id]', expectedText: 'Scanning this code' },
  'Box detail when empty': {
    route: '/box/[id]',
    getId: getEmptyBoxId,
    expectedText: 'Nothing in this box yet',
  },
  'Box detail for a viewer': {
    route: '/box/[id]',
    accountName: 'viewer',
    expectedText: 'Scanning this code',
  },
  'Box detail without access': {
    route: '/box/[id]',
    accountName: 'newUser',
    expectedText: "You don't have access",
  },
  Photos: { route: '/box/[id]/photos', expectedText: 'Photo 1 of 2' },

  'New box with errors': {
    route: '/box/new',
    accountName: 'newUser',
    steps: [pressButton('Add item'), pressButton('Save')],
    expectedText: 'Enter a name.',
  },
  'Box edit': { route: '/box/[id]/edit', expectedText: 'Reminder date' },
  'Unsaved changes dialog': {
    route: '/',
    steps: [pressButton('Add box'), fillField('Name', 'Toys'), pressButton('Back')],
    expectedText: 'Keep editing',
  },
  'Suggestion review': { route: '/box/[id]/edit', steps: [scanPhoto], expectedText: 'Already in the box' },
  'Suggestion review when empty': { route: '/box/[id]/suggestions', expectedText: 'No scan to review' },

  'Share box': { route: '/box/[id]/share', expectedText: 'People with access' },
  'Share box for a viewer': {
    route: '/box/[id]/share',
    accountName: 'viewer',
    expectedText: 'Only the owner',
  },
  'Member dialog': {
    route: '/box/[id]/share',
    steps: [pressButton(/^viewer@/)],
    expectedText: 'Remove access',
  },

  Labels: { route: '/labels', expectedText: 'Select all' },
  'Label sheet preview': {
    route: '/labels',
    steps: [pressButton('Select all'), pressButton('Preview 2 labels')],
    expectedText: 'Share PDF',
  },
  'Thermal label preview': {
    route: '/labels',
    steps: [pressButton('Select all'), pressButton('Preview 2 labels'), selectRadio('Thermal')],
    expectedText: 'Printer not listed?',
  },

  Organize: { route: '/organize', expectedText: 'Categories' },
  'Tag dialog': { route: '/organize', steps: [pressButton(/^Edit Fragile/)], expectedText: 'Edit tag' },
  Trash: { route: '/trash', expectedText: 'Restore' },
  'Delete forever dialog': {
    route: '/trash',
    steps: [pressButton(/^Delete forever/)],
    expectedText: 'Cancel',
  },
  Upgrade: { route: '/upgrade', accountName: 'newUser', expectedText: 'Restore purchases' },

  'Settings on the free plan': {
    route: '/settings',
    accountName: 'newUser',
    expectedText: 'used on this phone',
  },
  'Settings with Pro': { route: '/settings', expectedText: 'used on this phone' },
  'Offline download dialog': {
    route: '/settings',
    steps: [pressButton('Download for offline')],
    expectedText: 'Cancel',
  },
  'Sign-out dialog': { route: '/settings', steps: [pressButton('Sign out')], expectedText: 'Cancel' },
  'Account deletion dialog': {
    route: '/settings',
    steps: [pressButton('Delete account')],
    expectedText: 'Cancel',
  },
  'Rejected changes': {
    route: '/',
    steps: [
      pressButton(/^Books/, { delay: LONG_PRESS_MS }),
      pressButton('Favorite'),
      pressButton(/couldn't sync/),
    ],
    expectedText: 'Add to favorites',
  },
  'Rejected changes when empty': { route: '/rejected-changes', expectedText: 'Nothing left' },
  'Unknown link': { route: '/unknown', expectedText: 'Go to Boxes' },
};
