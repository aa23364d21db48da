import {
  addLikes,
  addReports,
  createAuthor,
  createTwin,
  saveFaceScan,
  shareScan,
} from '../../dev/seed/members';
import { MAYA } from '../support/account';
import {
  getPostCards,
  giveConsent,
  launchAs,
  launchAsMember,
  openPostMenu,
  openWithSocket,
} from '../support/community';
import { getButton, getHeading } from '../support/controls';
import { test } from '../support/fixtures';
import { addFaceScan } from '../support/history';

const PHOTOS_BY_NAME = {
  Amara: 'warmLight',
  'Maximiliane von Hohenau': 'mirrored',
  Grace: 'hopper',
  Mei: 'astronaut',
};

async function createAuthors(stack) {
  const authors = [];
  for (const [name, photo] of Object.entries(PHOTOS_BY_NAME)) {
    authors.push(await createAuthor(stack, name, photo));
  }
  return authors;
}

test('guest, empty, loading and offline states', async ({ phone, stack }) => {
  for (const name of ['stars', 'twins']) {
    await phone.launch(`/${name}`);
    await phone.takeScreenshots(`${name}-guest`);
  }
  await launchAsMember(phone, stack, '/', 'moderator');
  for (const name of ['stars', 'twins', 'my-posts', 'blocked', 'moderation']) {
    await phone.launch(`/${name}`);
    await phone.takeScreenshots(`${name}-empty`);
  }

  await phone.context.route(`${stack.apiUrl}/**`, () => {});
  for (const name of ['stars', 'my-posts']) {
    await phone.launch(`/${name}`);
    await phone.takeScreenshots(`${name}-loading`);
  }

  await phone.context.unrouteAll();
  await stack.server.stop('SIGKILL');
  await phone.launch('/stars');
  await getButton(phone, 'common.retry').waitFor();
  await phone.takeScreenshots('stars-offline');
  await phone.launch('/moderation');
  await getButton(phone, 'common.retry').waitFor();
  await phone.takeScreenshots('moderation-error');
});

test('feed and post', async ({ phone, stack }) => {
  const { page, t } = phone;
  const authors = await createAuthors(stack);
  await addLikes(stack, authors[3].post.id, authors);
  await openWithSocket(phone, () => launchAs(phone, authors[0], '/stars'));
  await getPostCards(phone).first().waitFor();
  await phone.takeScreenshots('stars');
  await createAuthor(stack, 'Karim');
  await phone.takeScreenshots('stars-new-posts');

  await openPostMenu(phone, 'Mei');
  await phone.takeScreenshots('stars-menu');
  await getButton(phone, 'report.action').click();
  await phone.takeScreenshots('stars-report');

  await phone.launch(`/post/${authors[3].post.id}`);
  await page.getByRole('heading', { name: 'Mei' }).waitFor();
  await phone.takeScreenshots('post');
  await page
    .getByRole('button', { name: t('blocks.blockUser', { name: 'Mei' }) })
    .click();
  await phone.takeScreenshots('post-block');
  await getButton(phone, 'blocks.block').click();
  await page.getByRole('status').waitFor();
  await phone.launch(`/post/${authors[3].post.id}`);
  await phone.takeScreenshots('post-unavailable');
  await phone.launch('/blocked');
  await phone.takeScreenshots('blocked');
});

test('sharing, My posts and Moderation', async ({ phone, stack }) => {
  const session = await phone.signIn({ ...MAYA, role: 'moderator' });
  const scan = await addFaceScan(phone);
  await phone.launch(`/scan/${scan.id}`);
  await getButton(phone, 'share.action').click();
  await giveConsent(phone, 'share.consent');
  await phone.takeScreenshots('share-consent');

  const posts = [];
  while (posts.length < 20) {
    posts.unshift(
      await shareScan(stack, session, await saveFaceScan(stack, session))
    );
  }
  await getButton(phone, 'share.confirm').click();
  await phone.takeScreenshots('share-limit', {
    scrollTarget: phone.page.getByRole('alert'),
  });

  await addReports(stack, posts[1].id, 5);
  await stack.request('DELETE', `/stars/${posts[2].id}`, {
    token: session.token,
  });
  await phone.launch('/my-posts');
  await phone.takeScreenshots('my-posts');
  await phone.launch('/moderation');
  await phone.takeScreenshots('moderation');
});

test('Twin Finder', async ({ phone, stack }) => {
  await phone.signIn(MAYA);
  await addFaceScan(phone);
  await phone.launch('/twins');
  await phone.takeScreenshots('twins-opt-in', { isScrollable: true });
  await giveConsent(phone, 'twins.isMe');
  await getButton(phone, 'twins.optIn').click();
  await getHeading(phone, 'twins.emptyTitle').waitFor();
  await phone.takeScreenshots('twins-no-matches');

  for (const [name, photo] of Object.entries(PHOTOS_BY_NAME)) {
    await createTwin(stack, name, photo);
  }
  await phone.launch('/twins');
  await phone.page.getByTestId('twin').first().waitFor();
  await phone.takeScreenshots('twins', { isScrollable: true });
  await phone.context.setOffline(true);
  await phone.takeScreenshots('twins-offline');
});
