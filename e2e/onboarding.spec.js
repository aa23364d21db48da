import { expect, test } from './support/fixtures';
import { openLastSlide } from './support/onboarding';
import { createTranslator } from './support/translate';

async function chooseLanguage(page, nativeName) {
  await page.getByRole('button', { name: 'Language: English' }).click();
  await page.getByRole('radio', { name: nativeName }).click();
}

async function getLeftEdge(locator) {
  return (await locator.boundingBox()).x;
}

test('acceptance 1: Continue is disabled while the disclaimer is unticked', async ({
  createPhone,
}) => {
  const { page } = await openLastSlide(createPhone);
  await expect(
    page.getByRole('checkbox', { name: 'I understand' })
  ).not.toBeChecked();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('accepting the disclaimer leads to Home, also after a restart', async ({
  createPhone,
}) => {
  const { page, launch } = await openLastSlide(createPhone);
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Take your first scan')).toBeVisible();

  await launch('/onboarding');
  await expect(page.getByText('Take your first scan')).toBeVisible();
});

test('a link cannot skip Onboarding', async ({ createPhone }) => {
  const { page, launch } = await createPhone({ isOnboarded: false });
  await launch('/lipstick');
  await expect(page).toHaveURL('/onboarding');
});

test('a swipe leaves the first slide', async ({ createPhone }) => {
  const { page, launch } = await createPhone({ isOnboarded: false });
  await launch();
  await page.getByRole('heading', { name: 'Get to know your face' }).hover();
  // A drag longer than one slide advances at any release velocity.
  await page.mouse.move(380, 300);
  await page.mouse.down();
  await page.mouse.move(-100, 300, { steps: 10 });
  await page.mouse.up();
  await expect(
    page.getByRole('img', { name: /Slide [23] of 3/ })
  ).toBeVisible();
});

test('the app starts in the device language', async ({ createPhone }) => {
  const { page, launch } = await createPhone({
    isOnboarded: false,
    language: 'ja',
  });
  await launch();
  await expect(page.getByRole('button', { name: '日本語' })).toBeVisible();
});

test('the language and the progress survive a reload', async ({
  createPhone,
}) => {
  const t = createTranslator('ar');
  const { page, launch } = await openLastSlide(createPhone);
  await page.getByRole('checkbox').click();
  await chooseLanguage(page, 'العربية');
  await expect(page.getByRole('button', { name: 'العربية' })).toBeVisible();

  await launch();
  await expect(page.getByRole('button', { name: 'العربية' })).toBeVisible();
  await expect(
    page.getByRole('checkbox', { name: t('onboarding.understand') })
  ).toBeInViewport();
  await expect(
    page.getByRole('button', { name: t('common.continue') })
  ).toBeEnabled();
});

test('choosing Arabic mirrors the layout', async ({ createPhone }) => {
  const { page, launch } = await createPhone({ isOnboarded: false });
  await launch();
  await chooseLanguage(page, 'العربية');
  const picker = page.getByRole('button', { name: 'العربية' });
  expect(await getLeftEdge(picker)).toBeLessThan(
    await getLeftEdge(page.getByText('Lumela'))
  );
});
