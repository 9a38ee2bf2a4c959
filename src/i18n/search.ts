/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const LATIN_AND_ARABIC_MARKS = /[\u0300-\u036f\u0640\u064b-\u065f]/g;

/** Folds case, accents and character width, so that "avcilar" matches "Avcılar". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_AND_ARABIC_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a search over `items` that matches every word of its query, in any order. */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => readonly Item[] {
  // Normalised at the first query and not before, because most lists are never searched.
  let texts: string[] | undefined;
  return (query) => {
    const normalizedQuery = normalizeSearchText(query);
    if (normalizedQuery === '') return items;
    const words = normalizedQuery.split(' ');
    const itemTexts = (texts ??= items.map((item) => normalizeSearchText(getText(item))));
    return items.filter((_item, index) => words.every((word) => itemTexts[index]?.includes(word)));
  };
}
