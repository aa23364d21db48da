import { addReports, createAuthor } from '../dev/seed/members';
import {
  getPostCards,
  launchAs,
  launchAsMember,
  openWithSocket,
  reportPost,
} from './support/community';
import { answerDialog, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function createReportedAuthor(stack, reportCount) {
  const author = await createAuthor(stack, 'Amara');
  await addReports(stack, author.post.id, reportCount);
  return author;
}

test('acceptance 11: the fifth report hides a post and Moderation lists it', async ({
  phone,
  createPhone,
  stack,
}) => {
  await createReportedAuthor(stack, 4);
  const viewerPhone = await createPhone();
  await openWithSocket(viewerPhone, () =>
    launchAsMember(viewerPhone, stack, '/stars')
  );
  await expect(getPostCards(viewerPhone)).toHaveCount(1);
  await launchAsMember(phone, stack, '/stars');

  await reportPost(phone, 'Amara');

  await expect(getPostCards(viewerPhone)).toHaveCount(0);
  const moderatorPhone = await createPhone();
  await launchAsMember(moderatorPhone, stack, '/profile', 'moderator');
  await getButton(moderatorPhone, 'moderation.title').click();
  await expect(moderatorPhone.page.getByTestId('reported-post')).toContainText(
    /5 reports.*Hidden until reviewed.*Amara/
  );
});

test('Dismiss restores a post that reports hid', async ({ phone, stack }) => {
  await createReportedAuthor(stack, 5);
  await launchAsMember(phone, stack, '/moderation', 'moderator');

  await getButton(phone, 'moderation.dismiss').click();
  await expect(phone.page.getByText('Nothing to review')).toBeVisible();
  await phone.launch('/stars');

  await expect(getPostCards(phone)).toHaveText([/Amara/]);
});

test("Hide shows in the author's posts", async ({
  phone,
  createPhone,
  stack,
}) => {
  const author = await createReportedAuthor(stack, 3);
  const authorPhone = await createPhone();
  await openWithSocket(authorPhone, () =>
    launchAs(authorPhone, author, '/my-posts')
  );
  await launchAsMember(phone, stack, '/moderation', 'moderator');

  await getButton(phone, 'moderation.hide').click();
  await answerDialog(phone, 'moderation.hide');

  await expect(authorPhone.page.getByTestId('own-post')).toContainText(
    'Hidden by a moderator'
  );
});

test('Moderation does not exist for other users', async ({ phone, stack }) => {
  await launchAsMember(phone, stack, '/moderation');

  await expect(getButton(phone, 'blocks.title')).toBeVisible();
  await expect(phone.page.getByText('Moderation')).toHaveCount(0);
});
