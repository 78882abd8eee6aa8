import { createHash } from 'node:crypto';

/** Returns a function that generates the same UUIDs for the same `namespace`, so that a run repeats. */
export function createIdGenerator(namespace) {
  let idCount = 0;
  return function generateId() {
    idCount += 1;
    const digest = createHash('sha256').update(`${namespace}/${idCount}`).digest('hex');
    return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  };
}
