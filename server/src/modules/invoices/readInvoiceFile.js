import { readKsefInvoice } from '@parafa/domain/ksefInvoice';
import { parseXml } from '@rgrove/parse-xml';
import { readFile } from 'node:fs/promises';

/** Runs in a worker thread. */
export async function readInvoiceFile(filePath) {
  return readKsefInvoice(await readFile(filePath), parseXml);
}
