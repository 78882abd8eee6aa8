import assert from 'node:assert/strict';

import { createAppProcess } from './createAppProcess.mjs';
import { createFaultInjector } from './createFaultInjector.mjs';
import { createIdGenerator } from './createIdGenerator.mjs';
import { startSession } from '../../server/src/modules/auth/tokens.js';
import { saveCredentials } from '../../src/session/credentials.js';
import { createFakeFiles } from '../platform/createFakeFiles.js';
import { createFakeNetwork } from '../platform/createFakeNetwork.js';
import { createFakeStorage } from '../platform/createFakeStorage.js';

/** A phone whose storage outlives the app's processes. `userId` is the user who holds it. */
export function createDevice({ server, transport }, name, firstUserId) {
  const adapters = {
    clock: server.clock,
    crypto: { generateId: createIdGenerator(name) },
    storage: createFakeStorage(),
    secureStore: createFakeStorage(),
    files: createFakeFiles(),
    network: createFakeNetwork(),
  };
  const faults = createFaultInjector(adapters.network);
  let userId = firstUserId;
  let app;

  const getSession = () => app.manager.getState().session;
  const getWriter = () => `${name}/${userId}`;

  function sendRequest(config) {
    const writer = getWriter();
    return faults.sendRequest(config, () => transport.deliverRequest(config, writer));
  }

  async function restartApp() {
    app?.kill();
    app = createAppProcess(adapters, sendRequest);
    app.manager.restoreSession();
    await transport.waitForIdle();
  }

  /** Skips the hosted page, whose password hash would take longer than the rest of the run. */
  async function signIn() {
    const keys = await adapters.storage.getAllKeys();
    const cacheKeys = keys.filter(key => key.startsWith('cache-'));
    assert.deepEqual(cacheKeys, [], `${name} has a stored cache while signed out`);

    const { accessToken, refreshToken } = startSession(server.database, userId, server.clock.now());
    const tokens = { accessToken, refreshToken };
    await saveCredentials(adapters, { baseUrl: server.url, workspace: 'test', userId, tokens });
    app.manager.restoreSession();
    await transport.waitForIdle();
  }

  /** Does what the user would until the app is open and signed in. */
  async function ensureSession() {
    while (!app || app.isKilled() || !getSession()) {
      const status = !app || app.isKilled() ? 'killed' : app.manager.getState().status;
      assert.notEqual(status, 'unreadable', `${name} cannot open its queue`);
      if (status === 'killed') await restartApp();
      else if (status === 'signedOut') await signIn();
      else await clearFaults();
    }
  }

  async function clearFaults() {
    faults.clearFaults();
    await transport.waitForIdle();
  }

  /** A kill can interrupt the sign-out, and then the first user is still signed in. */
  async function switchUser(nextUserId) {
    app.manager.signOut();
    await transport.waitForIdle();
    await clearFaults();
    if (app.isKilled()) await restartApp();
    if (app.manager.getState().status === 'signedOut') userId = nextUserId;
    await ensureSession();
  }

  return {
    name,
    adapters,
    getSession,
    getWriter,
    restartApp,
    ensureSession,
    switchUser,
    clearFaults,
    setFault: faults.setFault,
    killAfterSteps: stepCount => app.killAfterSteps(stepCount),
    killApp: () => app?.kill(),
  };
}
