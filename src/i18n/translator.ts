import type { Coordinates } from '../geo/types';
import { isolateLtrText } from './bidi';
import { loadCountryNames } from './countryNames';
import { type DistanceUnit, isRtlLanguage, type Language } from './languages';
import { createLocaleFormats, type LocaleFormats } from './localeFormats';
import { createTranslate, type Translate } from './translate';
import { createUnitFormats, type UnitFormats } from './unitFormats';

/** Turns keys and numbers into text, in one language and one system of units. */
export interface Translator extends LocaleFormats, UnitFormats {
  language: Language;
  isRtl: boolean;
  units: DistanceUnit;
  t: Translate;
  formatList(items: readonly string[]): string;
  /** Uses the international notation in every language, so that the text can be typed back in. */
  formatCoordinates(coordinates: Coordinates): string;
  getCountryName(countryCode: string): string;
  /** Returns every country code, ordered by the country's name. */
  getCountryCodes(): string[];
}

export function createTranslator(language: Language, units: DistanceUnit): Translator {
  const isRtl = isRtlLanguage(language);
  const formats = createLocaleFormats(language);
  const t = createTranslate(language, formats);
  const countryNames = loadCountryNames(language);
  const getCountryName = (countryCode: string): string =>
    countryNames.get(countryCode) ?? countryCode;

  return {
    ...formats,
    ...createUnitFormats(units, t, formats),
    language,
    isRtl,
    units,
    t,
    formatList: ([head = '', ...tail]) =>
      tail.reduce(
        (first, second, index) =>
          t(index === tail.length - 1 ? 'common.list.end' : 'common.list.middle', {
            first,
            second,
          }),
        head,
      ),
    formatCoordinates: ({ lat, lon }) => {
      const latText = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
      const lonText = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
      const text = `${latText}, ${lonText}`;
      return isRtl ? isolateLtrText(text) : text;
    },
    getCountryName,
    getCountryCodes: () =>
      [...countryNames.keys()].sort((first, second) =>
        formats.compareText(getCountryName(first), getCountryName(second)),
      ),
  };
}
