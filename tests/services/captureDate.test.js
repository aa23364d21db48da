import { parseCaptureDate } from '../../utils/captureDate';

test("a time without an offset is in the phone's time zone", () => {
  expect(parseCaptureDate({ DateTimeOriginal: '2024:03:09 18:30:05' })).toBe(
    new Date(2024, 2, 9, 18, 30, 5).toISOString()
  );
});

test('a time with an offset is exact', () => {
  const exif = {
    DateTimeOriginal: '2024:03:09 18:30:05',
    OffsetTimeOriginal: '+08:00',
  };

  expect(parseCaptureDate(exif)).toBe('2024-03-09T10:30:05.000Z');
});

test.each([
  ['no metadata', null],
  ['a blank date', { DateTimeOriginal: '0000:00:00 00:00:00' }],
  ['an unset clock', { DateTimeOriginal: '1970:01:01 00:00:00' }],
  ['a future date', { DateTimeOriginal: '2999:01:01 00:00:00' }],
])('%s gives no capture date', (label, exif) => {
  expect(parseCaptureDate(exif)).toBeNull();
});
