import { getGlobalLiteRtPromise, loadAndCompile, Tensor } from '@litertjs/core';

async function runModel(model, values) {
  const [{ shape }] = model.getInputDetails();
  const tensors = [new Tensor(values, shape)];
  try {
    const outputs = await model.run(tensors[0]);
    tensors.push(...outputs);
    return outputs.map(output => output.toTypedArray());
  } finally {
    tensors.forEach(tensor => tensor.delete());
  }
}

/**
 * The `models` adapter on LiteRT.js, for the browser and for Node.
 * @param {() => Promise<unknown>} loadRuntime Calls `loadLiteRt`, which may run only once.
 * @param {(name: string) => Promise<string | Uint8Array>} getModelSource A URL or the bytes.
 * @returns {import('../services/face/modelRunner').Models}
 */
export function createLiteRtModels(loadRuntime, getModelSource) {
  return {
    async load(name) {
      await (getGlobalLiteRtPromise() ?? loadRuntime());
      const model = await loadAndCompile(await getModelSource(name), {
        accelerator: 'wasm',
      });
      return { run: values => runModel(model, values) };
    },
  };
}
