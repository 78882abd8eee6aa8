import { readKsefInvoice } from '@parafa/domain/ksefInvoice';
import { MAX_INVOICE_SIZE_BYTES } from '@parafa/domain/limits';
import { parseXml } from '@rgrove/parse-xml';

/**
 * Reads an XML file that is on the device, so it needs no connection.
 *
 * @param {import('../../platform/platformTypes').Files} files
 * @returns {Promise<{ invoice?: import('../../api/schema').Invoice, problem?: { code: string, field?: string } }>}
 */
export async function loadInvoice(files, { uri, sizeBytes }) {
  if (sizeBytes > MAX_INVOICE_SIZE_BYTES) return { problem: { code: 'file_too_large' } };
  const bytes = await files.readFile(uri).catch(() => null);
  return bytes ? readKsefInvoice(bytes, parseXml) : { problem: { code: 'file_unreadable' } };
}
