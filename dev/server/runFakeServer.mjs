// The entry of the child process that tests fork. It sends `{ url }` once it listens.
import { startFakeServer } from './startFakeServer.mjs';

const server = await startFakeServer();

// The IPC channel also closes when the parent crashes.
process.once('disconnect', async () => {
  await server.stop();
  process.exit();
});
process.send({ url: server.url });
