import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';

import { MAYA, syncPhone } from './support/account';
import { addCommunityActivity } from './support/community';
import { getButton, pressRow } from './support/controls';
import { expect, test } from './support/fixtures';
import { addFaceScan, addNote } from './support/history';
import { createServerScans } from './support/serverScans';

async function downloadExport(phone, startKey) {
  await getButton(phone, startKey).click();
  const downloadPromise = phone.page.waitForEvent('download');
  await getButton(phone, 'export.share').click();
  return unzipSync(await readFile(await (await downloadPromise).path()));
}

test('the export holds the phone’s and the server’s data', async ({
  phone,
  stack,
}) => {
  const session = await phone.signIn(MAYA);
  const scan = await addFaceScan(phone);
  await addNote(phone, '=新しい化粧水', 1);
  await phone.launch('/profile');
  await syncPhone(phone);
  const [remoteId] = await createServerScans(stack, session, 1);

  await pressRow(phone, 'export.title');
  const files = await downloadExport(phone, 'export.start');

  for (const id of [scan.id, remoteId]) {
    const photo = await sharp(files[`captures/${id}/photo.jpg`]).metadata();
    expect(photo.format).toBe('jpeg');
    expect(strFromU8(files['scans.csv'])).toContain(id);
  }
  expect(strFromU8(files['notes.csv'])).toContain(`"'=新しい化粧水"`);
  expect(JSON.parse(strFromU8(files['server.json'])).user.email).toBe(
    MAYA.email
  );
});

test('the export holds the community data and its photos', async ({
  phone,
  stack,
}) => {
  const author = await addCommunityActivity(stack, await phone.signIn(MAYA));
  await phone.launch('/export-data');

  const files = await downloadExport(phone, 'export.start');

  const { community } = JSON.parse(strFromU8(files['server.json']));
  expect(community.likes).toMatchObject([{ postId: author.post.id }]);
  expect(community.reports).toMatchObject([{ postId: author.post.id }]);
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining([
      `server-media/${community.posts[0].imageKey}.jpg`,
      `server-media/${community.twinProfile.thumbnailKey}.jpg`,
    ])
  );
});

test('a guest exports offline', async ({ phone }) => {
  const scan = await addFaceScan(phone);
  await phone.launch('/export-data');
  await phone.context.setOffline(true);

  const files = await downloadExport(phone, 'export.start');

  expect(Object.keys(files)).toContain(`captures/${scan.id}/photo.jpg`);
});

test('an offline export says that it covers this phone only', async ({
  phone,
}) => {
  await phone.signIn(MAYA);
  await phone.launch('/export-data');
  await phone.context.setOffline(true);

  const files = await downloadExport(phone, 'export.startPhoneOnly');

  await expect(phone.page.getByText('covers this phone only')).toBeVisible();
  expect(Object.keys(files)).not.toContain('server.json');
});
