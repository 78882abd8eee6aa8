import { toBooleanSql } from '../../db/jsonColumns.js';
import { listNewestFirst } from '../../db/pages.js';

const RATE_JSON = `json_object(
  'id', id, 'orgId', org_id, 'vehicle', vehicle, 'ratePerKm', rate_per_km, 'currency', currency,
  'validFrom', valid_from, 'active', ${toBooleanSql('active')}, 'createdAt', created_at,
  'updatedAt', updated_at)`;

const RATE_LIST = { entity: 'mileage_rate', recordSql: RATE_JSON, filters: {} };

export function findMileageRate(database, id) {
  return database.getJson(`SELECT ${RATE_JSON} FROM mileage_rates WHERE id = @id`, { id });
}

export function listMileageRates(database, user, query) {
  return listNewestFirst(database, user, RATE_LIST, query);
}

export function listAllMileageRates(database, orgId) {
  return database.getJson(
    `SELECT json_group_array(${RATE_JSON}) FROM mileage_rates WHERE org_id = @orgId`,
    { orgId },
  );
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
