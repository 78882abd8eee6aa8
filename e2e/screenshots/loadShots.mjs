import { readdir } from 'node:fs/promises';
import path from 'node:path';

const SHOTS_DIRECTORY = new URL('shots/', import.meta.url);

/**
 * A screen in one state.
 *
 * @typedef {object} Shot
 * @property {string} [route] A tab or a stack screen. Without it, the phone is signed out.
 * @property {string} [endRoute] The screen that `steps` lead to, if it is another one.
 * @property {object} [params]
 * @property {[string, string]} [record] The entity and the demo key of a record.
 * @property {string} [recordParam] The parameter that receives the record's id. Default `id`.
 * @property {string} [user] A key of `PEOPLE`. Default `approver`.
 * @property {boolean} [isEmpty] Uses the empty workspace.
 * @property {'offline' | 'failing' | 'refusing' | 'conflicting' | 'crashing' | 'stalled'} [network] `refusing` answers every write with 403, `conflicting` with 409, and `crashing` with 500.
 * @property {import('./runStep.mjs').Step[]} [steps]
 */

/** Each file in `shots/` exports `shots`, by state. A shot's name is `<file>-<state>`. */
export async function loadShots() {
  const fileNames = await readdir(SHOTS_DIRECTORY);
  const modules = await Promise.all(fileNames.map(name => import(new URL(name, SHOTS_DIRECTORY))));
  return modules.flatMap(({ shots }, index) =>
    Object.entries(shots).map(([state, shot]) => ({
      name: `${path.parse(fileNames[index]).name}-${state}`,
      user: 'approver',
      steps: [],
      ...shot,
    })),
  );
}
