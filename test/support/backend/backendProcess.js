// Entry point of the child process that startBackend forks: exposes createTestBackend over IPC.
import { createTestBackend } from '../createTestBackend.js';

const backend = await createTestBackend();

process.on('message', async ({ callId, method, args }) => {
  const reply = await backend[method](...args).then(
    (result) => ({ callId, result }),
    (error) => ({ callId, errorMessage: error.stack }),
  );
  if (process.connected) process.send(reply);
});

process.once('disconnect', async () => {
  await backend.close();
  process.exit();
});

process.send({ url: backend.url, directUrl: backend.directUrl });
