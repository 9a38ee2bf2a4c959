import type { Translator } from '../i18n/translator';
import type { AssessmentResult, SiteNotice } from '../risk/assessment';
import { getDesignClass } from '../risk/designClass';
import { EARTHQUAKE_RADIUS_KM, SUBDUCTION_RADIUS_KM } from '../risk/site';
import { MAPPED_FAULT_RADIUS_KM, ON_FAULT_RADIUS_KM } from '../risk/siteNotices';
import type { Tone } from '../theme/colors';
import {
  describeMissingFault,
  describeZoneExclusion,
  formatPga,
  formatSoilClass,
} from './factorValues';
import { SITE_NOTICE_ICONS } from './reportIcons';
import type { EarthquakeSection, FaultSection, ReportModel, ZoneSection } from './reportTypes';

const SITE_NOTICE_DETAILS: Record<SiteNotice, { tone: Tone; radiusKm: number }> = {
  ON_FAULT: { tone: 'HIGH', radiusKm: ON_FAULT_RADIUS_KM },
  NO_MAPPED_FAULT: { tone: 'NEUTRAL', radiusKm: MAPPED_FAULT_RADIUS_KM },
  SUBDUCTION_ZONE: { tone: 'MODERATE', radiusKm: SUBDUCTION_RADIUS_KM },
};

export function buildFaultSection(
  { nearestFault }: AssessmentResult,
  translator: Translator,
): FaultSection {
  const { t, formatDistance, formatSlipRate } = translator;
  const title = t('report.fault.title');
  if (!nearestFault) {
    return { title, name: describeMissingFault(translator), distance: null, details: [] };
  }
  const { name, distanceKm, slipType, slipRateMmPerYear } = nearestFault;
  const details = [t(`terms.slipType.${slipType}`)];
  if (slipRateMmPerYear) details.push(formatSlipRate(slipRateMmPerYear));
  return {
    title,
    name: name ?? t('common.unnamedFault'),
    distance: formatDistance(distanceKm),
    details,
  };
}

export function buildSiteNotices(
  { siteNotices }: AssessmentResult,
  { t, formatRadius }: Translator,
): ReportModel['siteNotices'] {
  return siteNotices.map((key) => {
    const { tone, radiusKm } = SITE_NOTICE_DETAILS[key];
    const distance = formatRadius(radiusKm);
    return {
      key,
      icon: SITE_NOTICE_ICONS[key],
      tone,
      title: t(`report.notice.${key}.title`, { distance }),
      body: t(`report.notice.${key}.body`, { distance }),
    };
  });
}

export function buildEarthquakeSection(
  { earthquakes }: AssessmentResult,
  { t, formatNumber, formatRadius }: Translator,
): EarthquakeSection {
  const { count, largest, catalogStartYear, catalogEndYear } = earthquakes;
  const distance = formatRadius(EARTHQUAKE_RADIUS_KM);
  return {
    title: t('report.earthquakes.title'),
    summary:
      count === 0
        ? t('report.earthquakes.none', { distance })
        : t('report.earthquakes.count', { count, distance }),
    largest: largest.map(({ magnitude, year, distanceKm }) => ({
      magnitude: t('report.earthquakes.magnitude', { value: formatNumber(magnitude, 1) }),
      year: String(year),
      // An old epicentre is uncertain by many kilometres, so a decimal would overstate it.
      distance: formatRadius(distanceKm),
    })),
    note: t('report.earthquakes.note', { startYear: catalogStartYear, endYear: catalogEndYear }),
  };
}

export function buildZoneSection(
  { groundMotion, input }: AssessmentResult,
  translator: Translator,
): ZoneSection {
  const { t, formatNumber } = translator;
  const title = t('terms.factor.ZONE');
  if (!groundMotion) return { title, values: [], note: describeZoneExclusion(input, translator) };

  const designClass = getDesignClass(groundMotion.ss475, input.soilClass);
  return {
    title,
    values: [
      { label: t('report.zone.pga'), value: formatPga(groundMotion.pga475, translator) },
      { label: t('report.zone.designClass'), value: formatNumber(designClass) },
    ],
    note: t('report.zone.note', { soil: formatSoilClass(input, translator) }),
  };
}
