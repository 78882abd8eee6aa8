export async function waitForNavigator(page) {
  await page.waitForFunction(() => globalThis.navigationRef.isReady());
  await page.locator('[role="heading"], h1, [role="tab"]').first().waitFor({ state: 'attached' });
}

/** Replaces the whole navigation state, so that no screen keeps state from an earlier shot. */
export function openRoute(page, route) {
  return page.evaluate(({ name, params }) => {
    const { navigationRef } = globalThis;
    const isStackRoute = navigationRef.getRootState().routeNames.includes(name);
    const tab = isStackRoute ? { name: 'More' } : { name, params };
    const tabs = { name: 'Tabs', state: { routes: [tab] } };
    navigationRef.resetRoot({ routes: isStackRoute ? [tabs, { name, params }] : [tabs] });
  }, route);
}

/** The tabs and stack screens that the signed-in user can open. */
export function listRouteNames(page) {
  return page.evaluate(() => {
    const { routeNames, routes } = globalThis.navigationRef.getRootState();
    return [...routes[0].state.routeNames, ...routeNames.filter(name => name !== 'Tabs')];
  });
}

export async function assertCurrentRoute(page, expectedName) {
  const name = await page.evaluate(() => globalThis.navigationRef.getCurrentRoute().name);
  if (name !== expectedName) {
    throw new Error(`the steps ended on ${name}, not on endRoute=${expectedName}`);
  }
}
