import { companyImporter } from './companyImporter.js';
import { contactImporter } from './contactImporter.js';
import { productImporter } from './productImporter.js';
import { userImporter } from './userImporter.js';

/**
 * @typedef {object} Importer
 * @property {boolean} [hasRowReferences] Whether a row can refer to another. If not, `acceptedRecords`
 *   has null values, to save memory.
 * @property {(context, input, acceptedRecords: Map<string, object>) => { record: object, errors: object[] }} prepareRecord
 *   Resolves references and applies the form's rules. `acceptedRecords` has the file's earlier rows by duplicate key.
 * @property {(record) => import('./duplicateKeys.js').DuplicateKeys} getDuplicateKeys
 * @property {(context, record, acceptedRecords: Map<string, object>) => boolean} isStored Whether `record` duplicates a stored record.
 * @property {(context, record) => void} createRecord The service that the form's request runs.
 */

/** @type {Record<string, Importer>} */
export const IMPORTERS = {
  companies: companyImporter,
  contacts: contactImporter,
  products: productImporter,
  users: userImporter,
};
