const ADDING_METHODS = {
  files: ['write'],
  keyValueStore: ['setItem', 'multiSet'],
  secureStore: ['setItem'],
};
const REMOVING_METHODS = {
  files: ['removeDirectory'],
  keyValueStore: ['removeItem', 'multiRemove'],
  secureStore: ['removeItem'],
};

/** Returns a copy of `adapters` whose listed methods call `intercept(callOriginal)`. */
function interceptMethods(adapters, methodsByAdapter, intercept) {
  const result = { ...adapters };
  for (const [name, methods] of Object.entries(methodsByAdapter)) {
    result[name] = { ...adapters[name] };
    for (const method of methods) {
      result[name][method] = async (...parameters) =>
        intercept(() => adapters[name][method](...parameters));
    }
  }
  return result;
}

/**
 * Wraps `adapters` so that the app dies after `writeCount` writes and
 * removals: no later one reaches storage or returns.
 *
 * @returns {{ adapters: object, killed: Promise<void> }}
 */
export function killAfterWrites(adapters, writeCount) {
  let remainingCount = writeCount;
  let reportKill;
  const killed = new Promise(resolve => (reportKill = resolve));
  const intercept = write =>
    remainingCount-- > 0 ? write() : new Promise(() => reportKill());
  const wrapped = [ADDING_METHODS, REMOVING_METHODS].reduce(
    (current, methods) => interceptMethods(current, methods, intercept),
    adapters
  );
  return { adapters: wrapped, killed };
}

/**
 * Wraps `adapters` so that the storage is full after `writeCount` writes.
 * SQLite needs room for its journal, so removing a key then fails too.
 *
 * @returns {{ adapters: object, freeSpace: () => void }}
 */
export function fillAfterWrites(adapters, writeCount) {
  let remainingCount = writeCount;
  function intercept(write) {
    if (remainingCount-- <= 0) throw new Error('No space left on device');
    return write();
  }
  const keyValueStore = [
    ...ADDING_METHODS.keyValueStore,
    ...REMOVING_METHODS.keyValueStore,
  ];
  return {
    adapters: interceptMethods(
      adapters,
      { ...ADDING_METHODS, keyValueStore },
      intercept
    ),
    freeSpace: () => (remainingCount = Infinity),
  };
}
