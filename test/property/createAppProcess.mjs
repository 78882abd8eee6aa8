import { createSessionManager } from '../../src/session/createSessionManager.js';

const READ_METHODS = ['getItem', 'getAllKeys', 'multiGet', 'findUri'];
const WRITE_METHODS = ['setItem', 'removeItem', 'copyFile', 'writeFile', 'removeDirectory'];

function waitForever() {
  return new Promise(() => {});
}

function wrapMethods(target, methodNames, wrapMethod) {
  const presentNames = methodNames.filter(name => name in target);
  return Object.fromEntries(presentNames.map(name => [name, wrapMethod(target[name])]));
}

/** A batch is not atomic on iOS, so the process can be killed between its keys. */
function splitBatches(storage) {
  return {
    ...storage,
    async multiSet(entries) {
      for (const [key, value] of entries) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
}

/**
 * One launch of the app on a device's `adapters`. Once it is killed, none of its platform calls
 * takes effect or returns, so it writes and sends nothing more and runs no clean-up.
 */
export function createAppProcess(adapters, sendRequest) {
  let isKilled = false;
  let remainingStepCount = Infinity;

  function guardCall(method) {
    return async (...parameters) => {
      if (isKilled) return waitForever();
      const result = method(...parameters);
      await Promise.allSettled([result]);
      return isKilled ? waitForever() : result;
    };
  }

  function countStep() {
    remainingStepCount -= 1;
    if (remainingStepCount < 0) isKilled = true;
  }

  function guardWrite(method) {
    return guardCall(async (...parameters) => {
      countStep();
      if (isKilled) return undefined;
      const result = await method(...parameters);
      countStep();
      return result;
    });
  }

  const guardStore = store => ({
    ...wrapMethods(store, READ_METHODS, guardCall),
    ...wrapMethods(store, WRITE_METHODS, guardWrite),
  });
  const { storage, secureStore, files, network } = adapters;
  const platform = {
    ...adapters,
    storage: splitBatches(guardStore(storage)),
    secureStore: guardStore(secureStore),
    files: { ...files, outbox: guardStore(files.outbox), downloads: guardStore(files.downloads) },
    network: { subscribe: listener => network.subscribe(value => isKilled || listener(value)) },
    appState: { subscribeToForeground: () => () => {} },
    links: { getLaunchUrl: () => null },
    httpOptions: { adapter: guardCall(sendRequest) },
  };

  return {
    platform,
    manager: createSessionManager(platform),
    isKilled: () => isKilled,
    kill() {
      isKilled = true;
    },
    /** Each write has two steps, its start and its end. `Infinity` cancels the kill. */
    killAfterSteps(stepCount) {
      remainingStepCount = stepCount;
    },
  };
}
