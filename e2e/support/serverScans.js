import sharp from 'sharp';

import {
  buildLandmarks,
  buildSkinScan,
} from '../../tests/support/recordBuilders';

const PHOTO_SIDE = 16;

/**
 * Creates `count` skin scans with tiny photos in an account, through the API.
 *
 * @returns {Promise<string[]>} Their IDs.
 */
export async function createServerScans(stack, { token }, count) {
  const size = { width: PHOTO_SIDE, height: PHOTO_SIDE };
  const photo = await sharp({
    create: { ...size, channels: 3, background: '#c8946c' },
  })
    .jpeg()
    .toBuffer();
  const ids = [];
  while (ids.length < count) {
    const upload = new FormData();
    upload.append('file', new Blob([photo]), 'photo.jpg');
    const { key } = await stack.request('POST', '/media', {
      token,
      body: upload,
    });
    const scan = buildSkinScan();
    await stack.request('POST', '/scans', {
      token,
      body: {
        ...scan,
        photoKey: key,
        photoWidth: PHOTO_SIDE,
        photoHeight: PHOTO_SIDE,
        landmarks: buildLandmarks(),
        face: null,
      },
    });
    ids.push(scan.id);
  }
  return ids;
}
