import type { Language } from './languages';
import { english } from './locales/english';

type LeafPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${LeafPaths<Tree[Key]>}`;
}[keyof Tree & string];

/** The dotted path of a message. An object of plural forms counts as one message. */
export type MessageKey = LeafPaths<typeof english>;

export function loadMessages(_language: Language): object {
  return english;
}
