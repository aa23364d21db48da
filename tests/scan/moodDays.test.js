import {
  findReplacedMoods,
  getCurrentMoodDate,
  getMoodDay,
  getMoodLineName,
  getRecentMoodDays,
} from '../../utils/moodDays';

const DATE = '2027-01-10';

function buildMood(time, overrides) {
  const capturedAt = `${DATE}T${time}Z`;
  return {
    id: time,
    ownerId: null,
    date: DATE,
    capturedAt,
    createdAt: capturedAt,
    analysisStatus: 'complete',
    ...overrides,
  };
}

const morningMood = buildMood('08:00:00');
const eveningMood = buildMood('20:00:00');

test('a later complete mood replaces the earlier one of its date', () => {
  const moods = [eveningMood, morningMood];
  expect(findReplacedMoods(moods)).toEqual([morningMood]);
  expect(getMoodDay(moods, DATE).mood).toBe(eveningMood);
});

test.each(['pending', 'rejected'])(
  'a later %s mood leaves the earlier one in place',
  analysisStatus => {
    const laterMood = { ...eveningMood, analysisStatus };
    expect(findReplacedMoods([morningMood, laterMood])).toEqual([]);
    expect(getMoodDay([morningMood, laterMood], DATE)).toMatchObject({
      mood: morningMood,
      replacement: laterMood,
    });
  }
);

test.each([{ date: '2027-01-11' }, { ownerId: 'another-user' }])(
  'a later mood with %j replaces nothing',
  overrides => {
    const moods = [morningMood, { ...eveningMood, ...overrides }];
    expect(findReplacedMoods(moods)).toEqual([]);
  }
);

test('the recent days end today and cross a year boundary', () => {
  const days = getRecentMoodDays([], new Date(2027, 0, 2, 23, 59));
  expect(days.map(day => day.date)).toEqual([
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

test('a mood dated tomorrow, after a flight west, ends the recent days', () => {
  const days = getRecentMoodDays([morningMood], new Date(2027, 0, 9, 18));
  expect(days.at(-1)).toMatchObject({ date: DATE, mood: morningMood });
});

test.each([
  ['2027-01-09', DATE],
  ['2027-01-11', '2027-01-11'],
])('on %s the current mood date is %s', (todayDate, expectedDate) => {
  expect(getCurrentMoodDate([morningMood], todayDate)).toBe(expectedDate);
});

test('the fun line varies with the capture time', () => {
  const moods = ['08:00:00', '08:00:01', '08:00:02'].map(time =>
    buildMood(time)
  );
  expect(new Set(moods.map(getMoodLineName)).size).toBe(3);
});
