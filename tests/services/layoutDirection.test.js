import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from '../../services/native/layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../support/memoryStorage').createMemoryKeyValueStore()
);

/** Stands for a launch in direction `isRtl` with a language of the same direction. */
function launchInDirection(isRtl) {
  I18nManager.isRTL = isRtl;
  return layoutDirection.apply(isRtl);
}

beforeEach(async () => {
  await launchInDirection(false);
  reloadAppAsync.mockClear();
});

test('a language of the current direction causes no reload', async () => {
  await layoutDirection.apply(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a reload that does not change the direction is not repeated', async () => {
  await layoutDirection.apply(true);
  await layoutDirection.apply(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('each switch to and from Arabic reloads once', async () => {
  for (const isRtl of [true, false, true]) {
    await layoutDirection.apply(isRtl);
    await launchInDirection(isRtl);
  }

  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
