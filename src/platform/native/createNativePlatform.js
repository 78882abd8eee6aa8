import { appState } from './appState';
import { authSession } from './authSession';
import { camera } from './camera';
import { createFiles } from './createFiles';
import { createNetwork } from './createNetwork';
import { createSystem } from './createSystem';
import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { images } from './images';
import { links } from './links';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { readConfig } from './readConfig';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { storage } from './storage';

/** @returns {import('../platformTypes').Platform} */
export function createNativePlatform() {
  return {
    config: readConfig(),
    clock: { now: () => new Date() },
    crypto,
    secureStore,
    storage,
    network: createNetwork(),
    appState,
    authSession,
    links,
    // Only XMLHttpRequest sends a `{ uri, name, type }` part and reports upload progress.
    httpOptions: { adapter: 'xhr' },
    files: createFiles(),
    camera,
    pickers,
    images,
    sharing,
    haptics,
    system: createSystem(),
    PdfView,
    DateTimePicker,
  };
}
