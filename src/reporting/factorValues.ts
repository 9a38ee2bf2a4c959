import type { Translator } from '../i18n/translator';
import type { BuildingInput } from '../risk/building';
import { FAULT_SEARCH_RADIUS_KM, HAZARD_COUNTRY_CODE } from '../risk/site';

export function formatSoilClass(
  { soilClass, isSoilAssumed }: BuildingInput,
  { t }: Translator,
): string {
  return isSoilAssumed ? t('report.value.assumedSoil', { soilClass }) : soilClass;
}

export function formatPga(pga475: number, { t, formatNumber }: Translator): string {
  return t('report.value.pga', { value: formatNumber(pga475, 3) });
}

export function describeMissingFault({ t, formatRadius }: Translator): string {
  return t('report.value.noFault', { distance: formatRadius(FAULT_SEARCH_RADIUS_KM) });
}

export function describeZoneExclusion({ countryCode }: BuildingInput, { t }: Translator): string {
  return t(
    countryCode === HAZARD_COUNTRY_CODE ? 'report.zone.outsideGrid' : 'report.zone.outsideTurkiye',
  );
}
