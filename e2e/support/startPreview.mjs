import { chromium } from 'playwright-core';

import { findChromium } from './findChromium.mjs';
import { openPhone } from './openPhone.mjs';
import { startMetro } from './startMetro.mjs';
import { seedDemo } from '../../dev/server/demo/seedDemo.mjs';
import { startFakeServer } from '../../dev/server/startFakeServer.mjs';

/** An in-memory server with the demo workspaces. It follows the system clock, as the preview does. */
function startDemoServer({ previewOrigins }) {
  return startFakeServer({ previewOrigins, initialNow: null, seed: seedDemo });
}

/** Starts Metro, Chromium and a server. `query` adds parameters to the preview's URL. */
export async function startPreview({ startServer = startDemoServer, query } = {}) {
  const executablePath = findChromium();
  const stopFunctions = [];

  async function stop() {
    while (stopFunctions.length > 0) await stopFunctions.pop()();
  }

  try {
    const metro = await startMetro();
    stopFunctions.push(metro.stop);
    const server = await startServer({ previewOrigins: [metro.origin] });
    stopFunctions.push(server.stop);
    const browser = await chromium.launch({ executablePath });
    stopFunctions.push(() => browser.close());

    const url = `${metro.origin}/preview.html?${new URLSearchParams({ api: server.url, ...query })}`;
    return {
      browser,
      server,
      serverUrl: server.url,
      openPhone: options => openPhone(browser, url, options),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
