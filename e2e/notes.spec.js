import { MAYA, syncPhone } from './support/account';
import { expect, test } from './support/fixtures';
import { addHistory, addNote } from './support/history';

const toTextures = values => values.map(texture => ({ texture }));
const NOTE_TEXT = 'Started a new moisturizer <b>🧴</b>';

async function openNotes(phone) {
  await phone.launch('/tracker');
  await phone.page.getByRole('button', { name: /Routine notes/ }).click();
}

test('a new note shows as a marker with the averages around it', async ({
  phone,
}) => {
  const { page } = phone;
  await addHistory(phone, 'skin', toTextures([40, 42, 70, 72]));
  await openNotes(phone);

  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByLabel('What changed?').fill(`  ${NOTE_TEXT} `);
  await page.getByRole('button', { name: 'One week earlier' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(NOTE_TEXT, { exact: true })).toBeVisible();
  await expect(
    page.getByText('Texture averaged 41 before and 71 after.')
  ).toBeVisible();
  await expect(page.getByTestId('note-marker').last()).toBeVisible();
});

test('a note with similar averages reports no clear change', async ({
  phone,
}) => {
  await addHistory(phone, 'skin', toTextures([60, 62, 61, 63]));
  await addNote(phone, NOTE_TEXT, 10);

  await openNotes(phone);

  await expect(phone.page.getByText('No clear change')).toBeVisible();
});

test('a note with one later scan asks for more scans', async ({ phone }) => {
  await addHistory(phone, 'skin', toTextures([40, 42, 70]));
  await addNote(phone, NOTE_TEXT, 1);

  await openNotes(phone);

  await expect(phone.page.getByText('Not enough scans yet')).toBeVisible();
});

test('a note edited on a second phone changes on the first', async ({
  createPhone,
  phone,
}) => {
  const otherPhone = await createPhone();
  await phone.signIn(MAYA);
  await addNote(phone, NOTE_TEXT, 1);
  await syncPhone(phone);
  await otherPhone.signIn(MAYA);
  await openNotes(otherPhone);

  await otherPhone.page.getByText(NOTE_TEXT).click();
  await otherPhone.page.getByLabel('What changed?').fill('More sleep');
  await otherPhone.page.getByRole('button', { name: 'Save' }).click();
  await expect(otherPhone.page.getByText('More sleep')).toBeVisible();
  await syncPhone(otherPhone);

  await phone.launch('/notes');
  await expect(phone.page.getByText('More sleep')).toBeVisible();
  await expect(phone.page.getByText(NOTE_TEXT)).toBeHidden();
});

test.describe('an existing note', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launch();
    await addNote(phone, NOTE_TEXT, 1);
    await openNotes(phone);
    await phone.page.getByText(NOTE_TEXT).click();
  });

  test('keeps its edit after a restart', async ({ phone }) => {
    await phone.page.getByLabel('What changed?').fill('More sleep');
    await phone.page.getByRole('button', { name: 'Save' }).click();
    await expect(phone.page.getByText('More sleep')).toBeVisible();

    await phone.launch('/notes');

    await expect(phone.page.getByText('More sleep')).toBeVisible();
  });

  test('refuses text past the limit', async ({ phone: { page } }) => {
    await page.getByLabel('What changed?').fill('a'.repeat(201));
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(
      page.getByText('Keep it to 200 characters or fewer.')
    ).toBeVisible();
  });

  test('asks before discarding typed text', async ({ phone: { page } }) => {
    await page.getByLabel('What changed?').fill('More sleep');
    await page.getByRole('button', { name: 'Close' }).last().click();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByLabel('What changed?')).toHaveValue('More sleep');
  });

  test('can be deleted', async ({ phone: { page } }) => {
    await page.getByRole('button', { name: 'Delete' }).click();
    await page
      .getByLabel('Delete this note?')
      .getByRole('button', { name: 'Delete' })
      .click();

    await expect(page.getByText('No notes yet')).toBeVisible();
  });
});
