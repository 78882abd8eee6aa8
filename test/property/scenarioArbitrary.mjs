import fc from 'fast-check';

import { FAULT_KINDS } from './createFaultInjector.mjs';
import { SAVE_BUILDERS } from './saveBuilders.mjs';
import { USER_IDS } from './seedOrganisation.mjs';

const DEVICE_COUNT = 3;

const user = fc.constantFrom(...Object.keys(USER_IDS));
// The admin makes the role and manager changes, so their own role stays.
const changedUser = user.filter(name => name !== 'admin');
const entity = fc.constantFrom('company', 'document', 'expense_claim', 'process', 'task');
const choice = fc.nat(11);

const fault = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  skipCount: fc.nat(2),
  isPersistent: fc.boolean(),
});

/** Present in about one command of `period`, and shrinks to null. */
function defineOccasional(arbitrary, period) {
  return fc.oneof(
    { withCrossShrink: true },
    { arbitrary: fc.constant(null), weight: period - 1 },
    { arbitrary, weight: 1 },
  );
}

function defineCommand(weight, type, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

/** The fault and the kill are set before the command runs, and can take effect in a later one. */
function defineDeviceCommand(weight, type, fields) {
  return defineCommand(weight, type, {
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    ...fields,
    fault: defineOccasional(fault, 3),
    killStepCount: defineOccasional(fc.nat(15), 7),
  });
}

const operation = fc.constantFrom(...Object.keys(SAVE_BUILDERS));
const command = fc.oneof(
  defineDeviceCommand(56, 'save', { operation, choice, user }),
  defineDeviceCommand(10, 'sync', { repeatCount: fc.constantFrom(1, 6) }),
  defineDeviceCommand(8, 'setOnline', { isOnline: fc.boolean() }),
  defineDeviceCommand(3, 'readList', { entity }),
  defineDeviceCommand(3, 'readRecord', { entity, choice }),
  defineDeviceCommand(4, 'clearFaults'),
  defineDeviceCommand(3, 'restart'),
  defineDeviceCommand(3, 'switchUser', { user }),
  defineCommand(3, 'expireTokens', { token: fc.constantFrom('access', 'access', 'refresh') }),
  defineCommand(2, 'changeRole', {
    user: changedUser,
    role: fc.constantFrom('employee', 'approver', 'admin'),
  }),
  defineCommand(2, 'changeManager', { user: changedUser, manager: fc.option(user) }),
  defineCommand(2, 'changeFinancePermission', {
    user: changedUser,
    canManageFinance: fc.boolean(),
  }),
  defineCommand(2, 'backUp'),
  defineCommand(1, 'restore'),
);

export const scenarioArbitrary = fc.noBias(
  fc.record({
    firstUsers: fc.array(user, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
    // The smaller size makes a snapshot take several pages.
    pageSize: fc.constantFrom(200, 200, 8),
    commands: fc.array(command, { maxLength: 60, size: 'max' }),
  }),
);
