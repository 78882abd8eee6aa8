import { chromium } from 'playwright-core';

import { findChromium } from './findChromium.mjs';
import { openPhone } from './openPhone.mjs';
import { startMetro } from './startMetro.mjs';
import { seedDemo } from '../../dev/server/demo/seedDemo.mjs';
import { startFakeServer } from '../../dev/server/startFakeServer.mjs';

/**
 * Starts Metro, Chromium and an in-memory server with the demo workspaces. The server follows the
 * system clock, as the preview does.
 */
export async function startPreview() {
  const executablePath = findChromium();
  const stopFunctions = [];

  async function stop() {
    while (stopFunctions.length > 0) await stopFunctions.pop()();
  }

  try {
    const metro = await startMetro();
    stopFunctions.push(metro.stop);
    const server = await startFakeServer({
      previewOrigins: [metro.origin],
      initialNow: null,
      seed: seedDemo,
    });
    stopFunctions.push(server.stop);
    const browser = await chromium.launch({ executablePath });
    stopFunctions.push(() => browser.close());

    const url = `${metro.origin}/preview.html?${new URLSearchParams({ api: server.url })}`;
    return { serverUrl: server.url, openPhone: options => openPhone(browser, url, options), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
