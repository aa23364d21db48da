import { buildPhoto } from '../tests/support/photos';
import { getButton, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import { addHistory } from './support/history';
import { openResult, saveResult } from './support/scanning';

const toScores = scores => scores.map(beautyScore => ({ beautyScore }));
const getRows = page => page.getByTestId('scan-row');

async function swipeRow(page, row) {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

async function compareFirstTwoRows(page) {
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('button', { name: 'Compare 2 scans' }).click();
}

test('an empty Tracker says so and starts a scan', async ({ phone }) => {
  const { page } = phone;
  await phone.launch('/tracker');
  await expect(page.getByText('No saved scans yet')).toBeVisible();

  await page.getByRole('button', { name: 'Start a scan' }).click();
  await page.getByRole('button', { name: 'Skin scan' }).click();

  await expect(page).toHaveURL(/capture\?kind=skin/);
});

test('acceptance 5: Compare shows the score delta as new minus old', async ({
  phone,
}) => {
  const { page } = phone;
  const oldScan = await phone.addScan({
    kind: 'face',
    photo: await buildPhoto('hopper'),
  });
  const newScan = await phone.addScan({
    kind: 'face',
    photo: await buildPhoto('astronaut'),
  });
  const [oldScore, newScore] = [oldScan, newScan].map(
    scan => scan.face.beautyScore
  );
  expect(newScore).not.toBe(oldScore);
  await phone.launch('/tracker');

  await compareFirstTwoRows(page);

  const sign = newScore > oldScore ? '+' : '−';
  await expect(page.getByTestId('compare-beautyScore')).toContainText(
    `Beauty score${oldScore}${newScore}${sign}${Math.abs(newScore - oldScore)}`
  );
});

test('Compare marks only the deltas inside the tolerance', async ({
  phone,
}) => {
  const { page } = phone;
  await addHistory(phone, 'skin', [
    { texture: 40, shine: 40 },
    { texture: 80, shine: 41 },
  ]);
  await phone.launch('/tracker');

  await compareFirstTwoRows(page);

  await expect(page.getByTestId('compare-shine')).toContainText(
    'Within normal variation'
  );
  await expect(page.getByTestId('compare-texture')).toHaveText(
    'Texture4080+40'
  );
});

test('Compare names a difference in light', async ({ phone }) => {
  for (const name of ['astronaut', 'warmLight']) {
    await phone.addScan({ kind: 'face', photo: await buildPhoto(name) });
  }
  await phone.launch('/tracker');

  await compareFirstTwoRows(phone.page);

  await expect(
    phone.page.getByText('One photo was taken in warmer light.')
  ).toBeVisible();
});

test('the before-and-after divider follows a drag', async ({ phone }) => {
  const { page } = phone;
  const [first, second] = await addHistory(phone, 'face', toScores([80, 82]));
  await phone.launch(`/compare?first=${first.id}&second=${second.id}`);
  await page.getByRole('radio', { name: 'Before and after' }).click();
  const slider = page.getByRole('slider');
  const { x, y, width } = await slider.boundingBox();

  await page.mouse.move(x + width / 2, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + 100, { steps: 8 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', '80');
});

test('a filter lists only its kind of scan', async ({ phone }) => {
  await addHistory(phone, 'face', toScores([80, 82]));
  await addHistory(phone, 'skin', [{ texture: 61 }]);
  await phone.launch('/tracker');

  await phone.page.getByRole('radio', { name: 'Skin' }).click();

  await expect(getRows(phone.page)).toHaveText([/Texture 61/]);
});

test('ticking another kind of scan starts a new selection', async ({
  phone,
}) => {
  const { page } = phone;
  await addHistory(phone, 'face', toScores([80]));
  await addHistory(phone, 'skin', [{}]);
  await phone.launch('/tracker');

  await page.getByRole('checkbox', { name: /Face scan/ }).click();
  await page.getByRole('checkbox', { name: /Skin scan/ }).click();

  await expect(
    page.getByRole('checkbox', { name: /Face scan/ })
  ).not.toBeChecked();
});

test('tapping a chart point shows its value', async ({ phone }) => {
  const { page } = phone;
  await addHistory(phone, 'face', toScores([71, 80, 90]));
  await phone.launch('/tracker');

  await page.getByRole('slider').click({ position: { x: 45, y: 50 } });

  await expect(page.getByTestId('chart-value')).toHaveText('71');
});

test('a swiped scan is deleted after the undo period', async ({ phone }) => {
  await addHistory(phone, 'face', toScores([80, 82]));
  await phone.launch('/tracker');

  await swipeRow(phone.page, getRows(phone.page).first());

  await expect(getRows(phone.page)).toHaveText([/80$/]);
  await expect.poll(phone.listRecords).toHaveLength(1);
});

test('Undo restores a deleted scan', async ({ phone }) => {
  const { page } = phone;
  await addHistory(phone, 'face', toScores([80]));
  await phone.launch('/tracker');
  await page.getByRole('checkbox').click();
  await page.clock.install();

  await page.getByRole('button', { name: 'Delete selected scans' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.clock.fastForward(60_000);

  await expect(getRows(page)).toHaveCount(1);
  expect(await phone.listRecords()).toHaveLength(1);
});

test('hidden beauty scores are absent from the Tracker and Compare', async ({
  createPhone,
}) => {
  const phone = await createPhone({ settings: { hideBeautyScores: true } });
  const { page } = phone;
  await addHistory(phone, 'face', toScores([73, 77]));
  await phone.launch('/tracker');
  await expect(getRows(page)).toHaveCount(2);
  await expect(page.getByText(/^(Beauty score|73|77)$/)).toHaveCount(0);

  await compareFirstTwoRows(page);

  await expect(page.getByTestId('compare-symmetry')).toBeVisible();
  await expect(page.getByText(/^(Beauty score|73|77)$/)).toHaveCount(0);
});

test('500 scans open with few rows mounted and no landmark file read', async ({
  phone,
}) => {
  const { page } = phone;
  await addHistory(phone, 'face', toScores(Array(500).fill(80)));
  await phone.launch('/');
  await page.evaluate(() => {
    const { files } = globalThis.lumelaServices.adapters;
    const { readText } = files;
    globalThis.readPaths = [];
    files.readText = path => {
      globalThis.readPaths.push(path);
      return readText(path);
    };
  });

  await page.getByRole('tab', { name: 'Tracker' }).click();

  await expect(
    page.getByText('500 saved scans', { exact: true }).last()
  ).toBeVisible();
  await expect(getRows(page).first()).toBeVisible();
  expect(await getRows(page).count()).toBeLessThan(60);
  expect(await page.evaluate(() => globalThis.readPaths)).toEqual([]);
});

test('scenario 1: imported skin photos follow their capture dates', async ({
  phone,
}) => {
  const { page } = phone;
  const imports = [
    ['astronaut', '2026-11-15T12:00:00'],
    ['largeAstronaut', '2026-12-20T12:00:00'],
    ['warmLight', '2026-10-03T12:00:00'],
  ];
  for (const [name, capturedAt] of imports) {
    await openResult(phone, 'skin', name, { capturedAt });
    await saveResult(phone);
  }
  const records = await phone.listRecords();
  const [oldest, middle, latest] = ['2026-10', '2026-11', '2026-12'].map(
    month => records.find(record => record.capturedAt.startsWith(month))
  );

  await phone.launch('/');
  await expect(page.getByRole('button', { name: /Dec 20/ })).toContainText(
    String(latest.skin.texture)
  );

  await phone.launch('/tracker');
  await expect(getRows(page)).toHaveText([
    /December 20/,
    /November 15/,
    /October 3/,
  ]);
  await expect(page.getByRole('slider')).toHaveAccessibleName(
    /First: \d+, Oct 3.*Latest: \d+, Dec 20/
  );

  for (const [index, scan] of [latest, middle, oldest].entries()) {
    await getRows(page).nth(index).click();
    await expect(page).toHaveURL(`/scan/${scan.id}`);
    await expect(getHeading(phone, 'result.titles.skin')).toBeVisible();
    await getButton(phone, 'common.back').click();
  }

  await page.getByRole('checkbox', { name: /Dec 20/ }).click();
  await page.getByRole('checkbox', { name: /Oct 3/ }).click();
  await getButton(phone, 'tracker.compareSelected').click();
  await expect(page.getByTestId('compare-texture')).toHaveAccessibleName(
    new RegExp(`from ${oldest.skin.texture} to ${latest.skin.texture},`)
  );
});
