import messages from '../../i18n/messages/en.json';
import { getChecklist } from '../../utils/captureChecklist';
import { REJECTION_REASONS } from '../../utils/face/photoRejection';
import { getLevel } from '../../utils/metricLevels';

test.each([
  [null, ['unchecked', 'unchecked', 'unchecked']],
  ['unreadable_image', ['unchecked', 'unchecked', 'unchecked']],
  ['face_count', ['failed', 'unchecked', 'unchecked']],
  ['face_too_small', ['passed', 'failed', 'unchecked']],
  ['head_turned', ['passed', 'passed', 'failed']],
  ['glasses_detected', ['passed', 'passed', 'passed']],
])('the checklist for reason %s is %j', (reason, expectedStatuses) => {
  expect(getChecklist(reason).map(check => check.status)).toEqual(
    expectedStatuses
  );
});

test.each(REJECTION_REASONS)('reason %s has a title and a fix', reason => {
  expect(Object.keys(messages.rejections[reason])).toEqual(['title', 'fix']);
});

test('a level follows the displayed value', () => {
  expect(getLevel('symmetry', 94.4)).toBe('medium');
  expect(getLevel('symmetry', 94.6)).toBe('high');
});
