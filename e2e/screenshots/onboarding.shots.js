import { test } from '../support/fixtures';
import { advanceToSlide } from '../support/onboarding';

test('Onboarding', async ({ createPhone }) => {
  const phone = await createPhone({ isOnboarded: false });
  const { page, t } = phone;
  await phone.launch();
  await phone.takeScreenshots('onboarding-1');
  for (const position of [2, 3]) {
    await advanceToSlide(phone, position);
    await phone.takeScreenshots(`onboarding-${position}`);
  }

  await page.getByRole('checkbox').click();
  await phone.takeScreenshots('onboarding-accepted');

  const name = t('onboarding.languageLabel', { language: '' });
  await page.getByRole('button', { name }).click();
  await phone.takeScreenshots('onboarding-language');
});
