// Sends a mail whose failure or delay must not affect the response.

export function sendMailInBackground({ mailer, reportError }, mail) {
  mailer.sendMail(mail).catch((error) => reportError(`Sending mail "${mail.subject}" failed`, error));
}
