/**
 * Returns a function that runs a synchronous operation in a transaction, and resolves with its
 * result once that is on disk. Operations from one turn of the event loop share the transaction,
 * and so one fsync. An operation may run twice, so it must change nothing but the database.
 *
 * @param {<T>(operation: () => T) => T} runTransaction
 */
export function createGroupCommitter(runTransaction) {
  const pendingWrites = [];

  function commitWrites(writes) {
    try {
      const results = runTransaction(() => writes.map(write => write.operation()));
      writes.forEach((write, index) => write.resolve(results[index]));
    } catch (error) {
      // The whole group was rolled back. On its own, only the write that throws fails.
      if (writes.length === 1) writes[0].reject(error);
      else for (const write of writes) commitWrites([write]);
    }
  }

  return function commitInGroup(operation) {
    if (pendingWrites.length === 0) setImmediate(() => commitWrites(pendingWrites.splice(0)));
    return new Promise((resolve, reject) => pendingWrites.push({ operation, resolve, reject }));
  };
}
