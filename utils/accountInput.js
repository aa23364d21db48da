import { countGraphemes } from 'unicode-segmenter/grapheme';

/** In user-perceived characters. The server enforces the same values. */
export const DISPLAY_NAME_LENGTH = { min: 3, max: 24 };
const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
/** Zero in ASCII, Arabic-Indic, Persian, Devanagari and full-width digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];

/** @returns {string | null} The address to send, or null when it is malformed. */
export function parseEmail(text) {
  const email = text.trim().toLowerCase();
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? email : null;
}

function parseDigit(character) {
  return ZERO_CODE_POINTS.map(zero => character.codePointAt(0) - zero).find(
    digit => digit >= 0 && digit <= 9
  );
}

/** @returns {string | null} The code in ASCII digits, or null unless it has six. */
export function parseSignInCode(text) {
  const code = Array.from(text, parseDigit).join('');
  return code.length === SIGN_IN_CODE_LENGTH ? code : null;
}

/** @returns {string | null} The name to send, or null when its length is out of range. */
export function parseDisplayName(text) {
  const name = text.trim().replace(/\s+/g, ' ');
  const length = countGraphemes(name);
  const { min, max } = DISPLAY_NAME_LENGTH;
  return length >= min && length <= max ? name : null;
}
