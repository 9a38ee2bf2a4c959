import type * as CountryCoder from '@rapideditor/country-coder';
import lineclip from 'lineclip';

import { getBoundingBox } from '../geo/bbox';
import { measurePolyline } from '../geo/polyline';
import type { Coordinates, Position } from '../geo/types';
import type { CountryResolution, Datasets } from './types';

/** The library's borders are simplified: alone, it places Nusaybin in Syria. */
const BORDER_MARGIN_KM = 1;
const DISPUTED_MARGIN_KM = 3;
/** The land outlines miss shores and small islands. */
const SHORE_MARGIN_KM = 10;
/** How far to look for countries to suggest at sea and in a disputed or unassigned area. */
const CANDIDATE_RADIUS_KM = 150;
const MAX_CANDIDATE_COUNT = 4;
const CRIMEA_REGION_ID = 'Q7835';

type Region = ReturnType<typeof CountryCoder.featuresContaining>[number];

function loadCountryCoder(): typeof CountryCoder {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would index every border at start-up
  return require('@rapideditor/country-coder');
}

/**
 * Returns the code of the smallest of the nested `regions` that has an assigned one. Skipping
 * exceptionally reserved codes maps the Canary Islands (IC) to ES and Sark (CQ) to GG.
 */
function getAssignedCode(regions: Region[]): string | null {
  const region = regions.find(
    ({ properties }) => properties.iso1A2 && properties.isoStatus !== 'excRes',
  );
  return region?.properties.iso1A2 ?? null;
}

function getBorderRings({ geometry }: Region): Position[][] {
  if (geometry?.type === 'MultiPolygon') return geometry.coordinates.flat() as Position[][];
  return geometry?.type === 'Polygon' ? (geometry.coordinates as Position[][]) : [];
}

/** Returns the countries that have a border within `radiusKm`, nearest first. */
function findBorderingCountries(location: Coordinates, radiusKm: number): string[] {
  const { featuresContaining } = loadCountryCoder();
  const bbox = getBoundingBox(location, radiusKm);
  return featuresContaining(bbox)
    .flatMap((region) =>
      getBorderRings(region)
        .flatMap((ring) => lineclip.polyline(ring, bbox))
        .map((border) => ({ region, distanceKm: measurePolyline(location, border).distanceKm })),
    )
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .flatMap(({ region }) => getAssignedCode(featuresContaining(region.properties.id)) ?? []);
}

/** Resolves the country offline, or leaves the choice to the user where the data cannot decide. */
export function resolveCountry(
  { land, disputed }: Datasets,
  location: Coordinates,
): CountryResolution {
  const regions = loadCountryCoder().featuresContaining([location.lon, location.lat]);
  if (regions.some((region) => region.properties.wikidata === CRIMEA_REGION_ID)) {
    return { countryCode: null, candidates: ['UA', 'RU'] };
  }

  const enclosingCode = getAssignedCode(regions);
  const isUndetermined =
    enclosingCode === null ||
    disputed.isNear(location, DISPUTED_MARGIN_KM) ||
    !land.isNear(location, SHORE_MARGIN_KM);

  const radiusKm = isUndetermined ? CANDIDATE_RADIUS_KM : BORDER_MARGIN_KM;
  const codes = new Set([
    ...(enclosingCode ? [enclosingCode] : []),
    ...findBorderingCountries(location, radiusKm),
  ]);
  return {
    countryCode: isUndetermined || codes.size > 1 ? null : enclosingCode,
    candidates: [...codes].slice(0, MAX_CANDIDATE_COUNT),
  };
}
