import evidenceByCountry from '../../docs/codeTimelines/evidence.json';
import sources from '../../docs/codeTimelines/sources.json';
import { MIN_CONSTRUCTION_YEAR } from '../risk/building';
import { CODE_LEVELS } from '../risk/site';
import { getCodeMilestones, hasCodeTimeline } from './codeTimelines';
import timelines from './codeMilestones.json';

const COUNTRY_CODES = Object.keys(timelines).filter(hasCodeTimeline);

describe('code timelines', () => {
  it('cover 35 countries', () => {
    expect(COUNTRY_CODES).toHaveLength(35);
  });

  it.each(['GB', 'PR', 'tr', 'constructor'])('do not exist for "%s"', (countryCode) => {
    expect(getCodeMilestones(countryCode)).toBeNull();
  });

  it.each(COUNTRY_CODES)('of %s start before any code and only move forward', (countryCode) => {
    const milestones = getCodeMilestones(countryCode)!;
    const years = milestones.map(({ year }) => year);
    const ranks = milestones.map(({ level }) => CODE_LEVELS.indexOf(level));

    expect(milestones[0]).toEqual({ year: MIN_CONSTRUCTION_YEAR, level: 'NONE', codeName: null });
    expect(years).toEqual([...new Set(years)].sort((a, b) => a - b));
    expect(ranks).toEqual([...ranks].sort((a, b) => a - b));
  });

  it.each(COUNTRY_CODES)('of %s have an evidence entry for each milestone', (countryCode) => {
    expect(evidenceByCountry[countryCode].map(({ year }) => year)).toEqual(
      timelines[countryCode].map(({ year }) => year),
    );
  });

  it('cite a listed source wherever they are marked as sourced', () => {
    const sourceIds = new Set(sources.map(({ id }) => id));
    const unsupported = Object.values(evidenceByCountry)
      .flat()
      .filter(
        (entry) =>
          (entry.evidence === 'sourced' && entry.sourceIds.length === 0) ||
          !entry.sourceIds.every((id) => sourceIds.has(id)),
      );
    expect(unsupported).toEqual([]);
  });
});
