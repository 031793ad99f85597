// Strings of the Pro section, attachments, reminders and the Upgrade screen.
export default {};
