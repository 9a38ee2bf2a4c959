const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps `text` in its own direction, so that a Latin name does not reorder an Arabic sentence. */
export function isolateText(text: string): string {
  // Text that holds isolates is itself an Arabic message. First-strong detection skips isolates, so
  // it would take "{{name}} ({{value}})" for left-to-right.
  const isolate = text.includes(POP_DIRECTIONAL_ISOLATE)
    ? RIGHT_TO_LEFT_ISOLATE
    : FIRST_STRONG_ISOLATE;
  return isolate + text + POP_DIRECTIONAL_ISOLATE;
}

export function isolateLtrText(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
