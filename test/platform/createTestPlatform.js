import { createHash, randomUUID } from 'node:crypto';

import { createFakeAuthSession } from './createFakeAuthSession';
import { createFakeCamera } from './createFakeCamera';
import { createFakeFiles } from './createFakeFiles';
import { createFakeLinks } from './createFakeLinks';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeStorage } from './createFakeStorage';
import { createHttpOptions } from './createHttpOptions';
import { FakeDateTimePicker, FakePdfView } from './fakeViews';
import { toJpegFileName } from '../../src/platform/imageRules';

const DEFAULT_NOW = '2027-01-12T09:00:00Z';
const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

/**
 * One device: in-memory fakes with their test controls, and real HTTP. Rendering the app again
 * with the same object is a restart.
 */
export function createTestPlatform({ apiBaseUrl = null, language = 'en', now = DEFAULT_NOW } = {}) {
  const clock = createFakeClock(now);
  const network = createFakeNetwork();
  const files = createFakeFiles();
  const httpOptions = createHttpOptions(network);

  return {
    config: {
      apiBaseUrl,
      isHttpAllowed: true,
      appVersion: '1.0.0',
      linkPrefixes: ['app.parafa.mobile://'],
    },
    clock,
    crypto: {
      generateId: () => randomUUID(),
      hashSha256: async text => createHash('sha256').update(text).digest('base64'),
    },
    secureStore: createFakeStorage({ keyPattern: SECURE_STORE_KEY_PATTERN }),
    storage: createFakeStorage(),
    links: createFakeLinks(),
    network,
    appState: createFakeAppState(),
    authSession: createFakeAuthSession(httpOptions),
    httpOptions,
    files,
    camera: createFakeCamera({ files, clock }),
    pickers: createFakePickers(),
    images: createFakeImages(files),
    sharing: createFakeSharing(),
    haptics: { signalSuccess: jest.fn(), signalWarning: jest.fn() },
    system: createFakeSystem(language),
    PdfView: FakePdfView,
    DateTimePicker: FakeDateTimePicker,
  };
}

function createFakeClock(initialNow) {
  let now = initialNow;
  return {
    now: () => new Date(now),
    setNow(date) {
      now = date;
    },
  };
}

function createFakeAppState() {
  const listeners = new Set();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitForeground: () => listeners.forEach(listener => listener()),
  };
}

/** A picker that opens with no files set is one that the user cancels. */
function createFakePickers() {
  let nextFiles = [];

  async function pickFiles({ isMultiple }) {
    const pickedFiles = isMultiple ? nextFiles : nextFiles.slice(0, 1);
    nextFiles = [];
    return pickedFiles;
  }

  return {
    pickFiles,
    pickPhotos: pickFiles,
    setNextFiles(files) {
      nextFiles = files;
    },
  };
}

function createFakeImages(files) {
  const downscaledFiles = [];
  return {
    downscaledFiles,
    async downscale(image) {
      downscaledFiles.push(image);
      return files.createCacheFile({
        fileName: toJpegFileName(image.fileName),
        mimeType: 'image/jpeg',
        bytes: files.readBytes(image.uri),
      });
    },
  };
}

function createFakeSharing() {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}

function createFakeSystem(language) {
  const system = {
    openSettingsCount: 0,
    openedUrls: [],
    appearance: 'system',
    isSplashScreenHidden: false,
    getLanguageCode: () => language,
    getDeviceName: () => 'Pixel 8',
    async openSettings() {
      system.openSettingsCount += 1;
    },
    async openUrl(url) {
      system.openedUrls.push(url);
    },
    setAppearance(appearance) {
      system.appearance = appearance;
    },
    hideSplashScreen() {
      system.isSplashScreenHidden = true;
    },
  };
  return system;
}
