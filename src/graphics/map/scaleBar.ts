import type { Translator } from '../../i18n/translator';
import { KM_PER_UNIT } from '../../i18n/unitFormats';

export interface ScaleBar {
  width: number;
  label: string;
}

const MAX_WIDTH = 96;
/** A metre or a foot. */
const KM_PER_SHORT_UNIT = { KM: 0.001, MI: KM_PER_UNIT.MI / 5280 };

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((digit) => digit * magnitude <= value) ?? 1);
}

/** Returns a bar whose length is a round number in the user's units. */
export function getScaleBar(kmPerPoint: number, translator: Translator): ScaleBar {
  const maxLengthKm = kmPerPoint * MAX_WIDTH;
  const isLong = maxLengthKm >= KM_PER_UNIT[translator.units];
  const unitKm = (isLong ? KM_PER_UNIT : KM_PER_SHORT_UNIT)[translator.units];
  const lengthKm = floorToRoundNumber(maxLengthKm / unitKm) * unitKm;
  return {
    width: lengthKm / kmPerPoint,
    label: isLong
      ? translator.formatRadius(lengthKm)
      : translator.formatShortDistance(lengthKm * 1000),
  };
}
