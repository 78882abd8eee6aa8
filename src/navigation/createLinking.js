import { TABS } from './tabs';

function getPaths(routes) {
  return Object.fromEntries(
    routes.filter(route => route.path).map(route => [route.name, route.path]),
  );
}

/** A link opens its screen above the tabs. One to a route that is not in `routes` does nothing. */
export function createLinking(routes, linkPrefixes, linkBuffer) {
  return {
    enabled: linkPrefixes.length > 0,
    prefixes: linkPrefixes,
    getInitialURL: linkBuffer.takePendingUrl,
    subscribe: linkBuffer.subscribe,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: getPaths(TABS) }, ...getPaths(routes) },
    },
  };
}
