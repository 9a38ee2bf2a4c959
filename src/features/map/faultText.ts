import { getCompassDirection } from '../../geo/distance';
import type { Coordinates } from '../../geo/types';
import type { Translator } from '../../i18n/translator';
import { type NearbyFault, SLIP_FAMILY_BY_TYPE } from '../../risk/site';

interface FaultText {
  name: string;
  slipType: string;
  /** The slip type in everyday words. */
  movement: string;
  distance: string;
  direction: string;
  slipRate: string | null;
}

export function describeFault(
  fault: NearbyFault,
  origin: Coordinates,
  { t, formatDistance, formatSlipRate }: Translator,
): FaultText {
  const { slipType, slipRateMmPerYear } = fault;
  const hasOwnMovement = slipType === 'SUBDUCTION_THRUST' || slipType === 'FOLD';
  return {
    name: fault.name ?? t('common.unnamedFault'),
    slipType: t(`terms.slipType.${slipType}`),
    movement: t(`map.movement.${hasOwnMovement ? slipType : SLIP_FAMILY_BY_TYPE[slipType]}`),
    distance: formatDistance(fault.distanceKm),
    direction: t(`terms.direction.${getCompassDirection(origin, fault.closestPoint)}`),
    slipRate: slipRateMmPerYear === null ? null : formatSlipRate(slipRateMmPerYear),
  };
}
