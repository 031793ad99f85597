// A mailer that records mails in memory.

export function createFakeMailer() {
  const mails = [];
  return {
    getMails: () => [...mails],
    async sendMail({ to, subject, text }) {
      mails.push({ to, subject, text });
    },
  };
}
