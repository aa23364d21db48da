import { buildFaceScan } from '../support/recordBuilders';
import { loadServices } from '../support/testServices';

test('a photo that arrives truncated is not stored', async () => {
  const { adapters, captureFiles } = await loadServices();
  adapters.fakeApi.setHandler('GET /media/{key}', () => ({
    headers: { 'Content-Length': '4' },
    body: Uint8Array.of(0xff, 0xd8),
  }));
  const scan = buildFaceScan({ photoKey: 'key' });
  await expect(captureFiles.getPhotoUri(scan)).rejects.toMatchObject({
    code: 'network_error',
    message: expect.stringContaining('2 of 4 bytes'),
  });
  expect(await captureFiles.hasPhoto(scan.id)).toBe(false);
});
