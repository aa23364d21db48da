import { buildPhoto } from '../../tests/support/photos';
import { MAYA } from '../support/account';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';
import { addHistory, addNote, patchRecord } from '../support/history';

const FACE_VALUES = [70, 73, 71, 74, 76, 75].map(beautyScore => ({
  beautyScore,
}));
const SKIN_VALUES = [52, 55, 54, 68, 71].map(texture => ({ texture }));

test('empty Tracker, notes and Compare', async ({ phone }) => {
  await phone.launch('/tracker');
  await phone.takeScreenshots('tracker-empty');
  await getButton(phone, 'tracker.newScan').click();
  await phone.takeScreenshots('tracker-new-scan');
  await phone.launch('/notes');
  await phone.takeScreenshots('notes-empty');
  await phone.launch('/compare');
  await phone.takeScreenshots('compare-unavailable');
});

test('Tracker and Compare', async ({ phone }) => {
  const { page, t } = phone;
  await addHistory(phone, 'face', FACE_VALUES, 7);
  await phone.addScan({ kind: 'face', photo: await buildPhoto('warmLight') });
  await phone.launch('/tracker');
  await phone.takeScreenshots('tracker');
  await getButton(phone, 'metrics.beautyScore').click();
  await phone.takeScreenshots('tracker-metric-picker');
  await getButton(phone, 'common.close').click();

  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await phone.takeScreenshots('tracker-selected');

  await getButton(phone, 'tracker.compareSelected').click();
  await phone.takeScreenshots('compare', { isScrollable: true });
  await page.getByRole('radio', { name: t('compare.views.slider') }).click();
  await phone.takeScreenshots('compare-slider');
  await phone.takeScreenshots('compare-table', {
    scrollTarget: page.getByTestId('compare-goldenDeviationPct'),
  });
});

test('pending and refused rows', async ({ phone }) => {
  const [, pendingScan] = await addHistory(
    phone,
    'skin',
    SKIN_VALUES.slice(0, 2)
  );
  await phone.addScan({ kind: 'skin', photo: await buildPhoto('greyscale') });
  await phone.launch('/tracker');
  await patchRecord(phone, pendingScan.id, {
    analysisStatus: 'pending',
    skin: null,
  });
  await phone.takeScreenshots('tracker-pending-refused', {
    scrollTarget: getButton(phone, 'common.retake'),
  });

  await getButton(phone, 'common.delete').click();
  await phone.takeScreenshots('tracker-undo');
});

test('rows that are on this phone only', async ({ phone }) => {
  await addHistory(phone, 'face', FACE_VALUES.slice(0, 2));
  await phone.signIn(MAYA);
  await phone.launch('/tracker');
  await phone.takeScreenshots('tracker-phone-only', {
    scrollTarget: phone.page
      .getByText(phone.t('tracker.onThisPhoneOnly'))
      .first(),
  });
});

test('routine notes', async ({ phone }) => {
  const { page, t } = phone;
  await addHistory(phone, 'skin', SKIN_VALUES);
  await addNote(phone, t('notes.textHint'), 10);
  await addNote(phone, 'SPF 50', 2);
  await phone.launch('/notes');
  await phone.takeScreenshots('notes', { isScrollable: true });

  await page.getByText('SPF 50').click();
  await phone.takeScreenshots('notes-editor');
});
