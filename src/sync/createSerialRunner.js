/** Returns a function that runs async tasks one at a time, in the order of the calls. */
export function createSerialRunner() {
  let lastTask = Promise.resolve();
  return function runSerially(task) {
    const result = lastTask.then(task);
    // The caller handles a rejection through `result`.
    lastTask = result.catch(() => {});
    return result;
  };
}
