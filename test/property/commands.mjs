import assert from 'node:assert/strict';

import { SAVE_BUILDERS } from './saveBuilders.mjs';
import { USER_IDS } from './seedOrganisation.mjs';
import { markRestored } from '../../server/src/backup/markRestored.js';
import { ProblemError } from '../../server/src/http/errors.js';
import { updateUser } from '../../server/src/modules/users/service.js';
import { selectRecord, selectRecords } from '../../src/sync/overlay.js';

const MINUTE_MS = 60_000;
const TOKEN_EXPIRY_MS = { access: 16 * MINUTE_MS, refresh: 91 * 24 * 60 * MINUTE_MS };

function chooseRecord({ store, userId }, { entity, filter = () => true }, choice) {
  const records = selectRecords(store.getState(), entity)
    .filter(record => filter(record, userId))
    .sort((first, second) => first.id.localeCompare(second.id));
  return records[choice % records.length];
}

/** Returns undefined when the device shows no record that the operation applies to. */
function buildRequest(device, { operation, choice, user }) {
  const session = device.getSession();
  const builder = SAVE_BUILDERS[operation];
  const record = builder.entity && chooseRecord(session, builder, choice);
  if (builder.entity && !record) return undefined;

  const { crypto, files } = device.adapters;
  const id = crypto.generateId();
  const text = `Text ${id}`;
  const input = {
    id,
    text,
    choice,
    userId: session.userId,
    otherUserId: USER_IDS[user],
    generateId: crypto.generateId,
    findRecord: (entity, recordId) => selectRecord(session.store.getState(), entity, recordId),
    pickFile: () => ({
      ...files.createCacheFile({ fileName: 'a.pdf', mimeType: 'application/pdf', bytes: text }),
      fileKey: crypto.generateId(),
    }),
  };
  const request = builder.buildRequest(input, record);
  return request && { ...request, label: operation, form: { values: { text } } };
}

/** The model learns of a save only when the app confirms it, which a killed app never does. */
async function saveChanges({ model, device }, command) {
  const request = buildRequest(device, command);
  if (!request) return;

  const { sync, store, userId } = device.getSession();
  const writer = device.getWriter();
  const saveId = await sync.enqueueSave(request);
  const entries = store
    .getState()
    .queue.pendingChanges.filter(entry => entry.saveId === saveId && entry.entity !== 'file');
  assert.equal(entries.length, request.changes.length);
  request.changes.forEach((change, index) =>
    model.recordSavedChange({ id: entries[index].id, writer, userId, change, request }),
  );
}

function changeUser({ server, model }, user, fields) {
  const context = server.createUserContext(USER_IDS.admin);
  try {
    server.database.runTransaction(() => updateUser(context, USER_IDS[user], fields));
  } catch (error) {
    // The server refuses some generated changes, such as a cycle of managers.
    if (!(error instanceof ProblemError)) throw error;
  }
  model.recordWrites();
}

export function createBackup({ server, model }) {
  return { image: server.database.connection.serialize(), timeline: model.copyTimeline() };
}

/** Each takes `(simulation, command)`. `simulation.device` is the command's device, open and signed in. */
export const DEVICE_COMMANDS = {
  save(simulation, command) {
    saveChanges(simulation, command).catch(error => simulation.model.violations.push(error.stack));
  },
  async sync({ device, transport }, { repeatCount }) {
    for (let index = 0; index < repeatCount; index += 1) {
      device.getSession()?.sync.syncNow();
      await transport.waitForIdle();
    }
  },
  readList({ device }, { entity }) {
    Promise.allSettled([device.getSession().sync.fetchPage(entity, {})]);
  },
  readRecord({ device }, { entity, choice }) {
    const session = device.getSession();
    const record = chooseRecord(session, { entity }, choice);
    if (record) Promise.allSettled([session.sync.fetchRecord(entity, record.id)]);
  },
  setOnline: ({ device }, { isOnline }) => device.adapters.network.setOnline(isOnline),
  clearFaults: ({ device }) => device.clearFaults(),
  restart: ({ device }) => device.restartApp(),
  switchUser: ({ device }, { user }) => device.switchUser(USER_IDS[user]),
};

export const SERVER_COMMANDS = {
  expireTokens: ({ server }, { token }) => server.advanceClock(TOKEN_EXPIRY_MS[token]),
  changeRole: (simulation, { user, role }) => changeUser(simulation, user, { role }),
  changeManager: (simulation, { user, manager }) =>
    changeUser(simulation, user, { managerId: USER_IDS[manager] ?? null }),
  changeFinancePermission: (simulation, { user, canManageFinance }) =>
    changeUser(simulation, user, { canManageFinance }),
  backUp(simulation) {
    simulation.backups.push(createBackup(simulation));
  },
  restore({ server, model, backups }) {
    const { image, timeline } = backups.at(-1);
    server.advanceClock(MINUTE_MS);
    server.loadDatabaseImage(image);
    markRestored(server.database, server.clock.now());
    model.restoreTimeline(timeline);
    model.recordWrites();
  },
};
