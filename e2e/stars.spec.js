import {
  addLikes,
  createAuthor,
  createMember,
  saveFaceScan,
  shareScan,
} from '../dev/seed/members';
import { MAYA, signInByEmail, syncPhone } from './support/account';
import {
  getPostCards,
  giveConsent,
  launchAs,
  launchAsMember,
  openPostMenu,
  openWithSocket,
} from './support/community';
import { answerDialog, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addFaceScan } from './support/history';
import { openResult } from './support/scanning';

async function makeOnlyPostPrivate(phone) {
  await getButton(phone, 'myPosts.makePrivate').click();
  await answerDialog(phone, 'myPosts.makePrivate');
  await expect(phone.page.getByTestId('own-post')).toContainText('Private');
}

async function addPosts(stack, session, count) {
  for (let index = 0; index < count; index++) {
    await shareScan(stack, session, await saveFaceScan(stack, session));
  }
}

test('a guest is invited to sign in', async ({ phone }) => {
  await phone.launch('/stars');

  await getButton(phone, 'common.signIn').click();

  await expect(phone.page).toHaveURL(/sign-in/);
});

test("acceptance 10: a post made private leaves other users' feeds", async ({
  phone,
  createPhone,
  stack,
}) => {
  const author = await createAuthor(stack, 'Amara');
  const viewerPhone = await createPhone();
  await launchAsMember(viewerPhone, stack, '/stars');
  await expect(getPostCards(viewerPhone)).toHaveText([/Amara/]);
  await launchAs(phone, author, '/my-posts');

  await makeOnlyPostPrivate(phone);
  await viewerPhone.launch('/stars');

  await expect(viewerPhone.page.getByText('No posts yet')).toBeVisible();
});

test('scenario 2: a guest shares an unsaved result after signing in, and Make private keeps the photo', async ({
  phone,
  createPhone,
  stack,
}) => {
  await openResult(phone, 'face', 'astronaut');
  const resultUrl = phone.page.url();
  await getButton(phone, 'share.action').click();
  await signInByEmail(phone, stack, MAYA);
  await expect(phone.page).toHaveURL(resultUrl);

  await getButton(phone, 'share.action').click();
  await giveConsent(phone, 'share.consent');
  await getButton(phone, 'share.confirm').click();
  await expect(phone.page.getByText('Shared to Stars')).toBeVisible();
  await phone.launch('/my-posts');
  await makeOnlyPostPrivate(phone);
  await stack.server.runSubcommand('sweep');

  const secondPhone = await createPhone();
  await secondPhone.signIn(MAYA);
  await syncPhone(secondPhone);
  await secondPhone.launch('/tracker');
  const photo = secondPhone.page.getByTestId('scan-row').locator('img');
  await expect(photo).toHaveJSProperty(
    'naturalWidth',
    (await phone.listRecords())[0].photo.width
  );
});

test('the first share needs both consent ticks', async ({ phone }) => {
  await phone.signIn(MAYA);
  const scan = await addFaceScan(phone);
  await phone.launch(`/scan/${scan.id}`);

  await getButton(phone, 'share.action').click();
  await phone.page.getByRole('checkbox', { name: /This is me/ }).click();

  await expect(getButton(phone, 'share.confirm')).toBeDisabled();
});

test('the 21st share of a day says when to try again', async ({
  phone,
  stack,
}) => {
  await addPosts(stack, await stack.createSession(MAYA), 20);
  await phone.signIn(MAYA);
  const scan = await addFaceScan(phone);
  await phone.launch(`/scan/${scan.id}`);

  await getButton(phone, 'share.action').click();
  await getButton(phone, 'share.confirm').click();

  await expect(phone.page.getByRole('alert')).toContainText(
    /share again in (24 hours|1 day)/
  );
});

test('Top this week orders posts by likes', async ({ phone, stack }) => {
  const likedAuthor = await createAuthor(stack, 'Amara');
  const newestAuthor = await createAuthor(stack, 'Karim');
  await addLikes(stack, likedAuthor.post.id, [newestAuthor]);
  await launchAsMember(phone, stack, '/stars');
  await expect(getPostCards(phone)).toHaveText([/Karim/, /Amara/]);

  await phone.page.getByRole('radio', { name: 'Top this week' }).click();

  await expect(getPostCards(phone)).toHaveText([/Amara/, /Karim/]);
});

test('scrolling loads the next page', async ({ phone, stack }) => {
  await createAuthor(stack, 'Oldest');
  await addPosts(stack, await createMember(stack, 'Karim'), 20);
  await launchAsMember(phone, stack, '/stars');

  await getPostCards(phone).first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 1000);
    await expect(getPostCards(phone).last()).toContainText('Oldest', {
      timeout: 500,
    });
  }).toPass();
});

test.describe('with one post in the feed', () => {
  let author;
  test.beforeEach(async ({ phone, stack }) => {
    author = await createAuthor(stack, 'Amara');
    await openWithSocket(phone, () => launchAsMember(phone, stack, '/stars'));
    await expect(getPostCards(phone)).toHaveCount(1);
  });

  const getLikeCount = async stack =>
    (
      await stack.request('GET', `/stars/${author.post.id}`, {
        token: author.token,
      })
    ).likeCount;

  test('a like reaches the server and can be withdrawn', async ({
    phone: { page },
    stack,
  }) => {
    await page.getByRole('button', { name: 'Like. 0 likes' }).click();
    await expect.poll(() => getLikeCount(stack)).toBe(1);

    await page
      .getByRole('button', { name: 'Remove your like. 1 like' })
      .click();

    await expect.poll(() => getLikeCount(stack)).toBe(0);
  });

  test('a like made offline is reverted under the offline banner', async ({
    phone: { context, page },
  }) => {
    await context.setOffline(true);

    await page.getByRole('button', { name: 'Like. 0 likes' }).click();

    await expect(page.getByRole('status')).toBeVisible();
    await expect(page.getByText('You’re offline')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Like. 0 likes' })
    ).toBeVisible();
  });

  test('a new post waits behind a pill', async ({ phone, stack }) => {
    await createAuthor(stack, 'Karim');

    await phone.page.getByRole('button', { name: '1 new post' }).click();

    await expect(getPostCards(phone)).toHaveText([/Karim/, /Amara/]);
  });

  test('an open post that is made private says so', async ({
    phone: { page },
    stack,
  }) => {
    await page.getByRole('button', { name: /^Post by Amara/ }).click();
    await expect(page.getByRole('heading', { name: 'Amara' })).toBeVisible();

    await stack.request('DELETE', `/stars/${author.post.id}`, {
      token: author.token,
    });

    await expect(page.getByText('This post is no longer here')).toBeVisible();
  });

  test('the feed catches up after the server restarts', async ({
    phone,
    stack,
  }) => {
    await stack.server.stop('SIGKILL');
    await phone.context.setOffline(true);
    await stack.server.start();
    await createAuthor(stack, 'Karim');

    await phone.context.setOffline(false);

    await expect(getPostCards(phone)).toHaveText([/Karim/, /Amara/]);
  });

  test('a block removes the post until Profile undoes it', async ({
    phone,
  }) => {
    const { page } = phone;
    await openPostMenu(phone, 'Amara');
    await page.getByRole('button', { name: 'Block Amara' }).click();
    await answerDialog(phone, 'blocks.block');
    await expect(getPostCards(phone)).toHaveCount(0);

    await page.getByRole('tab', { name: 'Profile' }).click();
    await getButton(phone, 'blocks.title').click();
    await getButton(phone, 'blocks.unblock').click();
    await expect(page.getByText('Nobody is blocked')).toBeVisible();
    await getButton(phone, 'common.back').click();
    await page.getByRole('tab', { name: 'Stars' }).click();

    await expect(getPostCards(phone)).toHaveCount(1);
  });
});

test('hidden beauty scores are absent from the feed', async ({
  createPhone,
  stack,
}) => {
  const { post } = await createAuthor(stack, 'Amara');
  const phone = await createPhone({ settings: { hideBeautyScores: true } });

  await launchAsMember(phone, stack, '/stars');

  await expect(getPostCards(phone)).toContainText('Amara');
  await expect(getPostCards(phone)).not.toContainText(String(post.beautyScore));
});
