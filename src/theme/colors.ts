import type { RiskBand } from '../risk/assessment';
import type { SlipFamily } from '../risk/site';

/** `text` is legible on `tint` and on every surface; `fill` is for bars and shapes. */
export interface ToneColors {
  text: string;
  tint: string;
  fill: string;
}

export type Tone = RiskBand | 'PRIMARY' | 'NEUTRAL';

export interface Colors {
  background: string;
  card: string;
  field: string;
  border: string;
  /** The outline of an unselected checkbox or radio button. */
  controlBorder: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  danger: string;
  onDanger: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
  faults: Record<SlipFamily, string>;
  map: { land: string; water: string; coast: string };
}

export const LIGHT_COLORS: Colors = {
  background: '#FAF8F5',
  card: '#FFFFFF',
  field: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#7B8494',
  text: '#1F2937',
  secondaryText: '#5B6472',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  shadow: 'rgba(31, 41, 55, 0.12)',
  tones: {
    LOW: { text: '#14663F', tint: '#D1F0E4', fill: '#2E9E66' },
    MODERATE: { text: '#7A5200', tint: '#FCECD4', fill: '#C48412' },
    HIGH: { text: '#9A3412', tint: '#FFE1CC', fill: '#EA580C' },
    VERY_HIGH: { text: '#A11D1D', tint: '#FADED9', fill: '#DC2626' },
    PRIMARY: { text: '#2563EB', tint: '#EFF6FF', fill: '#2563EB' },
    NEUTRAL: { text: '#4B5563', tint: '#EEF0F3', fill: '#7B8494' },
  },
  faults: { STRIKE_SLIP: '#DC2626', NORMAL: '#7C3AED', REVERSE: '#0F766E', OTHER: '#6B7280' },
  map: { land: '#F4F0E9', water: '#D5E7F7', coast: '#BCD3E8' },
};

export const DARK_COLORS: Colors = {
  background: '#10151F',
  card: '#1B2230',
  field: '#283142',
  border: '#364054',
  controlBorder: '#8691A4',
  text: '#F3F4F6',
  secondaryText: '#A3ACBA',
  primary: '#7DB1FF',
  onPrimary: '#0B1220',
  danger: '#FCA5A5',
  onDanger: '#2A0B0B',
  shadow: 'rgba(0, 0, 0, 0.5)',
  tones: {
    LOW: { text: '#7EE2B0', tint: '#12352A', fill: '#2E9E66' },
    MODERATE: { text: '#F5CB72', tint: '#3A2E12', fill: '#C48412' },
    HIGH: { text: '#FDB082', tint: '#42230F', fill: '#EA580C' },
    VERY_HIGH: { text: '#FCA5A5', tint: '#451A1A', fill: '#EF4444' },
    PRIMARY: { text: '#7DB1FF', tint: '#1C2F4F', fill: '#7DB1FF' },
    NEUTRAL: { text: '#C3CAD5', tint: '#283142', fill: '#8691A4' },
  },
  faults: { STRIKE_SLIP: '#F87171', NORMAL: '#C4A1FF', REVERSE: '#4FD1C0', OTHER: '#A3ACBA' },
  map: { land: '#283142', water: '#12223A', coast: '#3A4A66' },
};
