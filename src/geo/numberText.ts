/** The code points of zero in the Arabic-Indic, Persian and full-width digit ranges. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0xff10];
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Direction marks and zero-width characters, which arrive unseen with pasted text. */
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint) ?? codePoint;
  return String(codePoint - zeroCodePoint);
}

/** Converts digits to ASCII, and removes invisible characters and surrounding whitespace. */
export function normalizeNumberText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(NON_ASCII_DIGITS, toAsciiDigit).trim();
}

/** Returns null unless `text` is a non-negative integer without a sign or separators. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeNumberText(text);
  const value = Number(digits);
  return /^\d+$/.test(digits) && Number.isSafeInteger(value) ? value : null;
}
