import { Piscina } from 'piscina';

import { ProblemError } from '../../http/errors.js';

const WORKER_IDLE_TIMEOUT_MS = 10_000;

/**
 * Parses in a worker thread, which starts on demand, so that a large invoice delays no other kind of
 * request. A second thread would add a heap of its own.
 */
export function createInvoiceParser() {
  const pool = new Piscina({
    filename: new URL('./readInvoiceFile.js', import.meta.url).href,
    name: 'readInvoiceFile',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  return async function parseInvoice(filePath) {
    const { invoice, problem } = await pool.run(filePath);
    if (invoice) return invoice;
    const { code, detail, field = 'file' } = problem;
    throw new ProblemError(code, detail, { errors: [{ field, code }] });
  };
}
