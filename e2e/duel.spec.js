import { MAYA } from './support/account';
import { answerDialog, getButton, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  choosePhoto,
  goOffline,
  playDuel,
  saveResult,
  scanPhoto,
} from './support/scanning';
import { expectNothingStored, listPhotoIds } from './support/storage';

async function openDuel(phone, firstName, secondName) {
  await phone.launch('/duel');
  await playDuel(phone, firstName, secondName);
}

async function readScans(phone) {
  const records = await phone.listRecords();
  return ['duelA', 'duelB'].map(subject =>
    records.find(record => record.subject === subject)
  );
}

async function readDisplayedValues(phone, metricName) {
  return (await readScans(phone)).map(scan =>
    Math.round(scan.face[metricName])
  );
}

function describeRow(metricLabel, [first, second]) {
  const winner = first > second ? 'Face A wins' : 'Face B wins';
  const outcome = first === second ? 'A tie' : winner;
  return `${metricLabel}: Face A ${first}, Face B ${second}. ${outcome}.`;
}

function describeHeadline([first, second]) {
  if (first === second) return 'It’s a tie';
  return `Face ${first > second ? 'A' : 'B'}, by ${Math.abs(first - second)} point`;
}

test('acceptance 7: each winner has the higher value, and nothing can be shared', async ({
  phone,
}) => {
  const { page } = phone;
  await openDuel(phone, 'astronaut', 'hopper');
  const scores = await readDisplayedValues(phone, 'beautyScore');
  const symmetries = await readDisplayedValues(phone, 'symmetry');

  expect(scores[0]).not.toBe(scores[1]);
  await expect(
    page.getByLabel(describeRow('Beauty score', scores))
  ).toBeVisible();
  await expect(
    page.getByLabel(describeRow('Symmetry', symmetries))
  ).toBeVisible();
  await expect(page.getByText(describeHeadline(scores))).toBeVisible();
  await expect(page.getByRole('button', { name: /Share/ })).toHaveCount(0);
});

test('the winner is pending while a score is', async ({ phone }) => {
  await phone.launch('/duel');
  await goOffline(phone);
  await playDuel(phone, 'astronaut', 'astronaut');
  await expect(getHeading(phone, 'duel.pending')).toBeVisible();

  await phone.context.setOffline(false);
  await expect(getHeading(phone, 'duel.tie')).toBeVisible();
});

test('symmetry decides while scores are hidden', async ({ createPhone }) => {
  const phone = await createPhone({ settings: { hideBeautyScores: true } });
  await openDuel(phone, 'astronaut', 'hopper');
  const symmetries = await readDisplayedValues(phone, 'symmetry');

  await expect(
    phone.page.getByText(describeHeadline(symmetries))
  ).toBeVisible();
  await expect(phone.page.getByText(/score/i)).toHaveCount(0);
});

test('a retake of one face keeps the other', async ({ phone }) => {
  await openDuel(phone, 'astronaut', 'hopper');
  const [scanA, scanB] = await readScans(phone);
  await getButton(phone, 'duel.retake.B').click();
  await scanPhoto(phone, 'astronaut');

  await expect(getHeading(phone, 'duel.tie')).toBeVisible();
  const photoIds = await listPhotoIds(phone);
  expect(photoIds).toContain(scanA.id);
  expect(photoIds).not.toContain(scanB.id);
});

test('leaving before Face B removes Face A', async ({ phone }) => {
  await phone.launch('/duel');
  await getButton(phone, 'duel.newDuel').click();
  await choosePhoto(phone, 'astronaut');
  await getHeading(phone, 'duel.captureTitles.B').waitFor();
  await getButton(phone, 'common.close').click();

  await expectNothingStored(phone);
});

test('discarding a duel removes both photos', async ({ phone }) => {
  await openDuel(phone, 'astronaut', 'hopper');
  await getButton(phone, 'common.back').click();
  await answerDialog(phone, 'result.discard');

  await expectNothingStored(phone);
});

test('an account’s saved duel stays on the phone and off Home', async ({
  phone,
}) => {
  await phone.signIn(MAYA);
  await openDuel(phone, 'astronaut', 'hopper');
  await saveResult(phone);
  await expect(
    phone.page.getByText('Saved. Duels stay on this phone.').first()
  ).toBeVisible();

  await phone.launch('/');
  await expect(phone.page.getByText('Take your first scan')).toBeVisible();
  expect(await phone.listRecords()).toMatchObject(
    Array(3).fill({ saved: true, syncStatus: 'local' })
  );
});

test('a saved duel opens from the list, and is deleted with its photos', async ({
  phone,
}) => {
  await openDuel(phone, 'astronaut', 'hopper');
  await saveResult(phone);

  await phone.launch('/duel');
  await phone.page.getByRole('button', { name: /^Face [AB], by/ }).click();
  await getButton(phone, 'duel.delete').click();
  await answerDialog(phone, 'common.delete');

  await expect(phone.page.getByText('No saved duels yet')).toBeVisible();
  await expectNothingStored(phone);
});
