import { APP_NAME } from './layout/document';

/** At four bytes a character, the whole name stays under the 255 bytes that file systems allow. */
const MAX_TITLE_LENGTH = 50;

/** Anything but a letter or a digit can be a separator or escape on some system. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;
const EMOJI_MODIFIERS = /[\ufe0e\ufe0f\u20e3]/gu;

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Returns a name such as "Basalt-Avcılar-flat-2027-01-10.pdf". */
export function getPdfFileName(title: string, isoDate: string): string {
  const words = title
    .normalize('NFC')
    .replace(EMOJI_MODIFIERS, '')
    .replace(UNSAFE_CHARACTERS, ' ')
    .trim();
  const slug = [...words].slice(0, MAX_TITLE_LENGTH).join('').trim().replaceAll(' ', '-');
  return `${[APP_NAME, slug, formatLocalDate(new Date(isoDate))].filter(Boolean).join('-')}.pdf`;
}
