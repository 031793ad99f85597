// Messages for API and device error codes, for invalid form fields and for the full-screen error states.
import {
  MAX_ATTACHMENTS_PER_BOX,
  MAX_BOX_NOTES_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_QUANTITY,
  MAX_TAGS_PER_BOX,
  MIN_PASSWORD_LENGTH,
  MIN_QUANTITY,
} from '../../domain/limits.js';
import common from './common.js';

const NO_ACCESS_TITLE = "You don't have access to this box";

export default {
  unexpected: 'Something went wrong. Try again.',
  byCode: {
    network_error: common.needsConnection,
    timeout: common.needsConnection,
    storage_error: "Couldn't save on this phone. Free up some space and try again.",
    unauthenticated: 'Sign in again.',
    invalid_credentials: 'Wrong email or password.',
    invalid_code: 'That code is wrong or has expired.',
    invalid_due_date: 'Choose today or a later date.',
    email_taken: 'That email already has an account.',
    email_not_verified: 'Confirm your email address first.',
    own_email: "That's your own email address.",
    name_taken: 'That name is already in use.',
    forbidden: NO_ACCESS_TITLE,
    deleted: 'That has been deleted.',
    not_trashed: 'That box is no longer in the trash.',
    pro_required: 'This needs Underlid Pro.',
    attachment_limit: `A box can hold up to ${MAX_ATTACHMENTS_PER_BOX} files.`,
    file_too_large: 'File exceeds 20 MB',
    payload_too_large: 'That is too big to send.',
    image_too_large: 'That photo is too large.',
    unsupported_image: 'Choose a JPEG, PNG or WebP photo.',
    invalid_image: "That photo is damaged and can't be read.",
    rate_limited: 'Too many tries. Wait a few minutes and try again.',
    mail_unavailable: "The email couldn't be sent. Try again later.",
    purchase_rejected: "The purchase couldn't be confirmed.",
    billing_unavailable: "Purchases aren't available in this version.",
    apple_unavailable: "Sign in with Apple isn't set up on this server.",
  },
  invalidField: 'Check this field.',
  byField: {
    name: { required: 'Enter a name.', tooLong: `Use at most ${MAX_NAME_LENGTH} characters.` },
    notes: { tooLong: `Use at most ${MAX_BOX_NOTES_LENGTH} characters.` },
    note: { tooLong: 'That note is too long.' },
    tagIds: { invalid: `Choose at most ${MAX_TAGS_PER_BOX} tags.` },
    quantity: { invalid: `Enter a whole number from ${MIN_QUANTITY} to ${MAX_QUANTITY}.` },
    email: { required: 'Enter an email address.', invalid: 'Enter a valid email address.' },
    password: {
      required: 'Enter your password.',
      tooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
      tooLong: `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    },
    code: { invalid: 'Enter the 6-digit code.' },
  },
  noAccess: {
    title: NO_ACCESS_TITLE,
    message: 'Ask its owner to share it with you. It may also have been deleted.',
  },
  loadFailed: {
    title: "Couldn't open your boxes",
    message: "This phone's storage couldn't be read. Nothing has been changed.",
  },
  crashed: { title: 'Something went wrong', message: 'Your boxes are safe. Try again.' },
  notFound: { title: "That link doesn't lead anywhere", action: 'Go to Boxes' },
};
