import { moveToEndOfChangeLog } from '../../db/changeLog.js';
import { ENTITY_TABLES } from '../../db/entityTables.js';
import { reindexContact } from '../contacts/repository.js';
import { reindexDocument } from '../documents/repository.js';
import { reindexOpportunity } from '../opportunities/repository.js';

const NAME_HOLDERS = [
  { entity: 'contact', column: 'company_id', reindexRecord: reindexContact },
  { entity: 'document', column: 'counterparty_id', reindexRecord: reindexDocument },
  { entity: 'opportunity', column: 'company_id', reindexRecord: reindexOpportunity },
];

/** These records carry their company's name, in the search index and on each device. */
export function propagateCompanyName(database, { orgId, id: companyId }) {
  for (const { entity, column, reindexRecord } of NAME_HOLDERS) {
    const sql = `SELECT id FROM ${ENTITY_TABLES[entity]} WHERE ${column} = @companyId`;
    for (const id of database.getValues(sql, { companyId })) {
      reindexRecord(database, id);
      moveToEndOfChangeLog(database, { orgId, entity, id });
    }
  }
}
