/**
 * Runs `tasks` in order. A failure blocks no later task and is thrown at the
 * end, unless `isFatal` accepts it: then it is thrown at once.
 *
 * @param {(() => Promise<unknown>)[]} tasks
 * @param {(error: Error) => boolean} isFatal
 */
export async function runEachTask(tasks, isFatal) {
  let taskError = null;
  for (const task of tasks) {
    try {
      await task();
    } catch (error) {
      if (isFatal(error)) {
        throw error;
      }
      taskError = error;
    }
  }
  if (taskError) {
    throw taskError;
  }
}

/**
 * Returns a function that starts `task`, or joins the task with the same `key`
 * that is still in flight.
 *
 * @returns {<T>(key: string, task: () => Promise<T>) => Promise<T>}
 */
export function createTaskDeduplicator() {
  const resultsByKey = new Map();
  return (key, task) => {
    if (!resultsByKey.has(key)) {
      resultsByKey.set(
        key,
        task().finally(() => resultsByKey.delete(key))
      );
    }
    return resultsByKey.get(key);
  };
}
