import { createPreviewFiles } from './createPreviewFiles';
import { createPreviewStorage } from './createPreviewStorage';
import { downscaleImage } from './downscaleImage';
import { previewAuthSession } from './previewAuthSession';
import { previewCamera } from './previewCamera';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewPdfView } from './PreviewPdfView';
import { previewPickers } from './previewPickers';
import { version } from '../../package.json';

const API_URL_STORAGE_KEY = 'parafa.apiBaseUrl';

/** @returns {import('../../src/platform/platformTypes').Platform} */
export function createPreviewPlatform() {
  return {
    config: {
      apiBaseUrl: resolveApiBaseUrl(),
      isHttpAllowed: true,
      appVersion: version,
      linkPrefixes: [],
    },
    clock: createClock(),
    crypto: { generateId: () => crypto.randomUUID(), hashSha256 },
    secureStore: createPreviewStorage('parafa-secure-store'),
    storage: createPreviewStorage('parafa-storage'),
    network: { subscribe: subscribeToNetwork },
    appState: { subscribeToForeground },
    authSession: previewAuthSession,
    links: { getLaunchUrl: () => null, subscribe: () => () => {} },
    httpOptions: { adapter: 'xhr' },
    files: createPreviewFiles(),
    camera: previewCamera,
    pickers: previewPickers,
    images: { downscale: downscaleImage },
    sharing: { shareFile: downloadFile, shareText: showTextToCopy },
    haptics: { signalSuccess() {}, signalWarning() {} },
    system: {
      getLanguageCode: () => navigator.language.split('-')[0],
      getDeviceName: () => 'Browser preview',
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
      openUrl: async url => window.alert(`On a phone, this opens ${url}`),
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
      hideSplashScreen() {},
    },
    PdfView: PreviewPdfView,
    DateTimePicker: PreviewDateTimePicker,
  };
}

/** The page's `?now=<ISO timestamp>` fixes the clock. */
function createClock() {
  const fixedNow = new URLSearchParams(location.search).get('now');
  return { now: () => new Date(fixedNow ?? Date.now()) };
}

/** The page's `?api=<url>` overrides the dev server's address for the life of the tab. */
function resolveApiBaseUrl() {
  const queryUrl = new URLSearchParams(location.search).get('api');
  if (queryUrl) sessionStorage.setItem(API_URL_STORAGE_KEY, queryUrl);
  const url = sessionStorage.getItem(API_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_DEV_API_URL;
  return url ? url.replace(/\/+$/, '') : null;
}

async function hashSha256(text) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}

function subscribeToNetwork(listener) {
  const subscription = new AbortController();
  const emitState = () => listener(navigator.onLine);
  window.addEventListener('online', emitState, { signal: subscription.signal });
  window.addEventListener('offline', emitState, { signal: subscription.signal });
  emitState();
  return () => subscription.abort();
}

function subscribeToForeground(listener) {
  function handleVisibilityChange() {
    if (!document.hidden) listener();
  }
  document.addEventListener('visibilitychange', handleVisibilityChange);
  return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
}

async function downloadFile(file) {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.fileName }).click();
}

async function showTextToCopy(text) {
  window.prompt('On a phone, this opens the share sheet.', text);
}
