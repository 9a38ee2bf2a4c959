import { normalizeSearchText } from '../../i18n/search';
import type { Translator } from '../../i18n/translator';

interface Country {
  code: string;
  name: string;
  searchName: string;
}

/** Returns `candidateCodes` in their order, then every other country by name. */
export function listCountries(candidateCodes: string[], translator: Translator): Country[] {
  return [...new Set([...candidateCodes, ...translator.getCountryCodes()])].map((code) => {
    const name = translator.getCountryName(code);
    return { code, name, searchName: normalizeSearchText(name) };
  });
}

/** Returns the names that start with `query`, then those that contain it or have it as their code. */
export function searchCountries(countries: Country[], query: string): Country[] {
  const searchText = normalizeSearchText(query);
  const prefixMatches = countries.filter(({ searchName }) => searchName.startsWith(searchText));
  const otherMatches = countries.filter(
    ({ code, searchName }) => searchName.includes(searchText) || code.toLowerCase() === searchText,
  );
  return [...new Set([...prefixMatches, ...otherMatches])];
}
