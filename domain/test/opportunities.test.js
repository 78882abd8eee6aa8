import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildOpportunity, editOpportunity, sumByCurrency } from '../src/opportunities.js';
import { ACTOR } from './support/fixtures.js';

function buildLead() {
  return buildOpportunity(
    { title: 'Chairs', companyId: 'company-1', value: '10.00', currency: 'PLN' },
    ACTOR,
  );
}

test('records a stage change once when it is applied twice', () => {
  const moved = editOpportunity(buildLead(), { stage: 'proposal' }, ACTOR);

  assert.deepEqual(editOpportunity(moved, { stage: 'proposal' }, ACTOR), moved);
});

test('keeps the approval when the same value is written another way', () => {
  const approved = { ...buildLead(), approvalStatus: 'approved' };

  assert.equal(editOpportunity(approved, { value: '10' }, ACTOR).approvalStatus, 'approved');
});

test('sums each currency apart', () => {
  const opportunities = [
    { value: '0.10', currency: 'PLN' },
    { value: '7.00', currency: 'EUR' },
    { value: '0.20', currency: 'PLN' },
  ];

  assert.deepEqual(sumByCurrency(opportunities, 'PLN'), [
    { currency: 'PLN', amount: '0.30' },
    { currency: 'EUR', amount: '7.00' },
  ]);
});

test('orders the totals by code after the main currency', () => {
  const opportunities = ['USD', 'PLN', 'EUR'].map(currency => ({ value: '1.00', currency }));

  const currencies = sumByCurrency(opportunities, 'PLN').map(total => total.currency);

  assert.deepEqual(currencies, ['PLN', 'EUR', 'USD']);
});
