import path from 'node:path';

import { findViolations } from './findViolations.mjs';
import { getPhoneKey, openShotPhone } from './openShotPhone.mjs';
import { waitUntilSettled } from './waitUntilSettled.mjs';

function groupBy(items, getKey) {
  return [...new Set(items.map(getKey))].map(key => items.filter(item => getKey(item) === key));
}

export function getShotPath(outputDirectory, variantName, shotName) {
  return path.join(outputDirectory, variantName, `${shotName}.png`);
}

/** Shows the shot once, then switches the colour scheme and the display on the same page. */
async function captureVariants(phone, shot, { variants, outputDirectory, hasAccessibilityCheck }) {
  const problems = [];
  for (const [index, variant] of variants.entries()) {
    await phone.setVariant(variant);
    if (index === 0) await phone.showShot(shot);
    else await waitUntilSettled(phone.page, { isStalled: shot.network === 'stalled' });

    const filePath = getShotPath(outputDirectory, variant.name, shot.name);
    await phone.page.screenshot({ path: filePath, animations: 'disabled' });
    const violations = hasAccessibilityCheck ? await findViolations(phone.page) : [];
    problems.push(...violations.map(violation => `${variant.name}: ${violation}`));
  }
  return [...problems, ...phone.errors.splice(0).map(error => error.message)];
}

/** Calls `onCaptured(shot, problems)` for each shot and language. A failed shot does not stop the rest. */
export async function captureShots(preview, { shots, variants, onCaptured, ...options }) {
  for (const languageVariants of groupBy(variants, variant => variant.language)) {
    for (const phoneShots of groupBy(shots, getPhoneKey)) {
      const phone = await openShotPhone(preview, phoneShots[0], languageVariants[0].language);
      for (const shot of phoneShots) {
        const problems = await captureVariants(phone, shot, {
          ...options,
          variants: languageVariants,
        }).catch(error => [error.message]);
        onCaptured(shot, problems);
      }
      await phone.close();
    }
  }
}
