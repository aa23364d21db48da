import { randomUUID } from 'node:crypto';

import { buildMood } from '../support/recordBuilders';
import {
  createSignedInPhone,
  interruptRequest,
  PENDING,
} from './accountSupport';

const MORNING = '2027-01-05T08:00:00.000Z';
const EVENING = '2027-01-05T18:00:00.000Z';

let phone;
let otherPhone;

async function syncInOrder(...phones) {
  for (const { sync } of phones) {
    await sync.syncNow();
  }
}

beforeEach(async () => {
  phone = await createSignedInPhone();
  otherPhone = await createSignedInPhone(phone.server);
});

describe('moods', () => {
  const listCaptureTimes = ({ records }) =>
    records.listVisible().map(mood => mood.capturedAt);

  async function addMood({ records }, capturedAt, overrides) {
    const mood = buildMood({ ...PENDING, capturedAt, ...overrides });
    return (await records.putMany([mood]))[0];
  }

  test.each([
    [MORNING, EVENING],
    [EVENING, MORNING],
  ])(
    'the later capture wins when %s syncs before %s',
    async (first, second) => {
      await addMood(phone, first);
      await addMood(otherPhone, second);

      await syncInOrder(phone, otherPhone, phone);

      expect(listCaptureTimes(phone)).toEqual([EVENING]);
      expect(listCaptureTimes(otherPhone)).toEqual([EVENING]);
    }
  );

  test('a mood keeps its record when it returns in the feed', async () => {
    const { id } = await addMood(phone, MORNING);

    await syncInOrder(phone, phone);

    expect(phone.records.list()).toMatchObject([{ id, syncStatus: 'synced' }]);
  });

  test('a mood that awaits its analysis survives a deletion of its day', async () => {
    const deletedMood = await addMood(otherPhone, MORNING);
    await syncInOrder(otherPhone, phone);
    await addMood(phone, EVENING, { analysisStatus: 'pending', mood: null });
    await otherPhone.records.deleteMany([deletedMood.id]);

    await syncInOrder(otherPhone, phone);

    expect(listCaptureTimes(phone)).toEqual([EVENING]);
  });

  test('a mood deleted during the pull stays deleted', async () => {
    const { id } = await addMood(phone, MORNING);
    await syncInOrder(phone);
    interruptRequest(phone, 'GET /moods', () => phone.records.deleteMany([id]));

    await syncInOrder(phone);

    expect(listCaptureTimes(phone)).toEqual([]);
  });

  test('deleting a refused replacement keeps the earlier mood of that day', async () => {
    await addMood(phone, MORNING);
    await syncInOrder(phone);
    const refusal = { analysisStatus: 'rejected', mood: null };
    const { id } = await addMood(phone, EVENING, refusal);
    await phone.records.deleteMany([id]);

    await syncInOrder(phone);

    expect(listCaptureTimes(phone)).toEqual([MORNING]);
  });

  test('a deletion spares a later mood of that day', async () => {
    const { id } = await addMood(phone, MORNING);
    await addMood(otherPhone, EVENING);
    await syncInOrder(phone, otherPhone);
    await phone.records.deleteMany([id]);

    await syncInOrder(phone);

    expect(listCaptureTimes(phone)).toEqual([EVENING]);
  });
});

describe('notes', () => {
  const id = randomUUID();
  const listTexts = ({ records }) =>
    records.listVisible().map(note => note.text);

  function writeNote({ records }, text, updatedAt) {
    const fields = { id, kind: 'note', saved: true, date: '2027-01-05' };
    return records.putMany([
      { ...PENDING, ...fields, createdAt: MORNING, text, updatedAt },
    ]);
  }

  test.each([
    [MORNING, EVENING],
    [EVENING, MORNING],
  ])('the later edit wins when %s syncs before %s', async (first, second) => {
    await writeNote(phone, first, first);
    await writeNote(otherPhone, second, second);

    await syncInOrder(phone, otherPhone, phone);

    expect(listTexts(phone)).toEqual([EVENING]);
    expect(listTexts(otherPhone)).toEqual([EVENING]);
  });

  test('an edit made during the upload is sent next', async () => {
    await writeNote(phone, 'first', MORNING);
    interruptRequest(phone, 'PUT /notes/{id}', () =>
      writeNote(phone, 'second', EVENING)
    );

    await syncInOrder(phone, phone, otherPhone);

    expect(listTexts(otherPhone)).toEqual(['second']);
  });

  test('a deletion reaches the other phone', async () => {
    await writeNote(phone, 'first', MORNING);
    await syncInOrder(phone, otherPhone);
    await phone.records.deleteMany([id]);

    await syncInOrder(phone, otherPhone);

    expect(otherPhone.records.list()).toEqual([]);
  });
});
