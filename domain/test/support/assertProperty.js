import fc from 'fast-check';

const SEED = 20_270_112;

/** Takes the arguments of `fc.property`: arbitraries, then a function that asserts. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: SEED, numRuns: 500 });
}
