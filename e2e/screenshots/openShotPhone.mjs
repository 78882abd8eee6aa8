import { assertCurrentRoute, listRouteNames, openRoute, waitForNavigator } from './navigation.mjs';
import { runStep } from './runStep.mjs';
import { setFontScale } from './setFontScale.mjs';
import { trackActivity, waitUntilSettled } from './waitUntilSettled.mjs';
import { PEOPLE } from '../../dev/server/demo/people.mjs';
import { DEMO_WORKSPACE, EMPTY_WORKSPACE, TEST_PASSWORD } from '../../dev/server/testLogins.mjs';
import { signIn } from '../support/signIn.mjs';

const STEP_TIMEOUT_MS = 15_000;

function failWrite(route, problem) {
  if (route.request().method() === 'GET') return route.continue();
  return route.fulfill({
    status: problem.status,
    contentType: 'application/problem+json',
    json: problem,
  });
}

const REQUEST_HANDLERS = {
  crashing: route => failWrite(route, { status: 500, code: 'internal_error' }),
  failing: route => route.abort(),
  refusing: route => failWrite(route, { status: 403, code: 'forbidden' }),
};

/** Runs in the page. A retried click can scroll the document or a clipping view, which a phone never does. */
function resetPageScroll() {
  for (const element of document.querySelectorAll('html, body, div')) {
    if (getComputedStyle(element).overflowY !== 'auto') element.scrollTop = 0;
  }
}

/** Shots with the same key share a phone. An offline phone never reconnects, so its saves leave the demo data unchanged. */
export function getPhoneKey({ route, user, isEmpty, network }) {
  return route ? [user, isEmpty, network === 'offline'].join() : 'signed-out';
}

async function prepareSession(phone, { route, user, isEmpty, network }) {
  if (!route) return;
  const workspace = isEmpty ? EMPTY_WORKSPACE : DEMO_WORKSPACE;
  await signIn(phone, { workspace, email: PEOPLE[user].email, password: TEST_PASSWORD });
  await waitForNavigator(phone.page);
  await waitUntilSettled(phone.page);
  await phone.context.setOffline(network === 'offline');
}

/** Opens a phone for all shots with the same `getPhoneKey` as `firstShot`. */
export async function openShotPhone(preview, firstShot, language) {
  const phone = await preview.openPhone({ language, reducedMotion: 'reduce' });
  const { page, context } = phone;
  const devTools = await context.newCDPSession(page);
  await page.evaluate(trackActivity);
  await prepareSession(phone, firstShot);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const stalledRoutes = [];
  const requestHandlers = {
    ...REQUEST_HANDLERS,
    conflicting: route =>
      failWrite(route, {
        status: 409,
        code: 'conflict',
        changedBy: preview.getRecordId(['user', 'employee']),
      }),
    stalled: route => stalledRoutes.push(route),
  };
  let isRestartRequired = false;

  async function restartApp({ route }) {
    // Removing the handler would let its stalled requests through, and change the next shot.
    await Promise.allSettled(stalledRoutes.splice(0).map(stalledRoute => stalledRoute.abort()));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.evaluate(() => window.dispatchEvent(new Event('restartapp')));
    await waitUntilSettled(page, { isStalled: true });
    if (route) await waitForNavigator(page);
  }

  async function showShot(shot) {
    if (isRestartRequired) await restartApp(shot);
    const handleRequest = requestHandlers[shot.network];
    isRestartRequired = shot.steps.length > 0 || Boolean(handleRequest);
    if (handleRequest) await page.route(`${preview.serverUrl}/**`, handleRequest);

    const params = {
      ...(shot.record && { [shot.recordParam ?? 'id']: preview.getRecordId(shot.record) }),
      ...shot.params,
    };
    if (shot.route) await openRoute(page, { name: shot.route, params });
    const isStalled = shot.network === 'stalled';
    for (const step of shot.steps) {
      await waitUntilSettled(page, { isStalled });
      await runStep(phone, step);
    }
    await waitUntilSettled(page, { isStalled });
    await page.evaluate(resetPageScroll);
    if (shot.endRoute) await assertCurrentRoute(page, shot.endRoute);
  }

  async function setVariant({ colorScheme, width, height, insets, fontScale }) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await setFontScale(page, fontScale);
  }

  return {
    page,
    errors: phone.errors,
    showShot,
    setVariant,
    listRouteNames: () => listRouteNames(page),
    close: () => context.close(),
  };
}
