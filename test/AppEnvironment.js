const { testEnvironment } = require('@react-native/jest-preset');
const { fork } = require('node:child_process');
const path = require('node:path');

const ENTRY_PATH = path.join(__dirname, 'server/runFakeServer.mjs');

// Jest kills a worker that is still alive 500 ms after its last file, and a natural exit takes longer
// than that to free a large heap. A leaked handle still prevents `beforeExit`, and is reported.
process.once('beforeExit', () => process.exit());

let child;

/** The child keeps the worker alive only while a command is pending. */
function sendCommand(command) {
  if (!child?.connected) child = fork(ENTRY_PATH, { execArgv: [] });
  child.unref();
  child.channel.ref();

  return new Promise((resolve, reject) => {
    const rejectOnExit = code => reject(new Error(`${ENTRY_PATH} exited with code=${code}`));
    child.once('exit', rejectOnExit);
    child.once('message', reply => {
      child.off('exit', rejectOnExit);
      child.channel.unref();
      resolve(reply);
    });
    child.send(command);
  });
}

/**
 * Jest reloads a test's modules for each file, but not its environment's. The fake server's process
 * therefore starts here, once for each worker, and `setUpTestServer` asks it for a new server.
 */
module.exports = class AppEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.fakeServerProcess = {
      startServer: () => sendCommand('start'),
      stopServer: () => sendCommand('stop'),
    };
  }
};
