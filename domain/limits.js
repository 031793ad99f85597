// Limits that the app and the server both enforce.
export const MAX_NAME_LENGTH = 80;
export const MAX_BOX_NOTES_LENGTH = 2000;
export const MAX_ITEM_NOTE_LENGTH = 500;
export const MAX_REMINDER_NOTE_LENGTH = 500;
export const MAX_TAGS_PER_BOX = 50;

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 9999;

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const MAX_PHOTO_SIDE_PIXELS = 1568;
export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
export const MAX_ATTACHMENTS_PER_BOX = 10;

export const SCAN_TIMEOUT_MS = 30_000;
