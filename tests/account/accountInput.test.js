import {
  parseDisplayName,
  parseEmail,
  parseSignInCode,
} from '../../utils/accountInput';

const FAMILY_EMOJI = '👩‍👩‍👧';

test.each([
  [' Maya@Example.COM ', 'maya@example.com'],
  ['maya+skin@mail.example.com', 'maya+skin@mail.example.com'],
  ['maya@example', null],
  ['maya@example..com', null],
  ['ma ya@example.com', null],
  [`${'a'.repeat(250)}@example.com`, null],
])('parseEmail(%j) is %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  ['012 345', '012345'],
  ['٠١٢٣٤٥', '012345'],
  ['۴۵۶۷۸۹', '456789'],
  ['०१२३४५', '012345'],
  ['０１２３４５', '012345'],
  ['12345', null],
  ['1234567', null],
])('parseSignInCode(%j) is %j', (text, expected) => {
  expect(parseSignInCode(text)).toBe(expected);
});

test.each([
  ['  Maya \n Lin ', 'Maya Lin'],
  [FAMILY_EMOJI.repeat(24), FAMILY_EMOJI.repeat(24)],
  [FAMILY_EMOJI.repeat(25), null],
  [FAMILY_EMOJI.repeat(2), null],
  ['   ', null],
])('parseDisplayName(%j) is %j', (text, expected) => {
  expect(parseDisplayName(text)).toBe(expected);
});
