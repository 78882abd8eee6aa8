/** Also named in `dev/public/auth-callback.html`. */
const CHANNEL_NAME = 'parafa-auth';
/** The popup closes itself after it posts, so the focus event can arrive before the message. */
const MESSAGE_TIMEOUT_MS = 1000;

export const previewAuthSession = {
  redirectUri: `${location.origin}/auth-callback.html`,
  open: openAuthPopup,
};

/**
 * The server's Cross-Origin-Opener-Policy detaches the popup, so `popup.closed` is true while it is
 * still open. Focus returning to this window is the only sign that the user closed it.
 */
async function openAuthPopup(url) {
  const popup = window.open(url, '_blank', 'popup,width=420,height=720');
  if (!popup) throw new Error(`the browser blocked the popup for url=${url}`);

  const channel = new BroadcastChannel(CHANNEL_NAME);
  const subscription = new AbortController();
  const { signal } = subscription;
  const state = new URL(url).searchParams.get('state');

  const redirectUrl = await new Promise(resolve => {
    function handleMessage({ data }) {
      // Every preview tab of this origin receives the message.
      if (new URL(data).searchParams.get('state') === state) resolve(data);
    }
    function resolveIfClosed() {
      if (popup.closed && document.hasFocus()) resolve(null);
    }
    channel.addEventListener('message', handleMessage);
    window.addEventListener('focus', () => setTimeout(resolveIfClosed, MESSAGE_TIMEOUT_MS), {
      signal,
    });
  });

  subscription.abort();
  channel.close();
  return redirectUrl;
}
