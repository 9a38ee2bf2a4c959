import { normalizeNumberText } from './numberText';
import type { Coordinates } from './types';

export type CoordinateError =
  | 'EMPTY'
  | 'UNREADABLE'
  | 'MISSING_VALUE'
  | 'AMBIGUOUS'
  | 'HEMISPHERE_CONFLICT'
  | 'MINUTES_RANGE'
  | 'LATITUDE_RANGE'
  | 'LONGITUDE_RANGE';

export type CoordinateParseResult = { coordinates: Coordinates } | { error: CoordinateError };

/** One coordinate as it was written. */
interface Angle {
  isNegative: boolean;
  hemisphere: string | undefined;
  degrees: number;
  minutes: number;
  seconds: number;
}

type Replacement = [pattern: RegExp, replacement: string];

/** Bounds the search for a split, which is quadratic in the length. */
const MAX_TEXT_LENGTH = 100;
const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_MINUTE = 60;

/** Symbols that keyboards, smart punctuation and web pages substitute for the plain ones. */
const SYMBOL_REPLACEMENTS: Replacement[] = [
  [/[．٫]/g, '.'],
  [/[，،、]/g, ', '],
  [/[；؛]/g, ';'],
  [/[−–－]/g, '-'],
  [/[º˚]/g, '°'],
  [/[′’‘´]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/\s+/g, ' '],
  [/^[(（] ?(.*?) ?[)）]$/, '$1'],
];

const LAT_LABEL = 'LAT(?:ITUDE)? ?[:=]? ?';
const LON_LABEL = '(?:LONGITUDE|LONG|LON|LNG) ?[:=]? ?';

/** Rewrites a labelled pair, such as "LNG: 28.7, LAT: 40.9", with the latitude first. */
const LABEL_REPLACEMENTS: Replacement[] = [
  [new RegExp(`^${LAT_LABEL}(.+?) ?[,;]? ?${LON_LABEL}(.+)$`), '$1;$2'],
  [new RegExp(`^${LON_LABEL}(.+?) ?[,;]? ?${LAT_LABEL}(.+)$`), '$2;$1'],
];

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE_PATTERN = new RegExp(
  `^(?:([NSEW]) ?)?([+-])?(${DECIMAL})` +
    `(?: ?°(?: ?(${DECIMAL}) ?'(?: ?(${DECIMAL}) ?")?)?)?` +
    `(?: ?([NSEW]))?$`,
);

function normalizeCoordinateText(text: string): string {
  return [...SYMBOL_REPLACEMENTS, ...LABEL_REPLACEMENTS].reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeNumberText(text).toUpperCase(),
  );
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const leadingParts = [degrees, minutes, seconds].filter(Boolean).slice(0, -1);
  const hasLeadingFraction = leadingParts.some((part) => !Number.isInteger(parseDecimal(part)));
  if (hasLeadingFraction || (prefix && suffix)) return null;
  return {
    isNegative: sign === '-',
    hemisphere: prefix ?? suffix,
    degrees: parseDecimal(degrees),
    minutes: parseDecimal(minutes),
    seconds: parseDecimal(seconds),
  };
}

/**
 * Returns each way to read `text` as two angles. A comma is either a separator or a decimal mark,
 * and a hemisphere letter belongs to either neighbour, so there can be several.
 */
function findAnglePairs(text: string): [Angle, Angle][] {
  const pairs: [Angle, Angle][] = [];
  for (let index = 1; index < text.length; index++) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    const separator = /^ ?[,;] ?|^ /.exec(tail)?.[0] ?? '';
    const isAtHemisphere = /[NSEW]$/.test(head) || /^[NSEW]/.test(tail);
    if (head.endsWith(' ') || !(separator || isAtHemisphere)) continue;

    const first = parseAngle(head);
    const second = parseAngle(tail.slice(separator.length));
    if (first && second) pairs.push([first, second]);
  }
  return pairs;
}

function getAxis({ hemisphere }: Angle): keyof Coordinates | null {
  if (!hemisphere) return null;
  return hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lon';
}

function getDegrees({ isNegative, hemisphere, degrees, minutes, seconds }: Angle): number {
  const magnitude = degrees + (minutes + seconds / SECONDS_PER_MINUTE) / MINUTES_PER_DEGREE;
  const isSouthOrWest = isNegative || hemisphere === 'S' || hemisphere === 'W';
  return isSouthOrWest && magnitude > 0 ? -magnitude : magnitude;
}

function toCoordinates(angles: [Angle, Angle]): CoordinateParseResult {
  const [first, second] = angles;
  const hasRepeatedAxis = getAxis(first) !== null && getAxis(first) === getAxis(second);
  if (hasRepeatedAxis || angles.some((angle) => angle.isNegative && angle.hemisphere)) {
    return { error: 'HEMISPHERE_CONFLICT' };
  }
  const hasOverflow = angles.some(
    ({ minutes, seconds }) => minutes >= MINUTES_PER_DEGREE || seconds >= SECONDS_PER_MINUTE,
  );
  if (hasOverflow) return { error: 'MINUTES_RANGE' };

  const isLongitudeFirst = getAxis(first) === 'lon' || getAxis(second) === 'lat';
  const lat = getDegrees(isLongitudeFirst ? second : first);
  const lon = getDegrees(isLongitudeFirst ? first : second);
  if (Math.abs(lat) > 90) return { error: 'LATITUDE_RANGE' };
  if (Math.abs(lon) > 180) return { error: 'LONGITUDE_RANGE' };
  return { coordinates: { lat, lon } };
}

/**
 * Parses a latitude and a longitude in decimal degrees or in degrees, minutes and seconds. The
 * latitude comes first unless labels or hemisphere letters give the order.
 */
export function parseCoordinates(text: string): CoordinateParseResult {
  const normalizedText = normalizeCoordinateText(text);
  if (normalizedText === '') return { error: 'EMPTY' };
  if (normalizedText.length > MAX_TEXT_LENGTH) return { error: 'UNREADABLE' };

  const isSingleAngle = parseAngle(normalizedText) !== null;
  const [pair, ...otherPairs] = findAnglePairs(normalizedText);
  if (!pair) return { error: isSingleAngle ? 'MISSING_VALUE' : 'UNREADABLE' };
  // "40,28" is both the number 40.28 and the pair (40, 28).
  if (isSingleAngle || otherPairs.length > 0) return { error: 'AMBIGUOUS' };
  return toCoordinates(pair);
}
