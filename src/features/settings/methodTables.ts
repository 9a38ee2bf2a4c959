import type { Translator } from '../../i18n/translator';
import type { FactorKey } from '../../risk/assessment';
import { MIN_FLOORS, SOIL_CLASSES, STRUCTURE_TYPES } from '../../risk/building';
import {
  AGE_SUB_SCORE_PER_YEAR,
  CODE_SUB_SCORES,
  DISTANT_FAULT_SUB_SCORE,
  FAULT_SUB_SCORES,
  FLOORS_SUB_SCORES,
  HIGH_RISE_SUB_SCORE,
  MAX_SCORE,
  REGULAR_SUB_SCORE,
  SOIL_SUB_SCORES,
  STRUCTURE_SUB_SCORES,
  SUB_SCORE_PER_IRREGULARITY,
  UNKNOWN_CODE_SUB_SCORE,
  ZONE_MAX_PGA_G,
} from '../../risk/scoringTables';
import { CODE_LEVELS } from '../../risk/site';

export type MethodRow = [condition: string, subScore: string | number];

function buildFloorsRows({ t }: Translator): MethodRow[] {
  const rows: MethodRow[] = [];
  let minFloors = MIN_FLOORS;
  for (const { maxFloors, subScore } of FLOORS_SUB_SCORES) {
    rows.push([t('method.range', { min: minFloors, max: maxFloors }), subScore]);
    minFloors = maxFloors + 1;
  }
  return [...rows, [t('method.row.moreFloors', { floors: minFloors - 1 }), HIGH_RISE_SUB_SCORE]];
}

/** Restates the engine's tables in words, so that the explanation cannot drift from the score. */
export function buildMethodTables(translator: Translator): Record<FactorKey, MethodRow[]> {
  const { t, formatNumber, formatRadius } = translator;
  const maximumRow: MethodRow = [t('method.row.maximum'), MAX_SCORE];
  return {
    FAULT: [
      ...FAULT_SUB_SCORES.map(({ underKm, subScore }): MethodRow => [
        t('common.unit.under', { distance: formatRadius(underKm) }),
        subScore,
      ]),
      [t('method.row.fartherFault'), DISTANT_FAULT_SUB_SCORE],
    ],
    AGE: [[t('method.row.perYear'), `+${formatNumber(AGE_SUB_SCORE_PER_YEAR, 1)}`], maximumRow],
    CODE: [
      ...CODE_LEVELS.map((level): MethodRow => [
        t(`terms.codeLevel.${level}`),
        CODE_SUB_SCORES[level],
      ]),
      [t('method.row.unknownCode'), UNKNOWN_CODE_SUB_SCORE],
    ],
    SOIL: SOIL_CLASSES.map((soilClass) => [
      `${soilClass} · ${t(`terms.soil.${soilClass}`)}`,
      SOIL_SUB_SCORES[soilClass],
    ]),
    STRUCTURE: [...STRUCTURE_TYPES]
      .sort((first, second) => STRUCTURE_SUB_SCORES[first] - STRUCTURE_SUB_SCORES[second])
      .map((type) => [t(`terms.structure.${type}`), STRUCTURE_SUB_SCORES[type]]),
    REGULARITY: [
      [t('method.row.regular'), REGULAR_SUB_SCORE],
      [t('method.row.perIrregularity'), `+${SUB_SCORE_PER_IRREGULARITY}`],
      maximumRow,
    ],
    ZONE: [
      ...[0.25, 0.5, 1].map((ratio): MethodRow => [
        t('method.row.acceleration', { value: formatNumber(ZONE_MAX_PGA_G * ratio, 2) }),
        MAX_SCORE * ratio,
      ]),
      maximumRow,
    ],
    FLOORS: buildFloorsRows(translator),
  };
}
