import { createSerialQueue } from '../../utils/serialQueue';

const MODEL_NAMES = ['detector', 'landmarks', 'embedding'];

/**
 * The `models` adapter.
 * @typedef {object} Models
 * @property {(name: 'detector' | 'landmarks' | 'embedding') => Promise<Model>} load
 *   Creates a new interpreter on every call.
 *
 * @typedef {object} Model
 * @property {(input: Float32Array) => Promise<Float32Array[]>} run The caller
 *   owns the outputs, and must not start a run before the last one settled.
 */

/**
 * Loads each model once and runs one inference at a time, because an
 * interpreter has a single set of tensors and no lock.
 * @param {Models} models
 */
export function createModelRunner(models) {
  const loadedModels = new Map();
  const enqueue = createSerialQueue();

  async function getModel(name) {
    if (!loadedModels.has(name)) {
      loadedModels.set(name, await models.load(name));
    }
    return loadedModels.get(name);
  }

  return {
    async loadModels() {
      await Promise.all(MODEL_NAMES.map(name => enqueue(() => getModel(name))));
    },
    runModel: (name, input) =>
      enqueue(async () => (await getModel(name)).run(input)),
  };
}
