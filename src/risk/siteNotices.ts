import { SITE_NOTICES, type SiteNotice } from './assessment';
import type { SiteData } from './site';

export const ON_FAULT_RADIUS_KM = 1;
export const MAPPED_FAULT_RADIUS_KM = 60;

export function getSiteNotices({ nearestFault, isNearSubductionZone }: SiteData): SiteNotice[] {
  const distanceKm = nearestFault?.distanceKm ?? Infinity;
  const applies: Record<SiteNotice, boolean> = {
    ON_FAULT: distanceKm < ON_FAULT_RADIUS_KM,
    NO_MAPPED_FAULT: distanceKm >= MAPPED_FAULT_RADIUS_KM,
    SUBDUCTION_ZONE: isNearSubductionZone,
  };
  return SITE_NOTICES.filter((notice) => applies[notice]);
}
