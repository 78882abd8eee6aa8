// `node --test` starts a process for each file, and loading the server and compiling the OpenAPI
// schemas takes longer than most files' tests. This runs every file in one process.
import { readdirSync } from 'node:fs';

const testPaths = readdirSync(import.meta.dirname, { recursive: true })
  .filter(filePath => filePath.endsWith('.test.js'))
  .sort();

for (const testPath of testPaths) await import(`./${testPath}`);
