import { buildClaim, upsertLine } from '@parafa/domain/claims';
import { MAX_CLAIM_LINE_COUNT } from '@parafa/domain/limits';
import { randomUUID } from 'node:crypto';

import { prepareLineSave } from './claimSaves';
import { getDefaultValues } from './lineFormValues';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { setUpDevices } from '../../../test/sync/setUpDevices';

const server = setUpTestServer();
const startDevice = setUpDevices(server);

test('the queue takes two offline edits of every line of the longest claim', async () => {
  const { employee } = await server.createTeam();
  const device = await startDevice(employee);
  const defaults = { today: '2027-01-08', currency: 'PLN', categoryId: randomUUID() };
  const values = { ...getDefaultValues(defaults), description: 'Lunch with the supplier' };
  const lines = Array.from({ length: MAX_CLAIM_LINE_COUNT }, () => ({
    id: randomUUID(),
    date: defaults.today,
    categoryId: defaults.categoryId,
    description: values.description,
    amountGross: '40.00',
  }));
  const emptyClaim = buildClaim({ id: randomUUID(), title: 'Trade fair', currency: 'PLN' }, {});
  const claim = lines.reduce((current, line) => upsertLine(current, line), emptyClaim);
  device.goOffline();

  for (const line of [...lines, ...lines]) {
    await device.save(prepareLineSave(claim, line).changes, { form: { values } });
  }

  expect(device.listPendingSaves()).toHaveLength(2 * MAX_CLAIM_LINE_COUNT);
});
