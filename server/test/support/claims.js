import { randomUUID } from 'node:crypto';

import { createTeam } from './createTeam.js';

export function postCategory(client, fields) {
  return client.post('/expense-categories', { id: randomUUID(), name: 'Meals', ...fields });
}

export function postRate(client, fields) {
  const rate = { id: randomUUID(), vehicle: 'Car', ratePerKm: '1.15', validFrom: '2023-01-17' };
  return client.post('/mileage-rates', { ...rate, ...fields });
}

export async function createRate(admin, fields) {
  return (await postRate(admin, fields).expect(201)).body;
}

export function postClaim(client, lines, fields) {
  return client.post('/expenses', { id: randomUUID(), title: 'Trade fair', lines, ...fields });
}

export async function createClaim(client, lines, fields) {
  return (await postClaim(client, lines, fields).expect(201)).body;
}

export function postClaimCommand(client, claim, action, body = {}) {
  return client.post(`/expenses/${claim.id}/${action}`, body);
}

export async function runClaimCommand(client, claim, action, body) {
  return (await postClaimCommand(client, claim, action, body).expect(200)).body;
}

/** A team with one category, and builders for its lines and claims. */
export async function createClaimTeam(t) {
  const team = await createTeam(t);
  const category = (await postCategory(team.admin).expect(201)).body;

  function buildLine(fields) {
    const line = { id: randomUUID(), date: '2027-01-08', categoryId: category.id };
    return { ...line, amountGross: '40.00', ...fields };
  }

  function buildMileageLine(rate, fields) {
    const trip = { kind: 'mileage', route: 'Poznań – Konin', distanceKm: '139' };
    return buildLine({ ...trip, mileageRateId: rate.id, ...fields });
  }

  async function submitClaim(client = team.employee, lines = [buildLine()]) {
    return runClaimCommand(client, await createClaim(client, lines), 'submit');
  }

  async function approveClaim() {
    return runClaimCommand(team.approver, await submitClaim(), 'approve');
  }

  return { ...team, category, buildLine, buildMileageLine, submitClaim, approveClaim };
}
