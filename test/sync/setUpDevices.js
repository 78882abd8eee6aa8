import { waitFor } from '@testing-library/react-native';

import { createSessionManager } from '../../src/session/createSessionManager';
import { selectConfirmedTable, selectRecord } from '../../src/sync/overlay';
import { selectFailedSaves, selectPendingSaves } from '../../src/sync/queueSelectors';
import { createSignedInPlatform, signInOnPlatform } from '../app/createSignedInPlatform';

/** The app without its screens: the real session, store and sync engine on one test platform. */
export function createDevice(platform) {
  let manager = createSessionManager(platform);
  const getSession = () => manager.getState().session;
  const getState = () => getSession().store.getState();

  /** Resolves when the sync loop is idle. Retries do not wait for their backoff. */
  const syncNow = () => getSession().sync.syncNow();

  async function restart() {
    await manager.close();
    manager = createSessionManager(platform);
    await manager.restoreSession();
  }

  return {
    platform,
    restart,
    syncNow,
    getState,
    getSession,
    getSessionState: () => manager.getState(),
    signOut: () => manager.signOut(),
    close: () => manager.close(),
    async signIn(user) {
      await signInOnPlatform(platform, user);
      await restart();
      await syncNow();
    },
    goOffline: () => platform.network.setOnline(false),
    goOnline() {
      platform.network.setOnline(true);
      return syncNow();
    },
    save: (changes, options) =>
      getSession().sync.enqueueSave({ label: 'Test', changes: [changes].flat(), ...options }),
    getRecord: (entity, id) => selectRecord(getState(), entity, id),
    getConfirmedRecord: (entity, id) => selectConfirmedTable(getState(), entity)[id],
    listPendingSaves: () => selectPendingSaves(getState()),
    listFailedSaves: () => selectFailedSaves(getState()),
  };
}

/** Call it at the top of a test file. Returns `startDevice(user)`; each device stops after its test. */
export function setUpDevices(server) {
  let devices = [];

  afterEach(async () => {
    await Promise.all(devices.map(device => device.close()));
    devices = [];
  });

  return async function startDevice(user) {
    const device = createDevice(await createSignedInPlatform(server, user));
    devices.push(device);
    await device.restart();
    await device.syncNow();
    return device;
  };
}

export function waitForRequest(server, method, pathPrefix) {
  return waitFor(async () => {
    const requests = await server.listRequests();
    expect(
      requests.some(request => request.method === method && request.path.startsWith(pathPrefix)),
    ).toBe(true);
  });
}
