import { buildDocument } from '../../src/documents.js';
import { advanceProcess, buildProcess } from '../../src/processes.js';

export const ACTOR = { userId: 'anna', now: '2027-01-12T09:00:00.000Z' };

export function createDocument(fields) {
  const input = { id: 'document', title: 'Oak boards', type: 'invoice', docDate: '2027-01-08' };
  return { ...buildDocument(input, ACTOR), ...fields };
}

/** A running process with one step for each of `kinds`. The step ids are `step-1`, `step-2`, … */
export function createProcess(kinds) {
  const steps = kinds.map((kind, index) => ({ id: `step-${index + 1}`, order: index + 1, kind }));
  const input = { id: 'process', title: 'New laptop', targetType: 'none' };
  return advanceProcess(
    buildProcess(input, { id: 'template', name: 'Purchase', steps }, ACTOR),
    ACTOR.now,
  );
}
