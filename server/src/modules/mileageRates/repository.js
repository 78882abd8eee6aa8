import { listNewestFirst } from '../../db/pages.js';

const SELECT_RATE = `
  SELECT id, org_id AS orgId, vehicle, rate_per_km AS ratePerKm, currency, valid_from AS validFrom,
    active, created_at AS createdAt, updated_at AS updatedAt
  FROM mileage_rates`;

function toRate(row) {
  return { ...row, active: Boolean(row.active) };
}

const RATE_LIST = { entity: 'mileage_rate', selectSql: SELECT_RATE, toRecord: toRate, filters: {} };

export function findMileageRate(database, id) {
  const row = database.getRow(`${SELECT_RATE} WHERE id = @id`, { id });
  return row && toRate(row);
}

export function listMileageRates(database, user, query) {
  return listNewestFirst(database, user, RATE_LIST, query);
}

export function listAllMileageRates(database, orgId) {
  return database.getRows(`${SELECT_RATE} WHERE org_id = @orgId`, { orgId }).map(toRate);
}

export function saveMileageRate(database, rate) {
  database.execute(
    `INSERT INTO mileage_rates (id, org_id, vehicle, rate_per_km, currency, valid_from, active, created_at)
     VALUES (@id, @orgId, @vehicle, @ratePerKm, @currency, @validFrom, @active, @createdAt)
     ON CONFLICT (id) DO UPDATE SET vehicle = @vehicle, rate_per_km = @ratePerKm,
       valid_from = @validFrom, active = @active`,
    { ...rate, active: Number(rate.active) },
  );
}

export function deleteMileageRateRow(database, id) {
  database.execute('DELETE FROM mileage_rates WHERE id = @id', { id });
}
