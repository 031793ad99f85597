// Strings of the Scan tab.
import common from './common.js';
import errors from './errors.js';

export default {
  aimHint: 'Point at a box label',
  moveHint: 'Move the label into the frame',
  formatOpenBox: ({ number, name }) => `Open #${number} ${name}`,
  formatBoxOpened: ({ number, name }) => `Opened box ${number}, ${name}`,
  controls: {
    number: { caption: 'Number', label: 'Type box number' },
    photo: { caption: 'Photo', label: 'Pick a photo of the label' },
    zoom: { caption: 'Zoom', label: 'Zoom' },
    torch: { caption: 'Light', label: 'Flashlight' },
  },
  outcomes: {
    pending: { title: 'Looking up this box…' },
    foreign: { title: 'Not a box label', message: 'Look for the label with a box number.' },
    forbidden: errors.noAccess,
    unverified: {
      title: errors.byCode.forbidden,
      message: 'If it was shared with you, confirm your email on the Boxes tab first.',
    },
    trashed: { title: 'This box is in your trash' },
    offline: { title: "This box isn't on this phone yet", message: 'Connect to look it up.' },
    noCode: { title: 'No label found in that photo', message: 'Try a closer photo, or type the box number.' },
    invalidPhoto: { title: "Couldn't read that photo", message: 'Try another one, or type the box number.' },
  },
  formatBoxTitle: ({ number, name }) => `#${number} ${name}`,
  permission: {
    title: common.cameraDenied,
    message: 'Underlid needs the camera to read box labels. You can also type a box number or pick a photo.',
    allow: 'Allow camera',
    browserInstructions: "Allow the camera in this site's settings, next to the address bar.",
  },
  cameraFailed: {
    title: "The camera didn't start",
    message: 'Another app may be using it. You can also type a box number or pick a photo.',
  },
  numberDialog: {
    title: 'Open a box by number',
    field: 'Box number',
    placeholder: 'The large number on the label',
    submit: 'Open box',
    invalid: 'Enter the number on the label, such as 7.',
    formatNotFound: (number) => `There is no box #${number} on this phone.`,
    formatChoice: (count) => `${count} boxes have this number. Which one?`,
    ownBox: 'Your box',
    ownTrashedBox: 'In your trash',
  },
};
