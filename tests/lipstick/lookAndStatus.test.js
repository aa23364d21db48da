import catalog from '../../i18n/messages/en.json';
import { createLiveLipsStore } from '../../stores/liveLipsStore';
import {
  getShadeName,
  LIP_SHADES,
  parseLipLook,
} from '../../utils/lipstick/lipLook';

describe('looks', () => {
  const look = { hexColor: '#123abc', style: 'gloss', opacity: 20 };

  test('24 distinct presets have a name each', () => {
    const names = LIP_SHADES.map(
      ({ hexColor }) => catalog.lipstick.shades[getShadeName(hexColor)]
    );
    expect(new Set(names.filter(Boolean)).size).toBe(24);
  });

  test('a colour that is no preset is custom', () => {
    expect(getShadeName(look.hexColor)).toBe('custom');
  });

  test('a valid stored look is kept', () => {
    expect(parseLipLook(look)).toEqual(look);
  });

  test.each([
    { opacity: 15 },
    { opacity: 101 },
    { style: 'glitter' },
    { hexColor: 'red' },
  ])('a stored look with %j gives the default', patch => {
    expect(parseLipLook({ ...look, ...patch })).toEqual(parseLipLook(null));
  });
});

describe('the face status', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['starting', null, 100],
    ['missing', null, 600],
    ['found', {}, 100],
    ['missing', {}, 600],
  ])(
    'is %s when lips %j are followed by none for %i ms',
    (expected, firstLips, elapsedMs) => {
      const store = createLiveLipsStore();
      store.getState().receiveLips(firstLips);
      jest.advanceTimersByTime(elapsedMs);
      store.getState().receiveLips(null);
      expect(store.getState()).toMatchObject({
        faceStatus: expected,
        lips: null,
      });
    }
  );
});
