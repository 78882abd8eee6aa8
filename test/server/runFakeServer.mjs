// The entry of the child process that a Jest worker forks. It runs one server at a time.
import { startFakeServer } from '../../dev/server/startFakeServer.mjs';
import { createRequestValidator } from '../../server/src/http/createRequestValidator.js';

// Compiling the OpenAPI schemas is slow, so all servers share them.
const requestValidator = createRequestValidator();
let server = null;

async function stopServer() {
  await server?.stop();
  server = null;
}

process.on('message', async command => {
  await stopServer();
  if (command === 'start') server = await startFakeServer({ requestValidator });
  process.send({ url: server?.url });
});

// The IPC channel closes when the worker exits or crashes.
process.once('disconnect', async () => {
  await stopServer();
  process.exit();
});
