import { createSiteData } from '../../test/builders';
import { findCodeMilestone, findRecentLevelChange, getCodeContext } from './codeEra';

const milestones = createSiteData().codeMilestones!;

describe('findCodeMilestone', () => {
  it.each([
    [1850, 1850],
    [1997, 1975],
    [1998, 1998],
    [2027, 2019],
  ])('gives a building of %i the milestone of %i', (year, expectedYear) => {
    expect(findCodeMilestone(milestones, year)?.year).toBe(expectedYear);
  });

  it('returns null for a year before every milestone', () => {
    expect(findCodeMilestone(milestones, 1849)).toBeNull();
  });
});

describe('findRecentLevelChange', () => {
  it.each([1998, 2001])('reports the 1998 change for a building of %i', (year) => {
    expect(findRecentLevelChange(milestones, year)?.year).toBe(1998);
  });

  it.each([
    ['the year before a change', 1997],
    ['four years after a change', 2002],
    ['a new edition of the same level', 2020],
    ['the start of the timeline', 1851],
  ])('reports nothing for %s', (_description, year) => {
    expect(findRecentLevelChange(milestones, year)).toBeNull();
  });
});

describe('getCodeContext', () => {
  it('keeps only the milestones that change the level', () => {
    const years = getCodeContext(milestones, 1994)?.levelChanges.map(({ year }) => year);

    expect(years).toEqual([1850, 1940, 1998]);
  });
});
