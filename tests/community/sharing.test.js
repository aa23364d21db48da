import {
  CANNED_USER,
  createErrorResponse,
} from '../../dev/fakeApi/cannedResponses';
import {
  addPendingScan,
  createSignedInPhone,
  listRequests,
  OTHER_SESSION,
} from '../account/accountSupport';

const CONSENT = { isGiven: true, isAdult: true };
const EMBEDDING = Array(128).fill(0.1);
const SHARED_AT = '2027-01-06T09:00:00.000Z';

let phone;

const getUser = () => phone.session.store.getState().user;

function createPostResponse({ body: { scanId } }) {
  const post = {
    id: '22222222-2222-4222-8222-222222222222',
    authorId: CANNED_USER.id,
    authorDisplayName: CANNED_USER.displayName,
    scanId,
    imageKey: '33333333-3333-4333-8333-333333333333',
    thumbnailKey: '44444444-4444-4444-8444-444444444444',
    beautyScore: 84,
    faceShape: 'oval',
    likeCount: 0,
    likedByMe: false,
    isMine: true,
    status: 'visible',
    isHiddenByModerator: false,
    createdAt: SHARED_AT,
  };
  return { status: 201, body: post };
}

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('shareScan', () => {
  const shareScan = ({ id }) =>
    phone.stars.shareScan({ scanId: id, consent: CONSENT });

  beforeEach(() => phone.fakeApi.setHandler('POST /stars', createPostResponse));

  test('uploads the scan before it posts', async () => {
    await shareScan(await addPendingScan(phone));

    expect(phone.fakeApi.requests.map(request => request.route)).toEqual([
      'POST /media',
      'POST /scans',
      'POST /stars',
    ]);
  });

  test('records the consent, so the next share does not ask', async () => {
    await shareScan(await addPendingScan(phone));

    expect(getUser().communityConsentAt).toBe(SHARED_AT);
  });

  test('records no consent for an account that signed in during the request', async () => {
    phone.fakeApi.setHandler('POST /stars', async request => {
      await phone.session.begin(OTHER_SESSION);
      return createPostResponse(request);
    });

    await shareScan(await addPendingScan(phone));

    expect(getUser()).toEqual(OTHER_SESSION.user);
  });

  test.each([
    ['a duel photo', { subject: 'duelB', syncStatus: 'local' }],
    ['a pending scan', { analysisStatus: 'pending' }],
    ['a scan of another account', { ownerId: OTHER_SESSION.user.id }],
  ])('sends nothing for %s', async (_, overrides) => {
    const scan = await addPendingScan(phone, overrides);

    await expect(shareScan(scan)).rejects.toThrow('was not uploaded');

    expect(phone.fakeApi.requests).toEqual([]);
  });
});

describe('Twin Finder', () => {
  test('the opt-in sends the embedding of the scan and stores the account', async () => {
    const scan = await addPendingScan(phone);
    await phone.adapters.files.write(
      `captures/${scan.id}/embedding.json`,
      JSON.stringify(EMBEDDING)
    );
    phone.fakeApi.setHandler('PUT /me/twin-profile', ({ body }) => ({
      body: { ...CANNED_USER, twinOptIn: true, twinScanId: body.scanId },
    }));

    await phone.twins.setProfile(scan, CONSENT);

    const [request] = listRequests(phone, 'PUT /me/twin-profile');
    expect(request.body.embedding).toEqual(EMBEDDING);
    expect(getUser()).toMatchObject({ twinOptIn: true, twinScanId: scan.id });
  });

  test('a search learns of an opt-out on another phone', async () => {
    await phone.session.setUser({ ...CANNED_USER, twinOptIn: true });
    phone.fakeApi.setHandler('GET /twins', () =>
      createErrorResponse(409, 'twin_opt_in_required')
    );

    await expect(phone.twins.listTwins()).rejects.toThrow();

    expect(getUser().twinOptIn).toBe(false);
  });
});
