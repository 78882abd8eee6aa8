export function createFakeLinks() {
  const listeners = new Set();
  let launchUrl = null;

  return {
    getLaunchUrl: () => launchUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Delivers `url` to the running app, or else to its next start. */
    openUrl(url) {
      if (listeners.size === 0) launchUrl = url;
      listeners.forEach(listener => listener(url));
    },
  };
}
