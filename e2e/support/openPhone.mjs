const LOCALES = { en: 'en-GB', pl: 'pl-PL' };
/** The first request makes Metro build the whole bundle. */
const BUNDLE_TIMEOUT_MS = 300_000;

/**
 * Opens the preview in a browser context of its own, so each call is a separate device.
 *
 * @param {{ language?: 'en' | 'pl', colorScheme?: 'light' | 'dark', width?: number, height?: number, reducedMotion?: 'reduce' }} [options]
 * @returns `errors` collects the page's uncaught exceptions.
 */
export async function openPhone(browser, url, options = {}) {
  const { language = 'en', colorScheme = 'light', width = 390, height = 844 } = options;
  const context = await browser.newContext({
    locale: LOCALES[language],
    timezoneId: 'Europe/Warsaw',
    colorScheme,
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    reducedMotion: options.reducedMotion,
  });
  // Disconnects Fast Refresh, which would change the page and draw its indicator over it.
  await context.routeWebSocket('**/hot', () => {});
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', error => errors.push(error));

  await page.goto(url, { timeout: BUNDLE_TIMEOUT_MS });
  return { context, page, language, errors };
}
