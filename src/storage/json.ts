/** Returns undefined, which no JSON text can produce, when `text` is missing or not JSON. */
export function tryParseJson(text: string | null): unknown {
  if (text === null) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
