import assert from 'node:assert/strict';

import { assertCacheEqualsServer, assertChangesSettled } from './assertions.mjs';
import { createBackup, DEVICE_COMMANDS, SERVER_COMMANDS } from './commands.mjs';
import { createDevice } from './createDevice.mjs';
import { createModel } from './createModel.mjs';
import { createTransport } from './createTransport.mjs';
import { USER_IDS } from './seedOrganisation.mjs';

async function runCommand(simulation, command) {
  const { type, deviceIndex, fault, killStepCount } = command;
  if (type in SERVER_COMMANDS) {
    SERVER_COMMANDS[type](simulation, command);
    return;
  }

  const device = simulation.devices[deviceIndex];
  await device.ensureSession();
  if (fault) device.setFault(fault);
  if (killStepCount !== null) device.killAfterSteps(killStepCount);
  await DEVICE_COMMANDS[type]({ ...simulation, device }, command);
  await simulation.transport.waitForIdle();
}

async function removeFaults(device) {
  device.killAfterSteps(Infinity);
  await device.clearFaults();
  device.adapters.network.setOnline(true);
}

/** The sync can find the session expired. The next sign-in syncs again. */
async function syncDevice({ transport }, device) {
  await device.ensureSession();
  device.getSession().sync.syncNow();
  await transport.waitForIdle();
  await device.ensureSession();
}

async function assertCacheConverged(simulation, device) {
  await syncDevice(simulation, device);
  assertCacheEqualsServer(simulation.server, device);

  device.adapters.network.setOnline(false);
  await device.restartApp();
  assertCacheEqualsServer(simulation.server, device);
  device.adapters.network.setOnline(true);
  await simulation.transport.waitForIdle();
}

/** Signs in each user who saved on `device`, so that their queue is sent too. */
async function assertQueuesSettled(simulation, device) {
  const authorIds = simulation.model
    .listSavedChanges()
    .filter(saved => saved.writer.startsWith(device.name))
    .map(saved => saved.userId);
  const outcomes = [];
  for (const userId of new Set(authorIds)) {
    if (userId !== device.getSession().userId) await device.switchUser(userId);
    outcomes.push(...(await assertChangesSettled(simulation.model, device)));
  }
  return outcomes;
}

/** Runs the commands, ends all faults, and asserts the guarantees. Returns each change's outcome. */
export async function runScenario(server, { firstUsers, pageSize, commands }) {
  await server.resetData();
  const model = createModel(server.database);
  const transport = createTransport({ model, pageSize });
  const devices = firstUsers.map((user, index) =>
    createDevice({ server, transport }, `device-${index}`, USER_IDS[user]),
  );
  const simulation = {
    server,
    model,
    transport,
    devices,
    backups: [createBackup({ server, model })],
  };

  try {
    for (const device of devices) await device.ensureSession();
    for (const command of commands) await runCommand(simulation, command);
    for (const device of devices) {
      await removeFaults(device);
      await transport.waitForIdle();
      await syncDevice(simulation, device);
    }

    // The caches go first, because a user switch would replace them with new snapshots.
    for (const device of devices) await assertCacheConverged(simulation, device);
    const outcomes = [];
    for (const device of devices) outcomes.push(...(await assertQueuesSettled(simulation, device)));
    assert.deepEqual(model.violations, []);
    return outcomes;
  } finally {
    devices.forEach(device => device.killApp());
    await transport.waitForIdle();
  }
}
