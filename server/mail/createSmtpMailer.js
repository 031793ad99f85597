// Sends mail through the SMTP server named in the settings.
import { createTransport } from 'nodemailer';

// Shorter than the reminder job's claim, so that a stalled attempt ends before it is repeated.
const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const senderDomain = /@([\w.-]+)>?\s*$/.exec(mailFrom)?.[1] ?? 'localhost';

  return {
    /** Mails with the same `id` get the same Message-ID, so that a mailbox can discard a repeat. */
    async sendMail({ id, to, subject, text }) {
      const messageId = id && `<${id}@${senderDomain}>`;
      await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text, messageId });
    },
  };
}
