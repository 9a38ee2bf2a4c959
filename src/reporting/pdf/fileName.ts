import { formatLocalDate } from '../../i18n/localDate';
import type { Translator } from '../../i18n/translator';

/** At four bytes a character, the whole name stays under the 255 bytes that file systems allow. */
const MAX_TITLE_LENGTH = 50;

/** Anything but a letter or a digit can be a separator or escape on some system. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;
const EMOJI_MODIFIERS = /[\ufe0e\ufe0f\u20e3]/gu;

/** Returns a name such as "Basalt-Avcılar-flat-2027-01-10.pdf". */
export function getPdfFileName(title: string, isoDate: string, { t }: Translator): string {
  const words = title
    .normalize('NFC')
    .replace(EMOJI_MODIFIERS, '')
    .replace(UNSAFE_CHARACTERS, ' ')
    .trim();
  const slug = [...words].slice(0, MAX_TITLE_LENGTH).join('').trim().replaceAll(' ', '-');
  const parts = [t('common.appName'), slug, formatLocalDate(new Date(isoDate))];
  return `${parts.filter(Boolean).join('-')}.pdf`;
}
