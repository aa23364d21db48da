import { MAYA } from './support/account';
import { expect, test } from './support/fixtures';
import {
  addFaceScan,
  addLowerFaceScan,
  addPastScan,
  addPendingFaceScan,
} from './support/history';

const TILE_ROUTES = {
  'Face Scan': '/capture?kind=face',
  'Skin Scan': '/capture?kind=skin',
  Lipstick: '/lipstick',
  'Face Duel': '/duel',
  'Twin Finder': '/twins',
  Mood: '/mood',
  Tracker: '/tracker',
  Stars: '/stars',
};

const getRing = (page, name) => page.getByRole('img', { name });

test('Home invites the first scan', async ({ phone }) => {
  await phone.launch();
  await phone.page.getByText('Take your first scan').click();
  await expect(phone.page).toHaveURL('/capture?kind=face');
});

test('each of the eight tiles opens its screen', async ({ phone }) => {
  for (const [name, route] of Object.entries(TILE_ROUTES)) {
    await phone.launch();
    await phone.page.getByRole('button', { name }).click();
    await expect(phone.page).toHaveURL(route);
  }
});

test('the card shows the saved score after a restart, and opens its scan', async ({
  phone,
}) => {
  const { id, face } = await addFaceScan(phone);
  await phone.launch();
  await getRing(phone.page, `Beauty score: ${face.beautyScore} of 100`).click();
  await expect(phone.page).toHaveURL(`/scan/${id}`);
});

test('the avatar is an initial, then the newest saved photo', async ({
  phone,
}) => {
  const avatar = phone.page.getByRole('button', {
    name: phone.t('home.openProfile'),
  });
  await phone.signIn(MAYA);
  await expect(avatar).toHaveText('M');

  const newestScan = await addPastScan(phone, 'skin');
  await addPastScan(phone, 'face', 7);

  const photoUri = await phone.page.evaluate(
    scan => globalThis.lumelaServices.captureFiles.getPhotoUri(scan),
    newestScan
  );
  await expect(avatar.locator('img')).toHaveAttribute('src', photoUri);
});

test('the card shows a pending score', async ({ phone }) => {
  await addPendingFaceScan(phone);
  await expect(
    getRing(phone.page, 'Beauty score: pending analysis')
  ).toContainText('—');
});

test('the card announces a change beyond normal variation', async ({
  phone,
}) => {
  await addLowerFaceScan(phone, 15);
  await addFaceScan(phone);
  await expect(phone.page.getByText('+15 since')).toBeVisible();
});

test('the card calls a change within normal variation steady', async ({
  phone,
}) => {
  await addLowerFaceScan(phone, 1);
  await addFaceScan(phone);
  await expect(phone.page.getByText('Steady since')).toBeVisible();
});

test('with only a skin scan, the card shows its values', async ({ phone }) => {
  const { skin } = await addPastScan(phone, 'skin');
  await expect(
    getRing(phone.page, `Texture: ${skin.texture} of 100`)
  ).toBeVisible();
});

test('seven days after a skin scan, Home offers the next one', async ({
  phone,
}) => {
  await addPastScan(phone, 'skin', 7);
  await phone.page.getByText('Time for your next skin scan').click();
  await expect(phone.page).toHaveURL('/capture?kind=skin');
});

test('hidden beauty scores leave no beauty score on Home', async ({
  createPhone,
}) => {
  const phone = await createPhone({ settings: { hideBeautyScores: true } });
  await addFaceScan(phone);
  await expect(phone.page.getByText('Latest symmetry')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /beauty/i })).toHaveCount(
    0
  );
});

test('an unknown link offers the way back to Home', async ({ phone }) => {
  await phone.launch('/unknown/route');
  await phone.page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(phone.page.getByText('Take your first scan')).toBeVisible();
});
