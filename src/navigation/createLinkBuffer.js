/** Holds the latest deep link while there is no navigator, as during sign-in, and delivers it once. */
export function createLinkBuffer({ links, config }) {
  let pendingUrl = null;
  let navigatorListener = null;

  function receiveUrl(url) {
    if (!config.linkPrefixes.some(prefix => url?.startsWith(prefix))) return;
    if (navigatorListener) navigatorListener(url);
    else pendingUrl = url;
  }

  return {
    /** Returns the function that stops listening. */
    startListening() {
      receiveUrl(links.getLaunchUrl());
      return links.subscribe(receiveUrl);
    },
    takePendingUrl() {
      const url = pendingUrl;
      pendingUrl = null;
      return url;
    },
    subscribe(listener) {
      navigatorListener = listener;
      return () => {
        navigatorListener = null;
      };
    },
  };
}
