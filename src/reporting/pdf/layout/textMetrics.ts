// Android prints with JavaScript disabled, so text cannot be measured. These widths, in em, are at
// or above those of the system fonts of both phones; an estimate errs towards an emptier page.
const CHARACTER_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  [/[\p{M}\p{Cf}]/u, 0],
  [/[\sijlıíì.,:;'’!|]/u, 0.29],
  [/[frtIİ()/-]/u, 0.41],
  [/[mwMW@%жмшщыюфЖМШЩЫЮФ]/u, 0.92],
  [/[acsekvxyzасезгтхук]/u, 0.55],
  [/[\u0600-\u06ff]/u, 0.58],
  [/\p{Lu}/u, 0.72],
  [/[\p{Ll}\p{Nd}\u0021-\u00ff–“”]/u, 0.62],
  [/\p{Extended_Pictographic}/u, 1.3],
];
const FULL_WIDTH_EM = 1.02;
const BOLD_WIDTH_RATIO = 1.08;

/** A line may break after a space, and after each Chinese or Japanese character. */
const UNBREAKABLE_RUN = /[^ \u3000-\u9fff]+ *|[\u3000-\u9fff][、。，）」]?| +/gu;

export interface Font {
  size: number;
  isBold?: boolean;
}

const widthsByCharacter = new Map<string, number>();

function getCharacterWidthEm(character: string): number {
  let widthEm = widthsByCharacter.get(character);
  if (widthEm === undefined) {
    widthEm = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH_EM;
    widthsByCharacter.set(character, widthEm);
  }
  return widthEm;
}

export function estimateTextWidth(text: string, { size, isBold }: Font): number {
  const widthEm = [...text].reduce((sum, character) => sum + getCharacterWidthEm(character), 0);
  return widthEm * size * (isBold ? BOLD_WIDTH_RATIO : 1);
}

/** Wraps `text` as a browser does, breaking a run only when it is wider than `maxWidth`. */
export function estimateLineCount(text: string, font: Font, maxWidth: number): number {
  if (estimateTextWidth(text, font) <= maxWidth) return 1;
  let lineCount = 1;
  let lineWidth = 0;
  for (const run of text.match(UNBREAKABLE_RUN) ?? []) {
    if (lineWidth > 0 && lineWidth + estimateTextWidth(run.trimEnd(), font) > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    for (const character of run) {
      const width = estimateTextWidth(character, font);
      if (character !== ' ' && lineWidth + width > maxWidth) {
        lineCount += 1;
        lineWidth = 0;
      }
      lineWidth += width;
    }
  }
  return lineCount;
}
