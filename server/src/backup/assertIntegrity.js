import { BackupError } from './BackupError.js';

export function assertIntegrity(connection) {
  const result = connection.pragma('integrity_check', { simple: true });
  if (result !== 'ok') throw new BackupError(`${connection.name} fails integrity_check: ${result}`);
}
