// A mailer that records mails in memory.

export function createFakeMailer() {
  const mails = [];
  let isFailing = false;
  return {
    getMails: () => [...mails],
    setFailing(shouldFail) {
      isFailing = shouldFail;
    },
    async sendMail({ to, subject, text }) {
      if (isFailing) throw new Error('Injected mail failure');
      mails.push({ to, subject, text });
    },
  };
}
