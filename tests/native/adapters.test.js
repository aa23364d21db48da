import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { captureRef } from 'react-native-view-shot';

import { createNativeAdapters } from '../../services/native/createNativeAdapters';
import { createTestAdapters } from '../support/createTestAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
}));
// jest-expo has no stand-ins for the native side of these.
jest.mock('expo-media-library', () => ({}));
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('../../services/face/modelAssets', () => ({
  getModelUrl: async () => 'file:///model.tflite',
}));

const createAdapters = () =>
  createNativeAdapters({ apiUrl: 'https://api.test' });

/** Like the library, the interpreter returns one output buffer for every run. */
function loadEchoModel() {
  const output = new Float32Array(2);
  loadTensorflowModel.mockResolvedValue({
    inputs: [{ shape: [1, 2] }],
    async run([input]) {
      output.set(new Float32Array(input));
      return [output.buffer];
    },
  });
  return createAdapters().models.load('detector');
}

afterEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('the phone has every adapter that the tests stand in for', () => {
  const { fakeApi, ...testAdapters } = createTestAdapters();
  expect(Object.keys(createAdapters())).toEqual(
    expect.arrayContaining(Object.keys(testAdapters))
  );
});

test('a build without a server address refuses to start', () => {
  expect(() => createNativeAdapters({})).toThrow('LUMELA_API_URL');
});

test('a direction that a reload does not apply causes no second reload', async () => {
  const { layoutDirection } = createAdapters();
  await layoutDirection.apply(true);
  await layoutDirection.apply(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a model's output outlives its next run", async () => {
  const model = await loadEchoModel();
  const [firstOutput] = await model.run(Float32Array.of(1, 2));
  await model.run(Float32Array.of(3, 4));
  expect([...firstOutput]).toEqual([1, 2]);
});

test('a model refuses an input of the wrong length', async () => {
  const model = await loadEchoModel();
  await expect(model.run(new Float32Array(3))).rejects.toThrow(RangeError);
});

test('a view snapshot is decoded to bytes', async () => {
  const bytes = [0x89, 0x50, 0x00, 0xff];
  captureRef.mockResolvedValue(btoa(String.fromCharCode(...bytes)));
  expect([...(await createAdapters().sharing.captureView({}))]).toEqual(bytes);
});
