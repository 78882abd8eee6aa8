import { Piscina } from 'piscina';

import { ImportFileError } from './ImportFileError.js';

/** Stops a workbook that passes the size checks and is still huge in memory. */
const WORKER_HEAP_LIMIT_MB = 1024;

/**
 * Parses in a worker thread, so that a large file delays no other kind of request. The thread ends
 * with its last file, which frees its heap before the rows are imported.
 */
export function createImportParser() {
  const pool = new Piscina({
    filename: new URL('./readImportFile.js', import.meta.url).href,
    name: 'readImportFile',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 0,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
  });

  return async function parseImportFile(options) {
    const { problem, ...file } = await pool.run(options).catch(error => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new ImportFileError(
        'unpacked_file_too_large',
        `file needs more than ${WORKER_HEAP_LIMIT_MB} MB of memory`,
      );
    });
    if (problem) throw new ImportFileError(problem.code, problem.detail, problem);
    return file;
  };
}
