import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTemporaryDirectory } from './childProcesses.js';
import { readImportFile } from '../../src/modules/imports/parser/readImportFile.js';
import { unpackRows } from '../../src/modules/imports/rowChunks.js';

/** Parses `content` as the worker thread does, for an organisation whose currency is PLN. */
export async function readImportContent(t, content, kind = 'companies') {
  const filePath = path.join(createTemporaryDirectory(t), 'import');
  await writeFile(filePath, content);
  const options = { filePath, kind, encoding: 'utf-8', requestedMapping: {}, currency: 'PLN' };
  const { rowChunks = [], ...file } = await readImportFile(options);
  return { ...file, rows: [...unpackRows(rowChunks)] };
}
