import { MAYA } from '../support/account';
import { test } from '../support/fixtures';
import {
  addFaceScan,
  addLowerFaceScan,
  addPastScan,
  addPendingFaceScan,
} from '../support/history';

const takeScreenshots = (phone, name) =>
  phone.takeScreenshots(name, { isScrollable: true });

test('Home of a guest', async ({ phone }) => {
  await phone.launch();
  await takeScreenshots(phone, 'home-empty');

  await addPastScan(phone, 'skin', 9);
  await takeScreenshots(phone, 'home-skin-due');

  await addPendingFaceScan(phone);
  await takeScreenshots(phone, 'home-pending');
});

test('Home of a user', async ({ phone }) => {
  await phone.signIn(MAYA);
  await addLowerFaceScan(phone, 6);
  await addPastScan(phone, 'skin', 2);
  await addFaceScan(phone);
  await takeScreenshots(phone, 'home');

  await phone.page.evaluate(() =>
    globalThis.lumelaServices.settings.update({ hideBeautyScores: true })
  );
  await takeScreenshots(phone, 'home-hidden-scores');
});

test('Not found', async ({ phone }) => {
  await phone.launch('/unknown/route');
  await phone.takeScreenshots('not-found');
});
