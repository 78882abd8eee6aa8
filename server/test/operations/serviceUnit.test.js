import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

function readText(relativePath) {
  return readFileSync(new URL(relativePath, import.meta.url), 'utf8');
}

function listFlags(command) {
  return command.split(' ').filter(argument => argument.startsWith('--'));
}

test('documents the service unit with the V8 flags of npm start', () => {
  const [unitCommand] = /^ExecStart=.*server\.js$/m.exec(readText('../../../docs/operations.md'));
  const { scripts } = JSON.parse(readText('../../package.json'));

  assert.deepEqual(listFlags(unitCommand), listFlags(scripts.start));
});
