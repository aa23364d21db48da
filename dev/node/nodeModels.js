import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { TextDecoder } from 'node:util';
import { loadLiteRt } from '@litertjs/core';
import { createLiteRtModels } from '../liteRtModels';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const RUNTIME_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/@litertjs/core/wasm'
);
const MODEL_FILE_NAMES = {
  detector: 'face_detection_short_range.tflite',
  landmarks: 'face_landmark.tflite',
  embedding: 'face_embedding.tflite',
};

/**
 * LiteRT.js loads its Emscripten script as a web worker would. The script gets
 * Node's TextDecoder because Expo's, which Jest installs, lacks UTF-16.
 */
function importEmscriptenScript(scriptPath) {
  const createModule = new Function(
    'require',
    '__dirname',
    'TextDecoder',
    `${readFileSync(scriptPath, 'utf8')}; return ModuleFactory;`
  )(require, RUNTIME_DIRECTORY, TextDecoder);
  globalThis.ModuleFactory = () =>
    createModule({
      wasmBinary: readFileSync(scriptPath.replace(/js$/, 'wasm')),
      // The runtime logs its start-up here; failures are thrown.
      printErr() {},
    });
}

async function loadRuntime() {
  globalThis.self ??= globalThis;
  globalThis.importScripts = importEmscriptenScript;
  // loadLiteRt always probes for WebGPU, and warns that Node has none.
  const { warn } = console;
  console.warn = (message, ...details) => {
    if (!String(message).includes('WebGPU')) warn(message, ...details);
  };
  try {
    await loadLiteRt(RUNTIME_DIRECTORY);
  } finally {
    console.warn = warn;
  }
}

async function readModel(name) {
  const fileName = MODEL_FILE_NAMES[name];
  return new Uint8Array(
    await readFile(path.join(ROOT_DIRECTORY, 'assets/models', fileName))
  );
}

/** @returns {import('../../services/face/modelRunner').Models} */
export function createNodeModels() {
  return createLiteRtModels(loadRuntime, readModel);
}
