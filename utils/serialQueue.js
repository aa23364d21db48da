/**
 * Returns a function that runs asynchronous tasks one at a time, in call
 * order. A failed task rejects its own promise and does not stop the queue.
 *
 * @returns {<T>(task: () => Promise<T>) => Promise<T>}
 */
export function createSerialQueue() {
  let previousResult = Promise.resolve();
  return task => {
    previousResult = previousResult.then(task, task);
    return previousResult;
  };
}
