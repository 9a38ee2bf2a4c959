import type { SoilClass, StructureType } from '../risk/building';

export interface MaterialColors {
  wall: string;
  /** The wall that faces away from the light. */
  shade: string;
  /** Columns, beams and joints. */
  frame: string;
  roof: string;
  window: string;
}

export interface SoilColors {
  /** From the surface down. */
  layers: [string, string, string];
  texture: string;
}

export interface IllustrationColors {
  sky: string;
  cloud: string;
  sun: string;
  distantBuilding: string;
  grass: string;
  foliage: string;
  foliageShade: string;
  trunk: string;
  pavement: string;
  litWindow: string;
  /** Marks an irregularity. */
  highlight: string;
  highlightTint: string;
  /** The ring around a close-up. */
  outline: string;
  fault: string;
  materials: Record<StructureType, MaterialColors>;
  soils: Record<SoilClass, SoilColors>;
}

function createMaterial(
  ...[wall, shade, frame, roof, window]: [string, string, string, string, string]
): MaterialColors {
  return { wall, shade, frame, roof, window };
}

export const LIGHT_ILLUSTRATION_COLORS: IllustrationColors = {
  sky: '#EFF6FF',
  cloud: '#FFFFFF',
  sun: '#FCD98A',
  distantBuilding: '#DFEBFC',
  grass: '#86CDA6',
  foliage: '#86CDA6',
  foliageShade: '#63B78C',
  trunk: '#9C7B58',
  pavement: '#D9C7A5',
  litWindow: '#FCD477',
  highlight: '#EA580C',
  highlightTint: '#FFE1CC',
  outline: '#FFFFFF',
  fault: '#DC2626',
  materials: {
    RC_FRAME: createMaterial('#CFDFF8', '#9DB8E6', '#7C9FDB', '#5F84C8', '#FFFFFF'),
    RC_SHEAR_WALL: createMaterial('#D5DEF0', '#8195C2', '#6A80B4', '#52679A', '#FFFFFF'),
    STEEL: createMaterial('#A9DAE6', '#6FAFC4', '#35566F', '#35566F', '#D9F2F7'),
    MASONRY_UNREINFORCED: createMaterial('#DDA690', '#BC8069', '#B9765D', '#8E5646', '#FFF8EE'),
    MASONRY_REINFORCED: createMaterial('#EBCDA9', '#CBA67C', '#8793A6', '#6B778B', '#FFFFFF'),
    TIMBER: createMaterial('#F5E3BD', '#D9BC88', '#96683F', '#6F5A4B', '#FFFFFF'),
    PREFAB: createMaterial('#D5D9E0', '#A9B0BD', '#737D8F', '#667083', '#FFFFFF'),
  },
  soils: {
    ZA: { layers: ['#8792A4', '#788497', '#6A7689'], texture: '#4C5769' },
    ZB: { layers: ['#C0BBB2', '#ABA8A3', '#96979A'], texture: '#716F6E' },
    ZC: { layers: ['#D5BC98', '#C5A883', '#B2946F'], texture: '#8C7153' },
    ZD: { layers: ['#EEDFC0', '#E0C9A0', '#CFB288'], texture: '#B0905F' },
    ZE: { layers: ['#F3EAD3', '#DDE0D2', '#BFD4DA'], texture: '#6FA3C4' },
  },
};

export const DARK_ILLUSTRATION_COLORS: IllustrationColors = {
  sky: '#1C2F4F',
  cloud: '#2A4168',
  sun: '#F1E6C3',
  distantBuilding: '#233A60',
  grass: '#4E9E7A',
  foliage: '#5BAE88',
  foliageShade: '#41906D',
  trunk: '#86694C',
  pavement: '#6B5C45',
  litWindow: '#FCD477',
  highlight: '#FB8A3C',
  highlightTint: '#54301A',
  outline: '#1B2230',
  fault: '#F87171',
  materials: {
    RC_FRAME: createMaterial('#4A68A3', '#374F82', '#86A6E0', '#9BB7EA', '#1A2846'),
    RC_SHEAR_WALL: createMaterial('#46567F', '#5B6D9C', '#8C9FCE', '#A5B5DC', '#1A2440'),
    STEEL: createMaterial('#2F6A80', '#255367', '#A5C8DA', '#A5C8DA', '#1F4B60'),
    MASONRY_UNREINFORCED: createMaterial('#9C6654', '#774B3E', '#6F4336', '#C08F7B', '#2B2030'),
    MASONRY_REINFORCED: createMaterial('#96795A', '#725A43', '#B3BDCE', '#C3CBD9', '#272636'),
    TIMBER: createMaterial('#7D6546', '#5F4C36', '#D2A873', '#A98F7A', '#272433'),
    PREFAB: createMaterial('#78839A', '#566076', '#333C50', '#A3ACBD', '#1E273B'),
  },
  soils: {
    ZA: { layers: ['#556176', '#485367', '#3C4659'], texture: '#8490A5' },
    ZB: { layers: ['#6A6864', '#59595A', '#494B50'], texture: '#9B9995' },
    ZC: { layers: ['#6B573F', '#5A4834', '#4A3B2B'], texture: '#A08765' },
    ZD: { layers: ['#76664A', '#62533B', '#4F422F'], texture: '#AD9870' },
    ZE: { layers: ['#716B56', '#525C57', '#3A5059'], texture: '#8DBBD8' },
  },
};

export const LOGO_COLORS = {
  background: '#2563EB',
  top: '#FFFFFF',
  litFace: '#E6EFFF',
  frontFace: '#C2D8FD',
  shadedFace: '#86AEF8',
  window: '#2563EB',
  fault: '#FDBA4D',
};
