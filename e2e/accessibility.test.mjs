import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { findViolations } from './screenshots/findViolations.mjs';
import { loadShots } from './screenshots/loadShots.mjs';
import { openShotPhone } from './screenshots/openShotPhone.mjs';
import { startShotPreview } from './screenshots/startShotPreview.mjs';
import { getVariant } from './screenshots/variants.mjs';

/** One of each kind of screen, all on one phone. `npm run screenshots -- --accessibility` checks every shot. */
const CHECKS = [
  ['home-approver', 'en-light-390'],
  ['documents-list', 'en-dark-390'],
  ['documents-approval', 'en-light-320'],
  ['calendar-day', 'en-dark-320'],
  ['settings-synced', 'en-light-390'],
  ['documents-form-errors', 'en-light-390'],
  ['documents-reject-errors', 'en-dark-390'],
];

const shots = await loadShots();
const findShot = name => shots.find(shot => shot.name === name);

let preview;
let phone;
before(async () => {
  preview = await startShotPreview();
  phone = await openShotPhone(preview, findShot('home-approver'), 'en');
});
after(() => preview?.stop());

for (const [shotName, variantName] of CHECKS) {
  test(`${shotName} has no serious accessibility violation in ${variantName}`, async () => {
    await phone.setVariant(getVariant(variantName));
    await phone.showShot(findShot(shotName));

    assert.deepEqual(await findViolations(phone.page), []);
  });
}
