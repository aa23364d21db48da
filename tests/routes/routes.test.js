import { fireEvent, screen } from 'expo-router/testing-library';

import { i18n } from '../../i18n';
import { POST_ID, renderApp, settleScreen } from './renderApp';

const LAYOUT = { x: 0, y: 0, width: 320, height: 320 };

/** Each URL with the key of a message that only its loaded screen shows. */
const GUEST_ROUTES = [
  ['/', 'home.greeting'],
  ['/tracker', 'tracker.savedScans'],
  ['/stars', 'stars.guestTitle'],
  ['/profile', 'profile.guestMessage'],
  ['/capture?kind=skin', 'capture.matchLastPhoto'],
  ['/scan/face', 'result.proportionsTitle'],
  ['/scan/skin', 'skin.meaningsTitle'],
  ['/compare?first=face&second=earlier-face', 'compare.views.slider'],
  ['/notes', 'notes.add'],
  ['/duel', 'duel.introTitle'],
  ['/duel/new', 'duel.captureTitles.A'],
  ['/duel/duel', 'duel.privacy'],
  ['/duel/retake?id=duel&side=B', 'duel.captureTitles.B'],
  ['/mood', 'mood.title'],
  ['/mood/capture', 'mood.instruction'],
  ['/mood/mood', 'mood.title'],
  ['/lipstick', 'lipstick.opacity'],
  ['/twins', 'twins.guestTitle'],
  ['/sign-in', 'auth.start.sendLink'],
  ['/google-callback?error=access_denied', 'auth.start.sendLink'],
  ['/export-data', 'export.heading'],
  ['/privacy', 'privacy.heading'],
  ['/licenses', 'profile.licenses.title'],
  ['/unknown', 'common.notFoundTitle'],
];
const MEMBER_ROUTES = [
  ['/stars', 'shapes.oval'],
  ['/profile', 'profile.signOut.label'],
  [`/post/${POST_ID}`, 'report.action'],
  ['/my-posts', 'myPosts.makePrivate'],
  ['/twins', 'community.isAdult'],
  ['/blocked', 'blocks.title'],
  ['/moderation', 'moderation.title'],
];

/** Charts, photos and overlays draw only after a layout event. */
async function reportLayouts() {
  const views = screen.root.findAll(
    node => node.type === 'View' && node.props.onLayout
  );
  for (const view of views) {
    fireEvent(view, 'layout', {
      nativeEvent: { layout: LAYOUT },
      persist() {},
    });
  }
  await settleScreen();
}

/** A phone's SVG parser throws on these; a browser skips them. */
const findInvalidPaths = () =>
  screen.root
    .findAll(node => /NaN|Infinity|undefined|null/.test(node.props.d ?? ''))
    .map(node => node.props.d);

/** A phone cannot render a string outside `Text`; a browser shows it. */
function findStrayStrings(node, parentType) {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  return (node.children ?? []).flatMap(child =>
    findStrayStrings(child, node.type)
  );
}

async function expectRoute(url, messageKey, options) {
  const errorLog = jest.spyOn(console, 'error');
  await renderApp(url, options);
  await reportLayouts();
  expect(screen.queryAllByText(i18n.t(messageKey))).not.toHaveLength(0);
  expect(findInvalidPaths()).toEqual([]);
  expect([screen.toJSON()].flat().flatMap(findStrayStrings)).toEqual([]);
  expect(errorLog).not.toHaveBeenCalled();
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each(GUEST_ROUTES)('%s renders for a guest', (url, messageKey) =>
  expectRoute(url, messageKey)
);

test.each(MEMBER_ROUTES)('%s renders for a moderator', (url, messageKey) =>
  expectRoute(url, messageKey, { role: 'moderator' })
);
