import { getDesignClass, getSiteCoefficient } from './designClass';

describe('getSiteCoefficient', () => {
  it.each([
    ['reads a column', 0.5, 1.7],
    ['interpolates between columns', 0.6, 1.54],
    ['is constant below the first column', 0.1, 2.4],
    ['is constant above the last column', 2, 0.8],
  ])('%s', (_description, ss475, expectedCoefficient) => {
    expect(getSiteCoefficient(ss475, 'ZE')).toBeCloseTo(expectedCoefficient, 10);
  });
});

describe('getDesignClass', () => {
  it.each([
    [0.938, 1],
    [0.937, 2],
    [0.625, 2],
    [0.624, 3],
    [0.413, 3],
    [0.412, 4],
  ])('puts an Ss of %d g on hard rock in class %i', (ss475, expectedClass) => {
    expect(getDesignClass(ss475, 'ZA')).toBe(expectedClass);
  });

  it('is more demanding on soft soil at the same Ss', () => {
    expect([getDesignClass(0.5, 'ZA'), getDesignClass(0.5, 'ZE')]).toEqual([3, 1]);
  });
});
