import { createSearch } from './search';

function findNames(names: string[], query: string) {
  return createSearch(names, (name) => name)(query);
}

describe('createSearch', () => {
  it.each([
    ['avcilar', 'Avcılar'],
    ['AVCILAR', 'Avcılar'],
    ['izmir', 'İzmir'],
    ['basaksehir', 'Başakşehir'],
    ['strasse', 'Straße'],
    ['ｆｌａｔ２', 'Flat2'],
    ['ﾏﾝｼｮﾝ', 'マンション'],
    ['احمد', 'بيت أَحمد'],
    ['елка', 'Ёлка'],
    ['  flat   avc ', 'Avcılar flat'],
  ])('matches %j with %j', (query, name) => {
    expect(findNames([name, 'Other'], query)).toEqual([name]);
  });

  it('returns every item for a blank query', () => {
    expect(findNames(['A', 'B'], '  ')).toEqual(['A', 'B']);
  });

  it('requires every word of the query', () => {
    expect(findNames(['Avcılar flat'], 'avcilar house')).toEqual([]);
  });
});
