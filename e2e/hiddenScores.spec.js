import { createAuthor } from '../dev/seed/members';
import { launchAsMember } from './support/community';
import { expect, test } from './support/fixtures';
import { addNote, addPastScan, patchRecord } from './support/history';

/** No date, time, count or other metric of the fixtures has these values. */
const MARKER_SCORES = [777, 888];

async function addMarkedScans(phone) {
  const scans = [];
  for (const [index, beautyScore] of MARKER_SCORES.entries()) {
    const scan = await addPastScan(phone, 'face', 7 * index);
    await patchRecord(phone, scan.id, { face: { ...scan.face, beautyScore } });
    scans.push(scan);
  }
  return scans;
}

/** Returns the visible text and the accessible names and values of the screen. */
function readScreen({ page }) {
  return page.evaluate(() =>
    [
      document.body.innerText,
      ...Array.from(document.querySelectorAll('[aria-label]'), element =>
        [element.ariaLabel, element.ariaValueText].join(' ')
      ),
    ].join('\n')
  );
}

test('no screen or accessibility label names a hidden beauty score', async ({
  createPhone,
  stack,
}) => {
  const { post } = await createAuthor(stack, 'Amara');
  const phone = await createPhone({ settings: { hideBeautyScores: true } });
  const [newScan, oldScan] = await addMarkedScans(phone);
  await addNote(phone, 'More sleep', 3);
  await launchAsMember(phone, stack, '/');
  const expectedTextByRoute = {
    '/': 'Symmetry',
    '/tracker': 'Symmetry',
    [`/scan/${newScan.id}`]: 'Symmetry',
    [`/compare?first=${oldScan.id}&second=${newScan.id}`]: 'Symmetry',
    '/notes?metric=beautyScore': 'Symmetry',
    '/stars': 'Amara',
    [`/post/${post.id}`]: 'Amara',
  };

  for (const [route, expectedText] of Object.entries(expectedTextByRoute)) {
    await phone.launch(route);
    await phone.page.getByText(expectedText).first().waitFor();

    expect(await readScreen(phone), route).not.toMatch(
      new RegExp(['score', ...MARKER_SCORES].join('|'), 'i')
    );
  }
});
