import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

/** One rule of Google's JSON map styling. */
interface TileStyleRule {
  featureType?: string;
  elementType?: string;
  stylers: Record<string, string>[];
}

/** Mutes the base map, so that only fault traces and pins carry strong colours. */
function buildTileStyle(colors: Colors, roadColor: string, parkColor: string): TileStyleRule[] {
  return [
    { elementType: 'geometry.fill', stylers: [{ color: colors.map.land }] },
    { elementType: 'geometry.stroke', stylers: [{ color: colors.border }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.secondaryText }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: parkColor }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: roadColor }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.map.water }] },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.controlBorder }],
    },
  ];
}

export const LIGHT_TILE_STYLE = buildTileStyle(LIGHT_COLORS, '#FFFFFF', '#D9EBDA');
export const DARK_TILE_STYLE = buildTileStyle(DARK_COLORS, '#414C63', '#213A36');

/** Appends an alpha channel to a six-digit hex colour; the tile map's shapes have no opacity. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
