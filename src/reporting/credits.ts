import type { Translator } from '../i18n/translator';

export interface License {
  name: string;
  url: string;
}

export interface Credit {
  title: string;
  /** The citation, in the publisher's own language. */
  source: string;
  /** What Basalt changed, or how it uses the data. */
  note: string;
  /** Null where the publisher grants no public licence. */
  license: License | null;
}

export function buildCredits({ t }: Translator): Credit[] {
  const sources = [
    {
      key: 'FAULTS',
      source:
        'GEM Global Active Faults Database. Styron & Pagani (2020), Earthquake Spectra 36(1_suppl), doi:10.1177/8755293020944182',
      license: { name: 'CC BY-SA 4.0', url: 'https://creativecommons.org/licenses/by-sa/4.0/' },
    },
    { key: 'HAZARD', source: 'AFAD, Türkiye Deprem Tehlike Haritası (2018)', license: null },
    {
      key: 'EARTHQUAKES',
      source: 'USGS ComCat; ISC-GEM Global Instrumental Earthquake Catalogue',
      license: { name: 'CC BY-SA 3.0', url: 'https://creativecommons.org/licenses/by-sa/3.0/' },
    },
    {
      key: 'LAND',
      source: 'Natural Earth',
      license: {
        name: t('about.publicDomain'),
        url: 'https://www.naturalearthdata.com/about/terms-of-use/',
      },
    },
    {
      key: 'BORDERS',
      source: 'country-coder, Rapid Editor',
      license: { name: 'ISC', url: 'https://opensource.org/license/isc-license-txt' },
    },
  ] as const;

  return sources.map(({ key, source, license }) => ({
    title: t(`about.credit.${key}.title`),
    note: t(`about.credit.${key}.note`),
    source,
    license,
  }));
}
