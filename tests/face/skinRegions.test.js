import serverRegions from '../../server/classifiers/src/skin/regions.json';
import { SKIN_REGIONS } from '../../utils/face/skinRegions';

test('the app draws the regions that the server measures', () => {
  expect(SKIN_REGIONS).toEqual(serverRegions);
});
