import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { captureShots } from './captureShots.mjs';
import { loadShots } from './loadShots.mjs';
import { openShotPhone } from './openShotPhone.mjs';
import { startShotPreview } from './startShotPreview.mjs';
import { getVariant, VARIANTS } from './variants.mjs';
import { OVERVIEWS, writeOverview } from './writeOverview.mjs';

const outputDirectory = fileURLToPath(new URL('../../screenshots', import.meta.url));

const { values: options } = parseArgs({
  options: {
    shots: { type: 'string' },
    variant: { type: 'string', multiple: true },
    accessibility: { type: 'boolean', default: false },
    overview: { type: 'boolean', default: false },
  },
});

function reportShot(shot, problems) {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${shot.name}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

async function assertRoutesCovered(preview, shots) {
  const phone = await openShotPhone(preview, { route: 'Home', user: 'admin' }, 'en');
  const routeNames = await phone.listRouteNames();
  await phone.close();
  const uncoveredNames = routeNames.filter(
    name => !shots.some(shot => (shot.endRoute ?? shot.route) === name),
  );
  if (uncoveredNames.length > 0) {
    throw new Error(`e2e/screenshots/shots has no shot of: ${uncoveredNames.join(', ')}`);
  }
}

async function captureSelection(preview, allShots) {
  const shots = allShots.filter(shot => new RegExp(options.shots ?? '').test(shot.name));
  if (shots.length === 0) throw new Error(`--shots=${options.shots} matches no shot`);
  const variants = options.variant?.map(getVariant) ?? VARIANTS;
  if (!options.shots) await assertRoutesCovered(preview, allShots);
  await captureShots(preview, {
    shots,
    variants,
    outputDirectory,
    hasAccessibilityCheck: options.accessibility,
    onCaptured: reportShot,
  });
}

async function captureOverviews(preview, allShots) {
  for (const overview of OVERVIEWS) {
    await captureShots(preview, {
      shots: allShots.filter(shot => overview.shotNames.includes(shot.name)),
      variants: [getVariant(overview.variantName)],
      outputDirectory,
      onCaptured: reportShot,
    });
    await writeOverview(preview, overview, outputDirectory);
  }
}

const allShots = await loadShots();
const preview = await startShotPreview();
try {
  await (options.overview ? captureOverviews : captureSelection)(preview, allShots);
} finally {
  await preview.stop();
}
