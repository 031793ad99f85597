// The text of every mail. Mails are plain text, so users' text is never interpreted as markup.
import { CODE_LIFETIME_MINUTES } from '../accounts/emailCodes.js';

const MAX_LISTED_ITEM_COUNT = 30;

const CODE_TEXT_BY_PURPOSE = {
  verification: { subject: 'Confirm your email for Underlid', action: 'confirm your email' },
  passwordReset: { subject: 'Reset your Underlid password', action: 'choose a new password' },
};

export function buildCodeMail({ email, purpose, code }) {
  const { subject, action } = CODE_TEXT_BY_PURPOSE[purpose];
  const lines = [
    `Your code is ${code}`,
    '',
    `Enter it in Underlid within ${CODE_LIFETIME_MINUTES} minutes to ${action}.`,
    "If you didn't ask for it, you can ignore this email.",
  ];
  return { to: email, subject, text: lines.join('\n') };
}

export function buildInvitationMail({ inviteeEmail, ownerEmail, boxName, role }) {
  const lines = [
    `${ownerEmail} shared the box "${boxName}" with you on Underlid.`,
    role === 'editor' ? "You can see and change what's inside." : "You can see what's inside.",
    '',
    `To open it, sign in to the Underlid app as ${inviteeEmail} and confirm that address.`,
  ];
  return { to: inviteeEmail, subject: 'A box was shared with you on Underlid', text: lines.join('\n') };
}

function formatItemLines(items) {
  if (items.length === 0) return ['No items are listed in this box.'];

  const lines = items.slice(0, MAX_LISTED_ITEM_COUNT).map(({ name, quantity }) => `- ${name} × ${quantity}`);
  if (items.length > lines.length) lines.push(`and ${items.length - lines.length} more`);
  return ["What's inside:", ...lines];
}

export function buildReminderMail({ id, email, boxName, boxNumber, locationName, note }, items) {
  const lines = [`Here is your reminder for box #${boxNumber}, ${boxName}.`, ''];
  if (locationName) lines.push(`Location: ${locationName}`, '');
  if (note) lines.push(`Note: ${note}`, '');
  lines.push(...formatItemLines(items));
  return { id: `reminder-${id}`, to: email, subject: `Reminder: ${boxName}`, text: lines.join('\n') };
}
