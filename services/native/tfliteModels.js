import { loadTensorflowModel } from 'react-native-fast-tflite';
import { getModelUrl } from '../face/modelAssets';

/**
 * Creates a CPU interpreter. It takes a file URL because fast-tflite cannot
 * read a `require()`d model in an Android release build.
 * @returns {Promise<import('react-native-fast-tflite').TfliteModel>}
 */
export async function loadTfliteModel(name) {
  return loadTensorflowModel({ url: await getModelUrl(name) }, []);
}

/** @returns {import('../face/modelRunner').Models} */
export function createTfliteModels() {
  return {
    async load(name) {
      const model = await loadTfliteModel(name);
      const inputLength = model.inputs[0].shape.reduce((a, b) => a * b);
      return {
        async run(input) {
          // fast-tflite ignores an input of the wrong size and reuses the last.
          if (input.length !== inputLength) {
            throw new RangeError(
              `Model ${name} takes ${inputLength} values, got ${input.length}`
            );
          }
          const outputs = await model.run([input.buffer]);
          // The next run overwrites these buffers.
          return outputs.map(buffer => new Float32Array(buffer).slice());
        },
      };
    },
  };
}
