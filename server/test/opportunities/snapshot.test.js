import { getSnapshotLimit } from '@parafa/domain/limits';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createOpportunity } from '../../src/modules/opportunities/service.js';
import { createTeam } from '../support/createTeam.js';
import { createUserContext } from '../support/createUserContext.js';
import { createCompany } from '../support/records.js';
import { pullChanges } from '../support/sync.js';

const SNAPSHOT_LIMIT = getSnapshotLimit('opportunity');

for (const [stage, expectedCount] of [
  ['lead', SNAPSHOT_LIMIT + 1],
  ['won', SNAPSHOT_LIMIT],
]) {
  test(`puts ${expectedCount} of ${SNAPSHOT_LIMIT + 1} opportunities with stage=${stage} in a snapshot`, async t => {
    const { server, employee } = await createTeam(t);
    const { id: companyId } = await createCompany(employee);
    const context = createUserContext(server, employee);
    for (let index = 0; index <= SNAPSHOT_LIMIT; index += 1) {
      createOpportunity(context, {
        id: randomUUID(),
        companyId,
        title: 'Chairs',
        value: '1.00',
        stage,
      });
    }

    const { changes } = await pullChanges(employee);

    assert.equal(changes.filter(change => change.entity === 'opportunity').length, expectedCount);
  });
}
