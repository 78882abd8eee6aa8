export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;
export const MAX_IMPORT_UNPACKED_SIZE_BYTES = 50 * 1024 * 1024;
export const MAX_INVOICE_SIZE_BYTES = 3 * 1024 * 1024;
export const MAX_INVOICE_LINE_COUNT = 10_000;
export const MAX_PAGE_SIZE = 200;
export const MAX_CLAIM_LINE_COUNT = 200;
export const MAX_MENTION_COUNT = 20;
export const MAX_TEMPLATE_STEP_COUNT = 50;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;

/** The most recent records of an entity that a snapshot holds, beyond the user's open work. */
export function getSnapshotLimit(entity) {
  return { company: 5000, contact: 5000, document: 2000, product: 2000 }[entity] ?? 500;
}
