// A local SMTP server that passes each parsed mail to a callback instead of delivering it.
import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** If `onMail` throws, the SMTP server rejects that mail. */
export async function startMailCatcher(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  // A client that disconnects during a mail emits an error, which must not end the process.
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
