import { getButton } from '../support/controls';
import { test } from '../support/fixtures';
import { addRestoredMoods, getPastDate } from '../support/history';
import {
  goOffline,
  playDuel,
  saveResult,
  scanPhoto,
} from '../support/scanning';

test('Face Duel', async ({ phone }) => {
  await phone.launch('/duel');
  await phone.takeScreenshots('duels-empty');
  await playDuel(phone, 'astronaut', 'hopper');
  await phone.takeScreenshots('duel', { isScrollable: true });
  await saveResult(phone);

  await goOffline(phone);
  await playDuel(phone, 'hopper', 'astronaut');
  await phone.takeScreenshots('duel-pending');
  await phone.context.setOffline(false);
  await phone.launch('/duel');
  await phone.takeScreenshots('duels');
});

test('Face Duel with hidden scores', async ({ createPhone }) => {
  const phone = await createPhone({ settings: { hideBeautyScores: true } });
  await phone.launch('/duel');
  await playDuel(phone, 'astronaut', 'astronaut');
  await phone.takeScreenshots('duel-hidden-score-tie');
});

test('Today’s Mood', async ({ phone }) => {
  const { page, t } = phone;
  await phone.launch('/mood');
  await phone.takeScreenshots('mood-empty');
  await addRestoredMoods(phone, {
    [getPastDate(4)]: 'tired',
    [getPastDate(2)]: 'playful',
    [getPastDate(1)]: 'surprised',
  });

  await getButton(phone, 'mood.checkMood').click();
  await scanPhoto(phone, 'astronaut');
  await phone.takeScreenshots('mood');
  await getButton(phone, 'common.save').click();
  await page.getByRole('button', { name: t('mood.labels.surprised') }).click();
  await phone.takeScreenshots('mood-restored');

  await goOffline(phone);
  await getButton(phone, 'mood.checkAgain').click();
  await scanPhoto(phone, 'hopper');
  await phone.takeScreenshots('mood-pending');
  await getButton(phone, 'common.save').click();
  await getButton(phone, 'mood.checkAgain').waitFor();
  await phone.takeScreenshots('mood-replacement-pending');
});
