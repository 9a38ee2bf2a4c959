import type { DistanceUnit } from './languages';
import type { LocaleFormats } from './localeFormats';
import type { Translate } from './translate';

export const KM_PER_UNIT: Record<DistanceUnit, number> = { KM: 1, MI: 1.609344 };
const METRES_PER_FOOT = 0.3048;
const MILLIMETRES_PER_INCH = 25.4;

export interface UnitFormats {
  /** Rounds down to a tenth, so that 4.97 km reads 4.9 km beside its "under 5 km" sub-score. */
  formatDistance(distanceKm: number): string;
  /** A ring or a threshold: a whole number, with one decimal where a small value needs it. */
  formatRadius(radiusKm: number): string;
  formatShortDistance(distanceM: number): string;
  formatSlipRate(mmPerYear: number): string;
}

export function createUnitFormats(
  units: DistanceUnit,
  t: Translate,
  { formatNumber }: LocaleFormats,
): UnitFormats {
  const formatLength = (value: number, fractionDigits: number): string =>
    t(`common.unit.${units}`, { value: formatNumber(value, fractionDigits) });

  /** Keeps two significant digits of a rate below 10, without trailing zeros. */
  const formatRate = (rate: number): string => {
    const rounded = rate >= 10 ? Math.round(rate) : Number(rate.toPrecision(2));
    const decimals = rounded.toFixed(6).replace(/0+$/, '').split('.')[1] ?? '';
    return formatNumber(rounded, decimals.length);
  };

  return {
    formatDistance: (distanceKm) => {
      const tenths = Math.floor((distanceKm / KM_PER_UNIT[units]) * 10);
      if (tenths === 0) return t('common.unit.under', { distance: formatLength(0.1, 1) });
      return formatLength(tenths / 10, 1);
    },
    formatRadius: (radiusKm) => {
      const value = Math.round((radiusKm / KM_PER_UNIT[units]) * 10) / 10;
      return formatLength(value, value >= 10 || Number.isInteger(value) ? 0 : 1);
    },
    formatShortDistance: (distanceM) =>
      units === 'KM'
        ? t('common.unit.M', { value: formatNumber(distanceM) })
        : t('common.unit.FT', { value: formatNumber(distanceM / METRES_PER_FOOT) }),
    formatSlipRate: (mmPerYear) =>
      units === 'KM'
        ? t('common.unit.millimetresPerYear', { value: formatRate(mmPerYear) })
        : t('common.unit.inchesPerYear', { value: formatRate(mmPerYear / MILLIMETRES_PER_INCH) }),
  };
}
