/** Longer than the debounce of the search fields. */
const QUIET_PERIOD_MS = 350;
const POLLING_INTERVAL_MS = 50;

/** Runs in the page. Counts open requests and records the time of the last activity. */
export function trackActivity() {
  const activity = { requestCount: 0, lastTime: 0 };
  window.pageActivity = activity;

  function recordActivity(requestCountChange = 0) {
    activity.requestCount += requestCountChange;
    activity.lastTime = performance.now();
  }

  new MutationObserver(() => recordActivity()).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  });
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function sendTracked(body) {
    recordActivity(1);
    this.addEventListener('loadend', () => recordActivity(-1));
    send.call(this, body);
  };
}

/** Waits until the page has stopped changing and, unless `isStalled`, has no open request. */
export async function waitUntilSettled(page, { isStalled = false } = {}) {
  await page.evaluate(() => {
    window.pageActivity.lastTime = performance.now();
  });
  await page.waitForFunction(
    options => {
      const { requestCount, lastTime } = window.pageActivity;
      const isQuiet = performance.now() - lastTime > options.quietPeriodMs;
      return isQuiet && (options.isStalled || requestCount === 0);
    },
    { isStalled, quietPeriodMs: QUIET_PERIOD_MS },
    { polling: POLLING_INTERVAL_MS },
  );
}
