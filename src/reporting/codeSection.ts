import { hasCodeTimeline } from '../datasets/codeTimelines';
import type { Translator } from '../i18n/translator';
import type { AssessmentResult } from '../risk/assessment';
import { findRecentLevelChange } from '../risk/codeEra';
import type { CodeLevel, CodeMilestone } from '../risk/site';
import type { Tone } from '../theme/colors';
import type { CodeSection, CodeTimeline } from './reportTypes';

const LEVEL_TONES: Record<CodeLevel, Tone> = {
  NONE: 'VERY_HIGH',
  EARLY: 'MODERATE',
  MODERN: 'LOW',
};

/** `nextYear` starts the following period; it is undefined for the last one. */
function formatPeriod(
  startYear: number,
  nextYear: number | undefined,
  isFirst: boolean,
  { t }: Translator,
): string {
  if (nextYear === undefined) return t('report.code.from', { year: startYear });
  if (isFirst) return t('report.code.before', { year: nextYear });
  return t('report.code.between', { startYear, endYear: nextYear - 1 });
}

function buildTimeline(
  levelChanges: CodeMilestone[],
  { input: { constructionYear }, assessmentYear }: AssessmentResult,
  translator: Translator,
): CodeTimeline {
  const { t } = translator;
  const activeIndex = levelChanges.findLastIndex(({ year }) => year <= constructionYear);
  const startYear = levelChanges[activeIndex]?.year ?? constructionYear;
  const nextYear =
    levelChanges[activeIndex + 1]?.year ?? Math.max(assessmentYear, constructionYear) + 1;
  // The middle of the year, so that the marker never sits on the border between two periods.
  const periodRatio = (constructionYear + 0.5 - startYear) / (nextYear - startYear);

  return {
    periods: levelChanges.map(({ level, year }, index) => ({
      level,
      tone: LEVEL_TONES[level],
      label: t(`terms.codeLevel.${level}`),
      years: formatPeriod(year, levelChanges[index + 1]?.year, index === 0, translator),
      isActive: index === activeIndex,
    })),
    markerLabel: t('report.code.built', { year: constructionYear }),
    markerRatio: (activeIndex + periodRatio) / levelChanges.length,
  };
}

export function buildCodeSection(
  assessment: AssessmentResult,
  translator: Translator,
): CodeSection {
  const { t } = translator;
  const { code, input } = assessment;
  const title = t('terms.factor.CODE');
  if (!code) return { title, summary: t('report.code.noTimeline'), timeline: null, notes: [] };

  const notes: string[] = [];
  const recentChange = findRecentLevelChange(code.levelChanges, input.constructionYear);
  if (recentChange) notes.push(t('report.code.transition', { year: recentChange.year }));
  notes.push(t('report.code.compliance'));
  if (hasCodeTimeline(input.countryCode)) notes.push(t(`caveat.${input.countryCode}`));

  // A named code at level NONE was local, advisory or unenforced, so it is not credited.
  const { level, codeName } = code.milestone;
  return {
    title,
    summary:
      level === 'NONE' || codeName === null
        ? t(`report.explanation.code.${level}`)
        : t('report.code.designedUnder', { codeName }),
    timeline: buildTimeline(code.levelChanges, assessment, translator),
    notes,
  };
}
