/** Presses Next, and waits until the slide at `position` (from 1) is shown. */
export async function advanceToSlide({ page, t }, position) {
  await page.getByRole('button', { name: t('onboarding.next') }).click();
  const name = t('onboarding.slidePosition', { position, total: 3 });
  await page.getByRole('img', { name }).waitFor();
}

/** Launches a fresh install, and advances to the slide with the disclaimer. */
export async function openLastSlide(createPhone) {
  const phone = await createPhone({ isOnboarded: false });
  await phone.launch();
  await advanceToSlide(phone, 2);
  await advanceToSlide(phone, 3);
  return phone;
}
