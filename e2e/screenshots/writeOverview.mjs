import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { getShotPath } from './captureShots.mjs';

/** The README's pictures, in `docs/screenshots/`. */
export const OVERVIEWS = [
  {
    fileName: 'overview.png',
    variantName: 'en-light-390',
    shotNames: [
      'home-approver',
      'documents-list',
      'documents-approval',
      'calendar-day',
      'expenses-draft',
    ],
  },
  {
    fileName: 'overview-dark.png',
    variantName: 'pl-dark-390',
    shotNames: [
      'home-approver',
      'workflow-inbox',
      'crm-opportunities',
      'reports-overview',
      'settings-synced',
    ],
  },
];

const STYLE = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; }
  img { width: 390px; border: 1px solid #8884; border-radius: 40px; }`;

/** Joins the captured shots into one strip on a transparent background. */
export async function writeOverview(
  { browser },
  { fileName, variantName, shotNames },
  outputDirectory,
) {
  const images = await Promise.all(
    shotNames.map(name => readFile(getShotPath(outputDirectory, variantName, name), 'base64')),
  );
  const elements = images.map(image => `<img src="data:image/png;base64,${image}">`);
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLE}</style>${elements.join('')}`);
  await page.locator('body').screenshot({
    path: fileURLToPath(new URL(`../../docs/screenshots/${fileName}`, import.meta.url)),
    omitBackground: true,
  });
  await page.close();
}
