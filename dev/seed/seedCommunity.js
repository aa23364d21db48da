import { addLikes, addReports, createAuthor, optInToTwins } from './members';
import { listSeedPhotos } from './photos';

const DISPLAY_NAMES = [
  'Amani',
  'Sasha',
  'Yuki',
  'Robin',
  'Kiran',
  'Andrea',
  'Wei Lin',
  'Charlie',
  'Ihsan',
  'Camille',
  'Alex',
  'Jules',
];
const MAX_PHOTO_COUNT = 60;
/** One post stays visible in the queue, and one is hidden by its reports. */
const REPORT_COUNTS = [3, 5];

/**
 * Fills the feed, the moderation queue and the twin index. Each member has one
 * post and a twin profile; photos repeat when there are fewer than names.
 *
 * @param {object} stack The result of `startStack`.
 * @param {string} [photoDirectory] Without it, the committed fixtures are used.
 * @returns {Promise<object[]>} The results of `createAuthor`, oldest post first.
 */
export async function seedCommunity(
  stack,
  photoDirectory = process.env.LUMELA_SEED_PHOTOS
) {
  const photos = await listSeedPhotos(photoDirectory, MAX_PHOTO_COUNT);
  const memberCount = Math.max(photos.length, DISPLAY_NAMES.length);
  const members = [];
  for (let index = 0; index < memberCount; index++) {
    const displayName = DISPLAY_NAMES[index % DISPLAY_NAMES.length];
    const photo = photos[index % photos.length];
    const member = await createAuthor(stack, displayName, photo);
    await optInToTwins(stack, member, member.scan);
    members.push(member);
  }
  for (const [index, { post }] of members.entries()) {
    // The stride makes Top this week differ from New.
    const likeCount = (7 * index) % DISPLAY_NAMES.length;
    await addLikes(stack, post.id, members.slice(0, likeCount));
  }
  for (const [index, reportCount] of REPORT_COUNTS.entries()) {
    await addReports(stack, members[index].post.id, reportCount);
  }
  return members;
}
